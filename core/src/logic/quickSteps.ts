/** The steps for "can't start?" and the five-minute reset. */
import { MICRO_TASKS } from '../data/microTasks'
import type { Home } from '../domain/home'
import type { Step } from '../domain/records'
import { DEMANDS, type Day, type Demand } from '../domain/values'
import { daysBetween } from './days'
import { doneOn } from './momentum'
import { allOpenSteps, offerBuiltIns, offerStep, withoutRepeats, type Offer } from './offers'
import { byAge } from './progress'
import { firstRanked } from './ranking'

const QUICK_MINUTES = 5
const RESET_STEPS = 3

export function byQuickest(a: Step, b: Step): number {
  return a.minutes - b.minutes || a.createdAt - b.createdAt || a.order - b.order || byAge(a, b)
}

function byQuickestThenImpact(a: Step, b: Step): number {
  return a.minutes - b.minutes || b.visualImpact - a.visualImpact || byQuickest(a, b)
}

function quickSteps(home: Home, today: Day): Step[] {
  return allOpenSteps(home, today).filter((step) => step.minutes <= QUICK_MINUTES)
}

/** A different one leads each day, and those done today go last. */
export function microTasks(home: Home, today: Day, avoid: readonly Demand[]): Offer[] {
  const offers = offerBuiltIns(MICRO_TASKS, avoid)
  const lead = Math.abs(daysBetween('2000-01-01', today)) % offers.length
  const done = new Set(doneOn(home, today).map((tick) => tick.text))
  return [...offers.slice(lead), ...offers.slice(0, lead)].sort(
    (a, b) => Number(done.has(a.text)) - Number(done.has(b.text)),
  )
}

export interface WayIn {
  avoid: readonly Demand[]
  /** Only what can be done without getting up. */
  seated: boolean
  /** Ids that this walk has shown. */
  seen: readonly string[]
}

/** Walks the user's quick steps, then the built-ins. Undefined once all have been seen. */
export function cantStartOffer(
  home: Home,
  today: Day,
  { avoid, seated, seen }: WayIn,
): Offer | undefined {
  const shown = new Set(seen)
  const unseen = ({ id }: { id: string }): boolean => !shown.has(id)
  const [step] = seated ? [] : firstRanked(quickSteps(home, today).filter(unseen), 1, byQuickest)
  return step
    ? offerStep(home, step)
    : microTasks(home, today, seated ? DEMANDS : avoid).find(unseen)
}

export function resetOffers(home: Home, today: Day, avoid: readonly Demand[]): Offer[] {
  const own = firstRanked(quickSteps(home, today), RESET_STEPS, byQuickestThenImpact).map((step) =>
    offerStep(home, step),
  )
  return withoutRepeats([...own, ...microTasks(home, today, avoid)]).slice(0, RESET_STEPS)
}
