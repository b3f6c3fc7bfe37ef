import { describe, expect, it } from 'vitest'
import { MINUTE, Person, texts, travelTo } from '../../../test/core/person'
import { FIRST_TASKS } from '../data/firstTasks'
import { MICRO_TASKS } from '../data/microTasks'
import { pastMondays, receiptOf, weekOf } from './momentum'
import { offerBuiltIn } from './offers'
import { removeRoom } from './removal'
import { undoTick } from './ticks'

const TINY = offerBuiltIn(MICRO_TASKS[0])

describe('hearts', () => {
  it('check 8: one step on Monday gives a heart on Monday and six plain days', () => {
    const me = new Person()
    me.addTask('Dishes', [1, 2])
    me.tick('Dishes 1')
    me.waitDays(6)
    const { days, ...week } = weekOf(me.home, me.today)
    expect(days.map((day) => day.showedUp)).toEqual([true, ...Array(6).fill(false)])
    expect(week).toEqual({ monday: '2026-09-14', hearts: 1 })
  })

  it('UTC day: a tick at 19:30 on Tuesday in Chicago is a heart on Tuesday', () => {
    travelTo('America/Chicago')
    const me = new Person('2026-09-16T00:30Z')
    me.tick(TINY)
    expect(me.hearts()).toEqual(['2026-09-15'])
  })

  it('Travel: a tick on Tuesday in Singapore is one heart, on Tuesday, in Los Angeles', () => {
    travelTo('Asia/Singapore')
    const me = new Person('2026-09-15T08:00+08:00')
    const run = me.start('cantStart', [TINY], 5)
    me.tick(TINY, run)
    travelTo('America/Los_Angeles')
    me.end(run)
    expect([me.today, me.hearts()]).toEqual(['2026-09-14', ['2026-09-15']])
  })

  it('Week edge: row and chart put Sunday 3 January in the week of 28 December', () => {
    const me = new Person('2027-01-03T23:30')
    me.tick(TINY)
    const row = weekOf(me.home, me.today)
    expect(row).toMatchObject({ monday: '2026-12-28', hearts: 1 })
    expect(row.days[6]).toEqual({ date: '2027-01-03', showedUp: true })
    me.waitDays(1)
    expect(pastMondays(me.home, me.today).map((monday) => weekOf(me.home, monday))).toEqual([row])
    expect(me.hearts()).toEqual([])
  })
})

describe('past weeks', () => {
  it('go back to the first heart, latest first, quiet weeks included', () => {
    const me = new Person()
    me.write(undoTick(me.home, me.tick(TINY), me.now))
    me.waitDays(9)
    me.tick(TINY)
    expect(pastMondays(me.home, me.today)).toEqual([])
    me.waitDays(21)
    expect(pastMondays(me.home, me.today)).toEqual(['2026-10-05', '2026-09-28', '2026-09-21'])
  })
})

describe('the receipt', () => {
  it("check 12: counts today's four steps, built-ins included, but not the onboarding task", () => {
    const me = new Person()
    me.tick(TINY)
    me.waitDays(1)
    const first = offerBuiltIn(FIRST_TASKS.sofa.stuck)
    me.tick(first, me.start('first', [first], 5))
    me.finish(me.addTask('Dishes', [2, 3, 4]))
    me.tick(TINY)
    const { headline, ticks, minutes } = receiptOf(me.home, me.today)
    expect([headline, minutes]).toEqual(['4 tiny things done', 9 + TINY.minutes])
    expect(texts(ticks)).toEqual(['Dishes 1', 'Dishes 2', 'Dishes 3', TINY.text])
  })

  it('reads "1 tiny thing done" for one step, and outlives its room', () => {
    const me = new Person()
    const room = me.addRoom()
    me.finish(me.addTask('Dishes', [2]))
    me.remove(removeRoom(me.home, room, me.now))
    expect(receiptOf(me.home, me.today)).toMatchObject({
      headline: '1 tiny thing done',
      ticks: [{ text: 'Dishes 1', roomName: 'Kitchen' }],
    })
  })

  it('gives the minutes that a timer ran, and estimates only where none did', () => {
    const me = new Person()
    me.addTask('Dishes', [15, 15, 2])
    const run = me.start('plan', [me.offer('Dishes 1'), me.offer('Dishes 2')], 30)
    for (const offer of run.offers) me.tick(offer, run)
    me.wait(7.5 * MINUTE)
    me.end(run)
    me.tick('Dishes 3')
    expect(receiptOf(me.home, me.today).minutes).toBe(8 + 2)
  })
})
