/** Counts, dates and times as the app says them. */
import { daysBetween, type Day } from '@sunpatch/core'

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}

/** "Kitchen · 3 min" */
export function whereAndHowLong({
  roomName,
  minutes,
}: {
  roomName?: string
  minutes: number
}): string {
  return roomName ? `${roomName} · ${minutes} min` : `${minutes} min`
}

/** Making a formatter is slow, so each is made once, when it is first used. */
function dayFormat(options: Intl.DateTimeFormatOptions): (date: Day) => string {
  let format: Intl.DateTimeFormat | undefined
  return (date) =>
    (format ??= new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' })).format(
      new Date(date),
    )
}

export const shortDate = dayFormat({ month: 'short', day: 'numeric' })
export const dateWithYear = dayFormat({ month: 'short', day: 'numeric', year: 'numeric' })
export const longDate = dayFormat({ weekday: 'long', month: 'long', day: 'numeric' })

/** "today", "tomorrow", "yesterday" or "on Jan 4" */
export function relativeDay(date: Day, today: Day): string {
  return ['yesterday', 'today', 'tomorrow'][daysBetween(today, date) + 1] ?? `on ${shortDate(date)}`
}

/** "18:00" as "6:00 PM" */
export function clockWords(time: string): string {
  const hour = Number(time.slice(0, 2))
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`
}
