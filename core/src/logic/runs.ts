/** A run is a fixed list of offers, with or without a timer, and the Session that it records. */
import { z } from 'zod/v3'
import type { Home } from '../domain/home'
import type { Session, Tick } from '../domain/records'
import type { Day } from '../domain/values'
import type { Moment } from './days'
import { doneOn } from './momentum'
import { offerSchema, type Offer } from './offers'
import { findProgress } from './progress'
import { FIRST_SESSION_ID, sessionFor } from './ticks'
import { MINUTE_MS, msLeft, msRun, newTimer, timerSchema } from './timer'

const FORGOTTEN_AFTER_MS = 120 * MINUTE_MS
const LONG_RUN_MS = 30 * MINUTE_MS
const BREAK_EVERY_MS = 15 * MINUTE_MS

export const runSchema = z.object({
  /** Also the id of its Session. */
  id: z.string(),
  mode: z.enum(['first', 'cantStart', 'oneKind', 'reset', 'panic', 'panicTimed', 'plan']),
  offers: z.array(offerSchema),
  timer: timerSchema.optional(),
  /** How long the timer had run when a break was last taken or waved off. */
  lastBreakMs: z.number(),
  touchedAt: z.number(),
})
export type Run = z.infer<typeof runSchema>
export type RunMode = Run['mode']

export const SOMETHING_ELSE: Offer = {
  id: 'something-else',
  text: 'Something else that helped',
  minutes: 2,
  visualImpact: 2,
}

export function newRun(
  mode: RunMode,
  offers: Offer[],
  timerMinutes: number | null,
  now: Moment,
): Run {
  return {
    id: mode === 'first' ? FIRST_SESSION_ID : now.newId(),
    mode,
    offers,
    timer: timerMinutes === null ? undefined : newTimer(timerMinutes),
    lastBreakMs: 0,
    touchedAt: now.at,
  }
}

/** The run's open Session, with the timer's minutes as they stand. */
export function runSession(home: Home, { id, mode, timer }: Run, now: Moment): Session {
  const session = {
    ...sessionFor(home, id, mode === 'oneKind' ? 'cantStart' : mode, now),
    endedAt: undefined,
  }
  if (!timer?.started) return session
  return {
    ...session,
    timerMinutes: timer.lengthMs / MINUTE_MS,
    minutesSpent: Math.ceil(msRun(timer, now.at) / MINUTE_MS),
  }
}

function lastActive({ timer, touchedAt }: Run): number {
  return Math.max(touchedAt, timer?.endsAt ?? 0)
}

export function isForgotten(run: Run, now: number): boolean {
  return now - lastActive(run) > FORGOTTEN_AFTER_MS
}

/** A forgotten run ends when it was last in use, not when it is found. */
export function endedSession(home: Home, run: Run, now: Moment): Session {
  const session = runSession(home, run, now)
  const tickTimes = runTicks(home, run, now.date).map((tick) => tick.at)
  const endedAt = isForgotten(run, now.at) ? lastActive(run) : now.at
  return { ...session, endedAt: Math.max(endedAt, session.startedAt, ...tickTimes) }
}

/** A run may have crossed midnight. */
function ticksDuring(home: Home, run: Run, today: Day): Tick[] {
  const dates = new Set([home.get('session', run.id)?.date ?? today, today])
  return [...dates].flatMap((date) => doneOn(home, date))
}

/** What got done in a run, and those of its steps that were ticked elsewhere meanwhile. */
export function runTicks(home: Home, run: Run, today: Day): Tick[] {
  const finishing = new Set(finishedOffers(home, run, today).values())
  return ticksDuring(home, run, today).filter(
    ({ id, sessionId }) => sessionId === run.id || finishing.has(id),
  )
}

export function hasOffersLeft(home: Home, run: Run, today: Day): boolean {
  const finished = finishedOffers(home, run, today)
  return run.offers.some(({ id }) => !finished.has(id))
}

/** True while a run has both time and something left to do. */
export function canResume(home: Home, run: Run, now: Pick<Moment, 'at' | 'date'>): boolean {
  if (run.timer && msLeft(run.timer, now.at) === 0) return false
  return hasOffersLeft(home, run, now.date)
}

/** The tick that finished each offer, by offer id, whether it was made in the run or elsewhere. */
export function finishedOffers(home: Home, run: Run, today: Day): Map<string, string> {
  // A plan's suggested steps also show on Today's card. A built-in is new in every run.
  const planned = new Set(run.mode === 'plan' ? run.offers.map(({ id }) => id) : [])
  const finished = new Map(
    ticksDuring(home, run, today)
      .filter((tick) => tick.sessionId === run.id || planned.has(tick.stepId))
      .map((tick) => [tick.stepId, tick.id]),
  )
  for (const offer of run.offers) {
    const progress = findProgress(home, offer.taskId, today)
    const step = progress?.steps.find(({ id }) => id === offer.id)
    if (step?.lastTick && !progress?.openSteps.includes(step))
      finished.set(offer.id, step.lastTick.id)
  }
  return finished
}

export function isBreakDue({ timer, lastBreakMs }: Run, now: number): boolean {
  if (timer?.endsAt === undefined || timer.lengthMs < LONG_RUN_MS) return false
  return msLeft(timer, now) > 0 && msRun(timer, now) - lastBreakMs >= BREAK_EVERY_MS
}
