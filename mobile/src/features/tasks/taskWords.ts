/** How a task's state and rhythm are put into words. */
import type { Day, TaskProgress } from '@sunpatch/core'
import { relativeDay } from '../../ui/wording'

export const STATUS_WORDS: Record<TaskProgress['status'], string> = {
  open: 'Open',
  done: 'Done',
  archived: 'Put away',
}

export const RHYTHMS = [
  { value: 1, label: 'Daily' },
  { value: 3, label: 'Every few days' },
  { value: 7, label: 'Weekly' },
  { value: 30, label: 'Monthly' },
  { value: undefined, label: 'Never' },
]

export function stepsDoneWords({ steps, openSteps }: TaskProgress): string {
  return `${steps.length - openSteps.length} of ${steps.length}`
}

export function comesBackWords({ backOn }: TaskProgress, today: Day): string | undefined {
  return backOn && `Comes back ${relativeDay(backOn, today)}`
}
