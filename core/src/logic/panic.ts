/** Panic clean mode's list: what will show the most in the time there is. */
import { MICRO_TASKS } from '../data/microTasks'
import { QUICK_WINS } from '../data/quickWins'
import type { Home } from '../domain/home'
import type { Step } from '../domain/records'
import type { Day, Demand, StepDraft } from '../domain/values'
import { allOpenSteps, offerBuiltIns, offerStep, withoutRepeats, type Offer } from './offers'
import { byQuickest } from './quickSteps'
import { describeHome, type HomeSummary } from './shortlist'
import { byImpact, fitPanic, totalMinutes } from './sizing'
import { draftOf } from './steps'

export interface PanicWish {
  today: Day
  minutes: number
  avoid: readonly Demand[]
}

function mostVisibleFirst(home: Home, today: Day): Step[] {
  return allOpenSteps(home, today).sort((a, b) => byImpact(a, b) || byQuickest(a, b))
}

function fillsTimer(steps: readonly StepDraft[], minutes: number): boolean {
  return totalMinutes(fitPanic(steps, minutes)) === minutes
}

/** Repeats are dropped before fitting, so that they take no minutes from another step. */
function pooledSteps(
  home: Home,
  { today, minutes }: PanicWish,
  fromHelper: readonly StepDraft[],
): Offer[] {
  const own = mostVisibleFirst(home, today)
  const offer = (step: Step): Offer => offerStep(home, step)
  if (fromHelper.length === 0 || fillsTimer(own, minutes)) return fitPanic(own, minutes).map(offer)
  const suggested = fromHelper.map((step, index) => ({ ...draftOf(step), id: `helper-${index}` }))
  return fitPanic(withoutRepeats([...own.map(offer), ...suggested]), minutes)
}

/**
 * The user's steps, pooled with the helper's unless they fill the timer by themselves, and
 * built-ins in the minutes left over.
 */
export function panicList(
  home: Home,
  wish: PanicWish,
  fromHelper: readonly StepDraft[] = [],
): Offer[] {
  const pooled = pooledSteps(home, wish, fromHelper)
  const builtIns = withoutRepeats([
    ...pooled,
    ...offerBuiltIns([...QUICK_WINS, ...MICRO_TASKS], wish.avoid),
  ]).slice(pooled.length)
  return [...pooled, ...fitPanic(builtIns, wish.minutes - totalMinutes(pooled))].sort(byImpact)
}

/** Null when the user's own steps fill the timer exactly, and the helper is not needed. */
export function panicShortlist(home: Home, { today, minutes }: PanicWish): HomeSummary | null {
  const steps = mostVisibleFirst(home, today)
  return fillsTimer(steps, minutes) ? null : describeHome(home, steps)
}
