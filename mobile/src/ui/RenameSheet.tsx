/** A sheet that changes one name. */
import type { ReactElement } from 'react'
import { Button } from './Button'
import { TextField } from './TextField'
import { Sheet } from './Sheet'
import { useTypedText } from './useTypedText'

interface Props {
  title: string
  label: string
  name: string
  limit: number
  onSave(name: string): void
  onClose(): void
}

export function RenameSheet({ title, label, name, limit, onSave, onClose }: Props): ReactElement {
  const typed = useTypedText(limit, name)
  const save = (): void =>
    typed.submit((text) => {
      onSave(text)
      onClose()
    })
  return (
    <Sheet title={title} unsaved={typed.changed} onClose={onClose}>
      <TextField {...typed.field} label={label} enterKeyHint="done" onSubmitEditing={save} />
      <Button label="Save" onPress={save} />
    </Sheet>
  )
}
