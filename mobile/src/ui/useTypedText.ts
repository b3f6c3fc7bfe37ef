/** The state of one field whose text is checked when it is submitted. */
import { checkText } from '@sunpatch/core'
import { useState } from 'react'

export interface TypedText {
  /** Spread these on a `TextField`. It holds its own text: a value sent through a portal drops letters. */
  field: { defaultValue: string; problem?: string; onChangeText(text: string): void }
  text: string
  changed: boolean
  /** Hands over the tidied text, or shows why not and keeps what was typed. */
  submit(accept: (text: string) => void): void
}

export function useTypedText(limit: number, initial = ''): TypedText {
  const [{ value, problem }, setTyped] = useState<{ value: string; problem?: string }>({
    value: initial,
  })
  return {
    field: { defaultValue: initial, problem, onChangeText: (text) => setTyped({ value: text }) },
    text: value,
    changed: value.trim() !== initial,
    submit(accept) {
      const checked = checkText(value, limit)
      if (checked.ok) accept(checked.text)
      else setTyped({ value, problem: checked.problem })
    },
  }
}
