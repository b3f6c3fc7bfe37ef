/** Ticking and unticking. A tick writes the step, a record of its own and its session's tally. */
import type { Home } from '../domain/home'
import type { Change, Session, Step, Tick } from '../domain/records'
import { idForDay, type Moment } from './days'
import { isOnlyTitle, stepsLeft, type Offer } from './offers'
import { findProgress, isKept } from './progress'

/** Every device gives the onboarding Session this id, so an account has at most one. */
export const FIRST_SESSION_ID = '00000000-0000-4000-8000-000000000001'

/** Two taps within this time are one double tap. */
export const DOUBLE_TAP_MS = 350

export function sessionFor(home: Home, id: string, kind: Session['kind'], now: Moment): Session {
  return (
    home.get('session', id) ?? {
      id,
      kind,
      date: now.date,
      startedAt: now.at,
      stepsDone: 0,
      minutesSpent: 0,
    }
  )
}

/** Holds a device's ticks of one day that belong to no run. */
export function freeSession(home: Home, deviceId: string, now: Moment): Session {
  return sessionFor(home, idForDay(deviceId, now.date), 'free', now)
}

function tallied(session: Session, tick: Tick, sign: 1 | -1): Change {
  const estimate = session.timerMinutes === undefined ? tick.minutes : 0
  return {
    kind: 'session',
    data: {
      ...session,
      stepsDone: Math.max(0, session.stepsDone + sign),
      minutesSpent: Math.max(0, session.minutesSpent + sign * estimate),
    },
  }
}

/** An offer with no stored step may be done again, so only time tells a double tap from that. */
function wasJustTicked(home: Home, offer: Offer, now: Moment): boolean {
  return home
    .ticksOn(now.date)
    .some(
      (tick) =>
        tick.stepId === offer.id && isKept(tick) && Math.abs(now.at - tick.at) < DOUBLE_TAP_MS,
    )
}

/** Null when the step is already done. A step that was removed meanwhile still earns its tick. */
export function tickOffer(
  home: Home,
  offer: Offer,
  session: Session,
  now: Moment,
): { tickId: string; changes: Change[] } | null {
  const progress = findProgress(home, offer.taskId, now.date)
  const step = progress && stepsLeft(progress).find(({ id }) => id === offer.id)
  if (!step && progress?.steps.some(({ id }) => id === offer.id)) return null
  if (!step && wasJustTicked(home, offer, now)) return null

  const lastTick = { id: now.newId(), at: now.at, date: now.date }
  const { id: stepId, text, minutes, roomName } = offer
  const tick: Tick = { ...lastTick, sessionId: session.id, stepId, text, minutes, roomName }
  const changes: Change[] = [{ kind: 'tick', data: tick }, tallied(session, tick, 1)]
  if (step) changes.unshift({ kind: 'step', data: { ...step, round: progress.round, lastTick } })
  return { tickId: tick.id, changes }
}

function eraseTick(home: Home, tickId: string, now: Moment): Change[] {
  const tick = home.get('tick', tickId)
  if (!tick || !isKept(tick)) return []
  const session = home.get('session', tick.sessionId)
  return [
    { kind: 'tick', data: { ...tick, deletedAt: now.at } },
    ...(session ? [tallied(session, tick, -1)] : []),
  ]
}

/** Unticking on a later day leaves the old heart. */
export function untickStep(home: Home, shown: Step, now: Moment): Change[] {
  const { lastTick, ...step } = home.get('step', shown.id) ?? shown
  return [
    { kind: 'step', data: step },
    ...(lastTick && lastTick.date >= now.date ? eraseTick(home, lastTick.id, now) : []),
  ]
}

/** Takes back a mistaken tick, as if it had never been made. */
export function undoTick(home: Home, tickId: string, now: Moment): Change[] {
  const changes = eraseTick(home, tickId, now)
  const step = home.get('step', home.get('tick', tickId)?.stepId ?? '')
  if (step?.lastTick?.id !== tickId) return changes
  const progress = findProgress(home, step.taskId, now.date)
  const deletedAt = progress && isOnlyTitle(progress, step) ? now.at : step.deletedAt
  return [{ kind: 'step', data: { ...step, lastTick: undefined, deletedAt } }, ...changes]
}
