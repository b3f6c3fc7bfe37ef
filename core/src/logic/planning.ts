/** Plan my day: the rule-based plan, what the helper is shown, and what is kept of its answer. */
import type { Home } from '../domain/home'
import type { Step } from '../domain/records'
import type { Demand, Energy, StepDraft } from '../domain/values'
import { offerStep, withoutRepeats, type Offer } from './offers'
import { microTasks } from './quickSteps'
import { describeHome, type HomeSummary } from './shortlist'
import { PLAN_SIZES, sizePlan } from './sizing'
import { draftOf } from './steps'
import { tasksInTodayOrder, type TodayContext } from './today'

export interface PlanWish extends TodayContext {
  energy: Energy
  minutes: number
  avoid: readonly Demand[]
}

function fittingSteps(home: Home, wish: PlanWish): Step[] {
  const longest = Math.min(wish.minutes, PLAN_SIZES[wish.energy].stepMinutes)
  return tasksInTodayOrder(home, wish)
    .flatMap(({ openSteps }) => openSteps)
    .filter((step) => step.minutes <= longest)
}

export function rulePlan(home: Home, wish: PlanWish): Offer[] {
  const { energy, minutes, today, avoid } = wish
  const own = sizePlan(fittingSteps(home, wish), energy, minutes).map((step) =>
    offerStep(home, step),
  )
  return sizePlan(withoutRepeats([...own, ...microTasks(home, today, avoid)]), energy, minutes)
}

export function planShortlist(home: Home, wish: PlanWish): HomeSummary {
  return describeHome(home, fittingSteps(home, wish))
}

/** The user's own steps keep their stored words and minutes, whatever the helper says of them. */
export function helperPlan(
  home: Home,
  wish: PlanWish,
  answer: readonly (StepDraft & { id?: string })[],
): Offer[] {
  const open = new Map(fittingSteps(home, wish).map((step) => [step.id, step]))
  const offers = answer.flatMap((item, index): Offer[] => {
    if (item.id === undefined) return [{ ...draftOf(item), id: `helper-${index}` }]
    const step = open.get(item.id)
    return step ? [offerStep(home, step)] : []
  })
  return sizePlan(withoutRepeats(offers), wish.energy, wish.minutes)
}
