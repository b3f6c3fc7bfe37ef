/** Which one step Today offers. */
import type { Home } from '../domain/home'
import type { Step } from '../domain/records'
import type { Day, RoomKind } from '../domain/values'
import { dayOf, daysBetween, shiftDay } from './days'
import { doneOn, showedUp } from './momentum'
import { offerStep, stepsLeft, type Offer } from './offers'
import { offersLeftIn, planOf } from './plans'
import { byAge, findProgress, openTasks, type TaskProgress } from './progress'
import { byQuickest } from './quickSteps'
import { firstRanked } from './ranking'

const AWAY_DAYS = 7
const NIGHT_MS = 6 * 3_600_000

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
function todayOrder(
  home: Home,
  { today, passed, reliefRoom }: TodayContext,
): (a: TaskProgress, b: TaskProgress) => number {
  const setAside = new Set(passed)
  const lastTicked = doneOn(home, today)
    .flatMap((tick) => home.get('step', tick.stepId) ?? [])
    .at(-1)?.taskId
  const group = ({ task }: TaskProgress): number =>
    setAside.has(task.id) ? 2 : task.id === lastTicked ? 0 : 1
  const minutes = (progress: TaskProgress): number => stepsLeft(progress)[0]?.minutes ?? 0
  const relief = ({ task }: TaskProgress): number =>
    reliefRoom && home.get('room', task.roomId)?.kind === reliefRoom ? 0 : 1
  return (a, b) =>
    group(a) - group(b) || minutes(a) - minutes(b) || relief(a) - relief(b) || byAge(a.task, b.task)
}

export function tasksInTodayOrder(home: Home, context: TodayContext): TaskProgress[] {
  return openTasks(home, context.today).sort(todayOrder(home, context))
}

function smallestStep(tasks: readonly TaskProgress[]): Step | undefined {
  const steps: Step[] = []
  for (const progress of tasks) steps.push(...stepsLeft(progress))
  return firstRanked(steps, 1, byQuickest)[0]
}

/** Undefined when everything is done or passed. */
export function nextOffer(home: Home, context: TodayContext): Offer | undefined {
  const { today, returning } = context
  const passed = new Set(context.passed)
  const plan = planOf(home, today)
  const planned = plan?.startedAt === undefined ? [] : offersLeftIn(home, plan)
  const fromPlan = planned.find((offer) => !passed.has(passKey(offer)))
  if (fromPlan) return fromPlan

  const tasks = openTasks(home, today).filter(({ task }) => !passed.has(task.id))
  const step = returning
    ? smallestStep(tasks)
    : firstRanked(tasks, 1, todayOrder(home, context)).flatMap(stepsLeft)[0]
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
  if (previousVisit !== undefined && daysBetween(previousVisit, today) < AWAY_DAYS) return false
  // These start at tomorrow, where a flight west can leave the last heart.
  const recentDays = Array.from({ length: AWAY_DAYS + 1 }, (_, back) => shiftDay(today, 1 - back))
  if (recentDays.some((date) => showedUp(home, date))) return false
  const firstMade = home
    .all('room')
    .reduce((first, room) => Math.min(first, room.createdAt), Infinity)
  return firstMade < Infinity && daysBetween(dayOf(firstMade), today) >= AWAY_DAYS
}

/** Tasks that came back at midnight, only hours after being finished. Today leaves them for morning. */
export function finishedTonight(home: Home, today: Day, now: number): string[] {
  return doneOn(home, shiftDay(today, -1))
    .filter(({ at }) => now - at < NIGHT_MS)
    .flatMap(({ stepId }) => findProgress(home, home.get('step', stepId)?.taskId, today) ?? [])
    .filter(({ steps, round }) => steps.every((step) => step.round < round))
    .map(({ task }) => task.id)
}
