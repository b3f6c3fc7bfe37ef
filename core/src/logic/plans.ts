/** The day's plan as it is stored. There is one a day, and making another replaces it. */
import type { Home } from '../domain/home'
import type { Plan } from '../domain/records'
import type { Day, Energy } from '../domain/values'
import { idForDay, type Moment } from './days'
import { doneOn } from './momentum'
import { offerStep, type Offer } from './offers'
import { findProgress } from './progress'
import { draftOf } from './steps'

const PLAN_BASE_ID = '00000000-0000-4000-8000-000000000000'

export function planOf(home: Home, date: Day): Plan | undefined {
  return home.get('plan', idForDay(PLAN_BASE_ID, date))
}

export function newPlan(
  offers: readonly Offer[],
  energy: Energy,
  minutes: number,
  now: Moment,
): Plan {
  const withIds = offers.map((offer) =>
    offer.taskId === undefined ? { ...offer, id: now.newId() } : offer,
  )
  return {
    id: idForDay(PLAN_BASE_ID, now.date),
    date: now.date,
    energy,
    minutes,
    stepIds: withIds.map(({ id }) => id),
    suggested: withIds
      .filter((offer) => offer.taskId === undefined)
      .map((offer) => ({ ...draftOf(offer), id: offer.id })),
  }
}

export function offersLeftIn(home: Home, plan: Plan): Offer[] {
  const ticked = new Set(doneOn(home, plan.date).map((tick) => tick.stepId))
  return plan.stepIds.flatMap((stepId) => {
    const step = home.get('step', stepId)
    if (!step) return plan.suggested.filter(({ id }) => id === stepId && !ticked.has(id))
    const progress = findProgress(home, step.taskId, plan.date)
    return progress?.status === 'open' && progress.openSteps.includes(step)
      ? offerStep(home, step)
      : []
  })
}
