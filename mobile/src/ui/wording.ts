/** Counts, dates and times as the app says them. */
import { daysBetween, type Day, type Offer } from '@sunpatch/core'

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}

export function openTaskCount(count: number): string {
  return count > 0 ? counted(count, 'open task') : 'No open tasks'
}

export function minuteChoices(lengths: readonly number[]): { value: number; label: string }[] {
  return lengths.map((value) => ({ value, label: `${value} min` }))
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

/** Nothing for a step without a task, or one that only bears its task's title. */
export function partOf({ text, taskTitle }: Offer): string | undefined {
  return taskTitle && taskTitle !== text ? `Part of “${taskTitle}”` : undefined
}

/** Making a formatter is slow, so each is made once, when it is first used. */
function dayFormat(options: Intl.DateTimeFormatOptions): (date: Day) => string {
  let format: Intl.DateTimeFormat | undefined
  return (date) =>
    (format ??= new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' })).format(
      new Date(date),
    )
}

export const monthAndDay = dayFormat({ month: 'short', day: 'numeric' })
export const dateWithYear = dayFormat({ month: 'short', day: 'numeric', year: 'numeric' })
export const longDate = dayFormat({ weekday: 'long', month: 'long', day: 'numeric' })

/** "today", "tomorrow", "yesterday" or "on Jan 4" */
export function relativeDay(date: Day, today: Day): string {
  return (
    ['yesterday', 'today', 'tomorrow'][daysBetween(today, date) + 1] ?? `on ${monthAndDay(date)}`
  )
}

/** "18:00" as "6:00 PM" */
export function clockWords(time: string): string {
  const hour = Number(time.slice(0, 2))
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`
}
