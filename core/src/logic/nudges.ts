/** When to nudge and with what words: at most once a local day, and never in quiet hours. */
import { NUDGE_PHRASES } from '../data/phrases'
import type { Day, Voice } from '../domain/values'
import type { Nudge, QuietHours } from '../ports/reminders'
import { dayOf, daysBetween, shiftDay } from './days'

const DAYS_PLANNED = 30

/** Turns are counted from a fixed day, so that planning again changes nothing. */
const FIRST_TURN: Day = '1970-01-01'

/** Zones span 26 hours, so travel can set the date back by this many days. */
const MAX_DAYS_RELIVED = 2

interface NudgeSettings {
  times: readonly string[]
  quietHours: QuietHours
  voice: Voice
}

/** Quiet hours include their start and not their end. Equal ends mean that there are none. */
export function isQuiet(time: string, { start, end }: QuietHours): boolean {
  return start <= end ? start <= time && time < end : start <= time || time < end
}

function clockTimeOf(moment: Date): string {
  return [moment.getHours(), moment.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':')
}

function startingAtTurn<T>(items: readonly T[], date: Day): T[] {
  const first = daysBetween(FIRST_TURN, date) % items.length
  return [...items.slice(first), ...items.slice(0, first)]
}

/** A time that a clock change skips lands later, so it is checked where it lands. */
function nudgeOn(date: Day, { times, quietHours, voice }: NudgeSettings): Nudge | undefined {
  const [words = ''] = startingAtTurn(NUDGE_PHRASES[voice], date)
  const usable = [...new Set(times)].filter((time) => !isQuiet(time, quietHours)).sort()
  return startingAtTurn(usable, date)
    .map((time): Nudge => {
      const moment = new Date(`${date}T${time}:00`)
      return { date, time: clockTimeOf(moment), at: moment.getTime(), words }
    })
    .find((nudge) => dayOf(nudge.at) === date && !isQuiet(nudge.time, quietHours))
}

/**
 * The last nudge covers its date both where it arrived and where the user is now. One from far in
 * the future, left by a wrong clock, does not silence the days until then.
 */
function isCovered(date: Day, last: Nudge): boolean {
  const daysUntilLast = daysBetween(date, last.date)
  return date === dayOf(last.at) || (daysUntilLast >= 0 && daysUntilLast <= MAX_DAYS_RELIVED)
}

/** The coming nudges on the device's clock, soonest first. Plan again when the zone changes. */
export function planNudges(
  input: NudgeSettings & { now: number; lastNudge: Nudge | null },
): Nudge[] {
  const { now, lastNudge } = input
  return Array.from({ length: DAYS_PLANNED }, (_, offset) => shiftDay(dayOf(now), offset))
    .filter((date) => lastNudge === null || !isCovered(date, lastNudge))
    .flatMap((date) => nudgeOn(date, input) ?? [])
    .filter((nudge) => nudge.at > now)
}

/** The latest nudge delivered by `now`, to hand to the next plan. */
export function lastNudgeAt(
  now: number,
  previous: { lastNudge: Nudge | null; planned: readonly Nudge[] },
): Nudge | null {
  return previous.planned.filter((nudge) => nudge.at <= now).pop() ?? previous.lastNudge
}
