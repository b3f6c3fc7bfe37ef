/** Calendar days on the local clock. Weeks start on Monday. */
import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatISO } from 'date-fns/formatISO'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import type { Day } from '../domain/values'

/** When an edit happens, and where its new ids come from. */
export interface Moment {
  at: number
  date: Day
  newId(): string
}

export function dayOf(at: number | Date): Day {
  return formatISO(at, { representation: 'date' })
}

/** Noon exists on every day, which midnight does not where clocks change. */
export function noonOf(date: Day): Date {
  return new Date(`${date}T12:00:00`)
}

export function shiftDay(date: Day, days: number): Day {
  return dayOf(addDays(noonOf(date), days))
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(noonOf(to), noonOf(from))
}

export function mondayOf(date: Day): Day {
  return dayOf(startOfISOWeek(noonOf(date)))
}

/** The one id that a base id has on a day, so that two writers cannot make two records. */
export function idForDay(baseId: string, date: Day): string {
  return baseId.slice(0, -8) + date.replaceAll('-', '')
}
