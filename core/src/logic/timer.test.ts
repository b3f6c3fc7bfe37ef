import { describe, expect, it } from 'vitest'
import { HOUR, MINUTE } from '../../../test/core/person'
import {
  addFiveMinutes,
  formatCountdown,
  msLeft,
  msRun,
  newTimer,
  pauseTimer,
  startTimer,
  timerSchema,
} from './timer'

const START = Date.parse('2026-09-14T10:00Z')
const after = (minutes) => START + minutes * MINUTE
const shows = (timer, minutes) => formatCountdown(msLeft(timer, after(minutes)))
const running = startTimer(newTimer(5), START)

describe('a timer', () => {
  it('stands at its full length until Start', () => {
    expect(shows(newTimer(5), 60)).toBe('5:00')
  })

  it('Background timer: has 2:00 left after the app was gone for 3 minutes', () => {
    expect(shows(timerSchema.parse(JSON.parse(JSON.stringify(running))), 3)).toBe('2:00')
  })

  it('stands still while paused, and goes on from there', () => {
    const paused = pauseTimer(running, after(1))
    expect(shows(paused, 20)).toBe('4:00')
    const resumed = startTimer(paused, after(20))
    expect([shows(resumed, 21), msRun(resumed, after(21))]).toEqual(['3:00', 2 * MINUTE])
  })

  it('is not set back by a second Start', () => {
    expect(shows(startTimer(running, after(2)), 3)).toBe('2:00')
  })

  it('takes five more minutes while running or paused', () => {
    expect(shows(addFiveMinutes(running, after(1)), 2)).toBe('8:00')
    expect(shows(addFiveMinutes(pauseTimer(running, after(1)), after(2)), 30)).toBe('9:00')
  })

  it('takes five whole minutes after zero, and does not count the wait', () => {
    const longer = addFiveMinutes(running, after(20))
    expect([shows(longer, 21), msRun(longer, after(21))]).toEqual(['4:00', 6 * MINUTE])
  })

  it('stays within its length, whichever way the clock jumps', () => {
    expect([msRun(running, START - HOUR), msRun(running, START + HOUR)]).toEqual([0, 5 * MINUTE])
  })

  it('shows 0:00 only at the end', () => {
    const shown = [HOUR, 59_001, 9_000, 1, 0].map(formatCountdown)
    expect(shown).toEqual(['60:00', '1:00', '0:09', '0:01', '0:00'])
  })
})
