/** Adds or edits a step: its words, its minutes and how much it will show. */
import {
  MAX_IMPACT,
  STEP_DEFAULTS,
  TEXT_LIMITS,
  type Step,
  type TaskProgress,
} from '@sunpatch/core'
import { useState, type ReactElement } from 'react'
import { useActions } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { Section } from '../../ui/Card'
import { TextField } from '../../ui/TextField'
import { ArrowDownIcon, ArrowUpIcon, TrashIcon } from '../../ui/icons'
import { Row } from '../../ui/Layout'
import { Sheet } from '../../ui/Sheet'
import { showFollowingSnack } from '../../ui/Snack'
import { Stepper } from '../../ui/Stepper'
import { useTypedText } from '../../ui/useTypedText'
import { MinutesStepper } from './MinutesStepper'

interface Props {
  progress: TaskProgress
  /** Absent for a new step. */
  stepId?: string
  onClose(): void
}

const IMPACT_WORDS = ['Barely', 'A little', 'Some', 'A lot', 'Hugely']

export function StepSheet({ progress, stepId, onClose }: Props): ReactElement {
  const { addStep, editStep, moveStep, removeStep, restore } = useActions()
  const place = progress.steps.findIndex(({ id }) => id === stepId)
  // If a sync removes the step meanwhile, what was typed is saved as a new one.
  const step = progress.steps[place]
  const [initial] = useState(step ?? { ...STEP_DEFAULTS, text: '' })
  const text = useTypedText(TEXT_LIMITS.step, initial.text)
  const [minutes, setMinutes] = useState(initial.minutes)
  const [visualImpact, setVisualImpact] = useState(initial.visualImpact)
  const unsaved =
    text.changed || minutes !== initial.minutes || visualImpact !== initial.visualImpact

  const save = (): void =>
    text.submit((words) => {
      const draft = { text: words, minutes, visualImpact }
      if (step) editStep(step, draft)
      else addStep(progress, draft)
      onClose()
    })

  function remove(removed: Step): void {
    onClose()
    const removalId = removeStep(removed)
    showFollowingSnack('Deleted the step', () => restore(removalId))
  }

  return (
    <Sheet title={stepId ? 'Edit step' : 'Add a step'} unsaved={unsaved} onClose={onClose}>
      <TextField
        {...text.field}
        wraps
        label="Step"
        placeholder="Carry the mugs to the sink"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Row wrap gap="m">
        <Section label="Minutes">
          <MinutesStepper minutes={minutes} onChange={setMinutes} />
        </Section>
        <Section label="How much will it show?">
          <Stepper
            value={visualImpact}
            most={MAX_IMPACT}
            shown={IMPACT_WORDS[visualImpact - 1] ?? ''}
            less="Shows less"
            more="Shows more"
            onChange={setVisualImpact}
          />
        </Section>
      </Row>
      {step && progress.steps.length > 1 && (
        <Section label={`Step ${place + 1} of ${progress.steps.length}`}>
          <Row wrap>
            <Button
              look="chip"
              icon={ArrowUpIcon}
              label="Move up"
              disabled={place === 0}
              onPress={() => moveStep(progress, place, place - 1)}
            />
            <Button
              look="chip"
              icon={ArrowDownIcon}
              label="Move down"
              disabled={place === progress.steps.length - 1}
              onPress={() => moveStep(progress, place, place + 1)}
            />
          </Row>
        </Section>
      )}
      <Button label="Save" onPress={save} />
      {step && (
        <Button look="caution" icon={TrashIcon} label="Delete step" onPress={() => remove(step)} />
      )}
    </Sheet>
  )
}
