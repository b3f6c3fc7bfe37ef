/** One suggested step that is not saved yet. */
import type { StepDraft } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { TextField } from '../../ui/TextField'
import { IconButton } from '../../ui/IconButton'
import { TrashIcon } from '../../ui/icons'
import { Row } from '../../ui/Layout'
import { MinutesStepper } from './MinutesStepper'

export interface Draft extends StepDraft {
  key: number
  problem?: string
}

interface Props {
  draft: Draft
  number: number
  /** Null removes it. */
  onChange(draft: Draft | null): void
}

export function DraftRow({ draft, number, onChange }: Props): ReactElement {
  return (
    <TextField
      wraps
      label={`Step ${number}`}
      defaultValue={draft.text}
      problem={draft.problem}
      onChangeText={(text) => onChange({ ...draft, text, problem: undefined })}
      besideLabel={
        <Row gap="xs">
          <MinutesStepper
            minutes={draft.minutes}
            onChange={(minutes) => onChange({ ...draft, minutes })}
          />
          <IconButton
            icon={TrashIcon}
            tone="quiet"
            size={20}
            spoken={`Remove step ${number}`}
            onPress={() => onChange(null)}
          />
        </Row>
      }
    />
  )
}
