/** Which one step Today offers. */
import type { Home } from '../domain/home'
import type { Day, RoomKind } from '../domain/values'
import { dayOf, daysBetween, shiftDay } from './days'
import { doneOn, showedUp } from './momentum'
import { offerStep, stepsLeft, type Offer } from './offers'
import { offersLeftIn, planOf } from './plans'
import { byAge, findProgress, openTasks, type TaskProgress } from './progress'
import { byQuickest } from './quickSteps'

const AWAY_DAYS = 7

export interface TodayContext {
  today: Day
  /** What "Not this one" has set aside today, by `passKey`. */
  passed: readonly string[]
  reliefRoom?: RoomKind
  returning?: boolean
}

export function passKey(offer: Offer): string {
  return offer.taskId ?? offer.id
}

/** The task last ticked today, then the shortest first step. Passed tasks go to the back. */
export function tasksInTodayOrder(
  home: Home,
  { today, passed, reliefRoom }: TodayContext,
): TaskProgress[] {
  const lastTicked = doneOn(home, today)
    .flatMap((tick) => home.get('step', tick.stepId) ?? [])
    .at(-1)?.taskId
  return openTasks(home, today)
    .map((progress) => {
      const { id, roomId } = progress.task
      return {
        progress,
        group: passed.includes(id) ? 2 : id === lastTicked ? 0 : 1,
        minutes: stepsLeft(progress)[0]?.minutes ?? 0,
        relief: home.get('room', roomId)?.kind === reliefRoom ? 0 : 1,
      }
    })
    .sort(
      (a, b) =>
        a.group - b.group ||
        a.minutes - b.minutes ||
        a.relief - b.relief ||
        byAge(a.progress.task, b.progress.task),
    )
    .map(({ progress }) => progress)
}

/** Undefined when everything is done or passed. */
export function nextOffer(home: Home, context: TodayContext): Offer | undefined {
  const { today, passed, returning } = context
  const plan = planOf(home, today)
  const planned = plan?.startedAt === undefined ? [] : offersLeftIn(home, plan)
  const fromPlan = planned.find((offer) => !passed.includes(passKey(offer)))
  if (fromPlan) return fromPlan

  const tasks = tasksInTodayOrder(home, context).filter(({ task }) => !passed.includes(task.id))
  const [step] = returning
    ? tasks.flatMap(stepsLeft).sort(byQuickest)
    : tasks.slice(0, 1).flatMap(stepsLeft)
  return step && offerStep(home, step)
}

/** The offer as it now stands, unless it has been finished, removed or put away. */
export function stillOpen(home: Home, offer: Offer, today: Day): Offer | undefined {
  if (offer.taskId === undefined) {
    const plan = planOf(home, today)
    return plan && offersLeftIn(home, plan).find(({ id }) => id === offer.id)
  }
  const progress = findProgress(home, offer.taskId, today)
  const step =
    progress?.status === 'open' ? stepsLeft(progress).find(({ id }) => id === offer.id) : undefined
  return step && offerStep(home, step)
}

/** True after a week or more away, until the first thing is done. */
export function isReturning(home: Home, today: Day, previousVisit: Day | undefined): boolean {
  const recentDays = Array.from({ length: AWAY_DAYS }, (_, back) => shiftDay(today, -back))
  if (recentDays.some((date) => date === previousVisit || showedUp(home, date))) return false
  const firstMade = home
    .all('room')
    .reduce((first, room) => Math.min(first, room.createdAt), Infinity)
  return firstMade < Infinity && daysBetween(dayOf(firstMade), today) >= AWAY_DAYS
}
