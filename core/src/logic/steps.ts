/** Adding, editing and ordering a task's steps. */
import type { Change, Step } from '../domain/records'
import type { StepDraft } from '../domain/values'
import type { Moment } from './days'
import type { TaskProgress } from './progress'
import { removeSteps } from './removal'

/** Room for twenty moves into one spot before any other step is rewritten. */
const ORDER_GAP = 2 ** 20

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

export function moveStep(steps: readonly Step[], from: number, to: number): Change[] {
  const moved = steps[from]
  if (!moved || !steps[to] || from === to) return []
  const others = steps.filter((step) => step !== moved)
  const before = others[to - 1]?.order ?? (others[0]?.order ?? 0) - 2 * ORDER_GAP
  const after = others[to]?.order ?? before + 2 * ORDER_GAP
  if (after - before > 1) {
    return [{ kind: 'step', data: { ...moved, order: Math.floor((before + after) / 2) } }]
  }
  others.splice(to, 0, moved)
  return others.map((step, index) => ({
    kind: 'step',
    data: { ...step, order: ORDER_GAP * (index + 1) },
  }))
}
