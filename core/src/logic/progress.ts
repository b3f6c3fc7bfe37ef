/** Whether a task and its steps are done. It is all derived, so coming back writes nothing. */
import type { Home } from '../domain/home'
import type { Step, Task } from '../domain/records'
import type { Day } from '../domain/values'
import { shiftDay } from './days'

export interface TaskProgress {
  task: Task
  status: 'open' | 'done' | 'archived'
  /** The round that a tick made now belongs to. */
  round: number
  steps: Step[]
  openSteps: Step[]
  doneAt?: number
  /** When a finished task comes back. */
  backOn?: Day
}

export function isKept(record: { deletedAt?: number }): boolean {
  return record.deletedAt === undefined
}

/** Ids settle what times cannot, so that every device shows the same order. */
export function byAge(
  a: { createdAt: number; id: string },
  b: { createdAt: number; id: string },
): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1)
}

function derive(task: Task, stored: readonly Step[], today: Day): TaskProgress {
  const steps = stored.filter(isKept).sort((a, b) => a.order - b.order || byAge(a, b))
  const round = stored.reduce((highest, step) => Math.max(highest, step.round), 0)
  const openSteps = steps.filter((step) => !step.lastTick || step.round < round)
  const open: TaskProgress = {
    task,
    status: task.archived ? 'archived' : 'open',
    round,
    steps,
    openSteps,
  }
  if (steps.length === 0 || openSteps.length > 0) return open

  const last = steps.flatMap((step) => step.lastTick ?? []).reduce((a, b) => (b.at > a.at ? b : a))
  const backOn = task.repeatDays === undefined ? undefined : shiftDay(last.date, task.repeatDays)
  if (backOn !== undefined && today >= backOn)
    return { ...open, round: round + 1, openSteps: steps }
  return { ...open, status: task.archived ? 'archived' : 'done', doneAt: last.at, backOn }
}

const derived = new WeakMap<Task, { stored: readonly Step[]; today: Day; progress: TaskProgress }>()

/** The result keeps its identity until the task, one of its steps or the day changes. */
export function progressOf(home: Home, task: Task, today: Day): TaskProgress {
  const stored = home.stepsOf(task.id)
  const known = derived.get(task)
  if (known?.stored === stored && known.today === today) return known.progress
  const progress = derive(task, stored, today)
  derived.set(task, { stored, today, progress })
  return progress
}

export function findProgress(
  home: Home,
  taskId: string | undefined,
  today: Day,
): TaskProgress | undefined {
  const task = taskId === undefined ? undefined : home.get('task', taskId)
  return task && isKept(task) ? progressOf(home, task, today) : undefined
}

/** A room's tasks, oldest first. */
export function progressIn(home: Home, roomId: string, today: Day): TaskProgress[] {
  return home
    .tasksIn(roomId)
    .filter(isKept)
    .sort(byAge)
    .map((task) => progressOf(home, task, today))
}

export function openTasks(home: Home, today: Day): TaskProgress[] {
  return home
    .all('task')
    .filter(isKept)
    .map((task) => progressOf(home, task, today))
    .filter((progress) => progress.status === 'open')
}
