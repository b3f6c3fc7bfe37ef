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

/** The user's steps, pooled with any from the helper, and built-ins in the minutes left over. */
export function panicList(
  home: Home,
  { today, minutes, avoid }: PanicWish,
  fromHelper: readonly StepDraft[] = [],
): Offer[] {
  const suggested = fromHelper.map((step, index) => ({ ...draftOf(step), id: `helper-${index}` }))
  const fitted = fitPanic<Step | Offer>([...mostVisibleFirst(home, today), ...suggested], minutes)
  const pooled = withoutRepeats(
    fitted.map((step) => ('round' in step ? offerStep(home, step) : step)),
  )
  const builtIns = withoutRepeats([
    ...pooled,
    ...offerBuiltIns([...QUICK_WINS, ...MICRO_TASKS], avoid),
  ]).slice(pooled.length)
  return [...pooled, ...fitPanic(builtIns, minutes - totalMinutes(pooled))].sort(byImpact)
}

/** Null when the user's own steps fill the timer exactly, and the helper is not needed. */
export function panicShortlist(home: Home, { today, minutes }: PanicWish): HomeSummary | null {
  const steps = mostVisibleFirst(home, today)
  return totalMinutes(fitPanic(steps, minutes)) === minutes ? null : describeHome(home, steps)
}
