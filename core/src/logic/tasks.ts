/** Making and changing tasks. */
import type { LibraryTask } from '../domain/library'
import type { Change, Task } from '../domain/records'
import type { StepDraft } from '../domain/values'
import type { Moment } from './days'
import { isOnlyTitle } from './offers'
import type { TaskProgress } from './progress'
import { appendSteps } from './steps'

export interface TaskDraft extends Pick<Task, 'title' | 'source' | 'libraryId' | 'repeatDays'> {
  steps: readonly StepDraft[]
}

export function draftFromLibrary({ id, title, repeatDays, steps }: LibraryTask): TaskDraft {
  return { title, source: 'suggested', libraryId: id, repeatDays, steps }
}

export function newTask(
  roomId: string,
  { steps, ...fields }: TaskDraft,
  now: Moment,
): { task: Task; changes: Change[] } {
  const task: Task = { ...fields, id: now.newId(), roomId, archived: false, createdAt: now.at }
  // The task goes last, so a save that is cut short never shows it with steps left out.
  const changes: Change[] = [
    ...appendSteps({ task, round: 0, steps: [] }, steps, now),
    { kind: 'task', data: task },
  ]
  return { task, changes }
}

export function editTask(task: Task, fields: Partial<Pick<Task, 'title' | 'archived'>>): Change[] {
  return [{ kind: 'task', data: { ...task, ...fields } }]
}

/** A step that only stands in for the title follows it. */
export function renameTask(progress: TaskProgress, title: string): Change[] {
  const standIns = progress.steps.filter((step) => isOnlyTitle(progress, step))
  return [
    ...standIns.map((step): Change => ({ kind: 'step', data: { ...step, text: title } })),
    ...editTask(progress.task, { title }),
  ]
}

/** One unticked step in a round opens all of the task's steps in that round. */
function openRound({ steps }: TaskProgress, round: number): Change[] {
  return steps
    .slice(0, 1)
    .map((step) => ({ kind: 'step', data: { ...step, round, lastTick: undefined } }))
}

export function doAgain(progress: TaskProgress): Change[] {
  return progress.doneAt === undefined ? [] : openRound(progress, progress.round + 1)
}

/** A task that has already come back stays open, whatever its new rhythm. */
export function setRepeat(progress: TaskProgress, repeatDays: number | undefined): Change[] {
  const cameBack = progress.steps.every((step) => step.round < progress.round)
  return [
    ...(cameBack ? openRound(progress, progress.round) : []),
    { kind: 'task', data: { ...progress.task, repeatDays } },
  ]
}
