/** Adding, editing and ordering a task's steps. */
import type { Change, Step } from '../domain/records'
import type { StepDraft } from '../domain/values'
import type { Moment } from './days'
import type { TaskProgress } from './progress'
import { removeSteps } from './removal'

/** Room for 32 moves into one spot before any other step is rewritten. */
const ORDER_GAP = 2 ** 32

export const STEP_DEFAULTS = { minutes: 3, visualImpact: 3 }

export function draftOf({ text, minutes, visualImpact }: StepDraft): StepDraft {
  return { text, minutes, visualImpact }
}

export function appendSteps(
  { task, round, steps }: Pick<TaskProgress, 'task' | 'round' | 'steps'>,
  drafts: readonly StepDraft[],
  now: Moment,
): Change[] {
  const lastOrder = steps.at(-1)?.order ?? 0
  return drafts.map((draft, index) => ({
    kind: 'step',
    data: {
      ...draftOf(draft),
      id: now.newId(),
      taskId: task.id,
      order: lastOrder + ORDER_GAP * (index + 1),
      round,
      createdAt: now.at,
    },
  }))
}

export function editStep(step: Step, draft: StepDraft): Change[] {
  return [{ kind: 'step', data: { ...step, ...draftOf(draft) } }]
}

/** Ticked steps stay. The open ones go to Recently removed. */
export function replaceOpenSteps(
  progress: TaskProgress,
  drafts: readonly StepDraft[],
  now: Moment,
): Change[] {
  return [...appendSteps(progress, drafts, now), ...removeSteps(progress.openSteps, now).changes]
}

/**
 * Writes only the moved step, since rewriting another could undo its tick on a second device.
 * Where the gap has run out, as few of the following steps as possible move along.
 */
export function moveStep(steps: readonly Step[], from: number, to: number): Change[] {
  const moved = steps[from]
  if (!moved || !steps[to] || from === to) return []
  const others = steps.filter((step) => step !== moved)
  const before = others[to - 1]?.order ?? (others[0]?.order ?? 0) - 2 * ORDER_GAP
  const following = others.slice(to)
  const staying = following.find((step, index) => step.order - before > index + 1)
  const placed = [moved, ...following.slice(0, staying && following.indexOf(staying))]
  const gap = staying ? Math.floor((staying.order - before) / (placed.length + 1)) : ORDER_GAP
  return placed.map((step, index) => ({
    kind: 'step',
    data: { ...step, order: before + gap * (index + 1) },
  }))
}
