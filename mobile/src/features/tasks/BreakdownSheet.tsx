/** Break it down: suggested steps to edit, remove and add to. Nothing changes before Save. */
import {
  checkText,
  progressOf,
  SHORTLIST_LIMIT,
  STEP_DEFAULTS,
  suggestSteps,
  TEXT_LIMITS,
  type StepDraft,
  type Task,
} from '@sunpatch/core'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { useActions, useHome, usePreferences } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { PlusIcon } from '../../ui/icons'
import { Sheet } from '../../ui/Sheet'
import { showSnack } from '../../ui/Snack'
import { counted } from '../../ui/wording'
import { Words } from '../../ui/Words'
import { HelperUnreachable, HelperWaiting } from '../helper/HelperStates'
import { useHelper } from '../helper/useHelper'
import { DraftRow, type Draft } from './DraftRow'

interface Props {
  task: Task
  onClose(): void
}

export function BreakdownSheet({ task, onClose }: Props): ReactElement {
  const { replaceOpenSteps } = useActions()
  const { home, today } = useHome()
  const { energy } = usePreferences()
  const helper = useHelper('aiBreakdown')
  const [drafts, setDrafts] = useState<Draft[]>()
  const [fellBack, setFellBack] = useState(false)
  const [edited, setEdited] = useState(false)
  const room = home.get('room', task.roomId)
  const progress = progressOf(home, task, today)
  const doneSteps = progress.steps
    .filter((step) => !progress.openSteps.includes(step))
    .map(({ text }) => text)

  function show(
    steps: readonly StepDraft[] = suggestSteps(task.title, { done: doneSteps, room: room?.kind }),
  ): void {
    setDrafts(steps.map((step, key) => ({ ...step, key })))
  }

  const ask = useEffectEvent(() => {
    const roomName = room?.name ?? 'Home'
    helper.ask(
      { title: task.title, roomName, energy, doneSteps: doneSteps.slice(-SHORTLIST_LIMIT) },
      (answer) => {
        setFellBack(answer === null)
        show(answer?.steps)
      },
    )
  })
  useEffect(() => ask(), [])

  function skipHelper(): void {
    helper.stopWaiting()
    show()
  }

  function edit(next: Draft[]): void {
    setDrafts(next)
    setEdited(true)
  }

  function save(typed: Draft[]): void {
    const checked = typed.map((draft) => ({ ...draft, ...checkText(draft.text, TEXT_LIMITS.step) }))
    if (checked.some(({ ok }) => !ok)) return setDrafts(checked)
    replaceOpenSteps(progress, checked)
    onClose()
    showSnack(`Saved ${counted(checked.length, 'step')}`)
  }

  return (
    <Sheet
      tall
      title="Break it down"
      unsaved={edited}
      footer={
        drafts && (
          <Button label="Save" disabled={drafts.length === 0} onPress={() => save(drafts)} />
        )
      }
      onClose={onClose}
    >
      <Words as="strong" tone="quiet">
        {task.title}
      </Words>
      {drafts ? (
        <>
          {fellBack && <HelperUnreachable />}
          {drafts.map((draft, place) => (
            <DraftRow
              key={draft.key}
              draft={draft}
              number={place + 1}
              onChange={(changed) =>
                edit(drafts.flatMap((other) => (other === draft ? (changed ?? []) : other)))
              }
            />
          ))}
          <Button
            look="soft"
            icon={PlusIcon}
            label="Add a step"
            onPress={() =>
              edit([...drafts, { ...STEP_DEFAULTS, text: '', key: (drafts.at(-1)?.key ?? 0) + 1 }])
            }
          />
          {progress.openSteps.length > 0 && (
            <Words as="note">
              Saving replaces {counted(progress.openSteps.length, 'open step')}. Ticked steps stay.
            </Words>
          )}
        </>
      ) : (
        <HelperWaiting title="Finding small steps" onSkip={skipHelper} />
      )}
    </Sheet>
  )
}
