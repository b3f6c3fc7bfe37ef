/** Showing up: hearts, weeks and the day's receipt. */
import type { Home } from '../domain/home'
import type { Tick } from '../domain/records'
import type { Day } from '../domain/values'
import { daysBetween, mondayOf, shiftDay } from './days'
import { isKept } from './progress'
import { totalMinutes } from './sizing'
import { FIRST_SESSION_ID } from './ticks'

export interface Week {
  monday: Day
  days: { date: Day; showedUp: boolean }[]
  hearts: number
}

export interface Receipt {
  headline: string
  ticks: Tick[]
  minutes: number
}

export function doneOn(home: Home, date: Day): Tick[] {
  return home
    .ticksOn(date)
    .filter(isKept)
    .sort((a, b) => a.at - b.at)
}

/** Starting a run is showing up. The free Session only counts through its ticks. */
export function showedUp(home: Home, date: Day): boolean {
  return (
    home.ticksOn(date).some(isKept) || home.sessionsOn(date).some(({ kind }) => kind !== 'free')
  )
}

export function weekOf(home: Home, date: Day): Week {
  const monday = mondayOf(date)
  const days = Array.from({ length: 7 }, (_, index) => shiftDay(monday, index)).map((day) => ({
    date: day,
    showedUp: showedUp(home, day),
  }))
  return { monday, days, hearts: days.filter((day) => day.showedUp).length }
}

/** The Monday of every earlier week since the first heart, latest first. */
export function pastMondays(home: Home, today: Day): Day[] {
  const first = home
    .all('session')
    .reduce(
      (earliest, { date }) => (date < earliest && showedUp(home, date) ? date : earliest),
      today,
    )
  const monday = mondayOf(today)
  const length = daysBetween(mondayOf(first), monday) / 7
  return Array.from({ length }, (_, back) => shiftDay(monday, -7 * (back + 1)))
}

export function tinyThingsDone(count: number): string {
  return `${count} tiny ${count === 1 ? 'thing' : 'things'} done`
}

/** Its minutes are the time that the day's timers ran, and the estimates of the other steps. */
export function receiptOf(home: Home, date: Day): Receipt {
  const ticks = doneOn(home, date).filter((tick) => tick.sessionId !== FIRST_SESSION_ID)
  const timed = home
    .sessionsOn(date)
    .filter(({ id, timerMinutes }) => id !== FIRST_SESSION_ID && timerMinutes !== undefined)
  const untimed = ticks.filter((tick) => !timed.some(({ id }) => id === tick.sessionId))
  const minutes = timed.reduce((sum, session) => sum + session.minutesSpent, totalMinutes(untimed))
  return { headline: tinyThingsDone(ticks.length), ticks, minutes }
}
