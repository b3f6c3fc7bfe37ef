/** How much fits: the panic and plan rules, applied alike by the app and the server. */
import type { Energy, StepDraft } from '../domain/values'
import { MAX_STEP_MINUTES } from '../domain/values'

export const PLAN_SIZES: Record<Energy, { stepMinutes: number; steps: number }> = {
  low: { stepMinutes: 5, steps: 3 },
  medium: { stepMinutes: 10, steps: Infinity },
  high: { stepMinutes: MAX_STEP_MINUTES, steps: Infinity },
}

export function totalMinutes(steps: readonly { minutes: number }[]): number {
  return steps.reduce((sum, step) => sum + step.minutes, 0)
}

/** Walks the list, skipping each step that would run over. */
function takeWithin<T extends StepDraft>(steps: readonly T[], minutes: number): T[] {
  let left = minutes
  return steps.filter((step) => {
    if (step.minutes > left) return false
    left -= step.minutes
    return true
  })
}

export function byImpact(a: StepDraft, b: StepDraft): number {
  return b.visualImpact - a.visualImpact || a.minutes - b.minutes
}

export function fitPanic<T extends StepDraft>(steps: readonly T[], minutes: number): T[] {
  return takeWithin([...steps].sort(byImpact), minutes)
}

interface Plannable extends StepDraft {
  taskId?: string
  order?: number
}

/** Keeps each task's places in the list, and fills them with its steps in their own order. */
function inTaskOrder<T extends Plannable>(steps: readonly T[]): T[] {
  const waiting = [...steps].sort((a, b) => (a.order ?? 0) - (b.order ?? 0))
  return steps.flatMap((step) =>
    step.taskId === undefined
      ? [step]
      : waiting.splice(
          waiting.findIndex((other) => other.taskId === step.taskId),
          1,
        ),
  )
}

export function sizePlan<T extends Plannable>(
  steps: readonly T[],
  energy: Energy,
  minutes: number,
): T[] {
  const size = PLAN_SIZES[energy]
  const smallEnough = steps.filter((step) => step.minutes <= size.stepMinutes)
  return inTaskOrder(takeWithin(smallEnough, minutes).slice(0, size.steps))
}
