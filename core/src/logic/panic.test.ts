import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  anyAvoid,
  anyHelperStep,
  anyTasks,
  personWith,
  SEEDED,
} from '../../../test/core/arbitraries'
import { draft, Person, texts } from '../../../test/core/person'
import { PANIC_MINUTES } from '../domain/values'
import { panicList, panicShortlist } from './panic'
import { totalMinutes } from './sizing'

const wish = (me, minutes, avoid = []) => ({ today: me.today, minutes, avoid })
const anyAnswer = fc.array(anyHelperStep, { maxLength: 60 })

describe('panic clean mode', () => {
  it('check 5: takes only the steps of impact 5 and 2, whatever the helper returns', () => {
    const me = personWith([
      [
        [5, 2],
        [10, 4],
        [5, 5],
      ],
    ])
    expect(panicShortlist(me.home, wish(me, 10))).toBeNull()
    const property = fc.property(anyAnswer, (answer) => {
      expect(texts(panicList(me.home, wish(me, 10), answer))).toEqual(['Task0 3', 'Task0 1'])
    })
    fc.assert(property, { ...SEEDED, examples: [[[]]] })
  })

  it('fits the timer, in impact order and without repeats, whatever the helper returns', () => {
    const timer = fc.constantFrom(...PANIC_MINUTES)
    const property = fc.property(
      anyTasks,
      timer,
      anyAvoid,
      anyAnswer,
      (tasks, minutes, avoid, answer) => {
        const me = personWith(tasks)
        const list = panicList(me.home, wish(me, minutes, avoid), answer)
        const ranks = list.map((step) => step.minutes - 100 * step.visualImpact)
        expect(ranks).toEqual([...ranks].sort((a, b) => a - b))
        expect(list).not.toEqual([])
        expect(totalMinutes(list)).toBeLessThanOrEqual(minutes)
        expect(new Set(texts(list).map((text) => text.toLowerCase())).size).toBe(list.length)

        const leftOut = me.home.all('step').filter((step) => !list.some(({ id }) => id === step.id))
        expect(leftOut.filter((step) => step.minutes <= minutes - totalMinutes(list))).toEqual([])
        expect(list.map((offer) => me.tick(offer))).not.toContain(undefined)
      },
    )
    fc.assert(property, SEEDED)
  })

  it.each(PANIC_MINUTES)('fills %i minutes on an empty account', (minutes) => {
    const me = new Person()
    expect(totalMinutes(panicList(me.home, wish(me, minutes)))).toBe(minutes)
  })

  it("gives built-ins only the minutes that the user's open steps leave over", () => {
    const me = personWith([
      [
        [7, 1],
        [2, 5],
      ],
    ])
    me.tick('Task0 2')
    const list = panicList(me.home, wish(me, 10))
    expect(texts(list.filter(({ taskId }) => taskId))).toEqual(['Task0 1'])
    expect([list.at(-1).text, totalMinutes(list)]).toEqual(['Task0 1', 10])
  })

  it("pools the helper's steps with the user's under the same rule", () => {
    const me = personWith([
      [
        [4, 4],
        [5, 1],
      ],
    ])
    expect(texts(panicShortlist(me.home, wish(me, 10)).candidates)).toEqual(['Task0 1', 'Task0 2'])
    const answer = [draft('Too long', 11, 5), draft('Shut the doors', 2, 2), draft('Bag it', 4, 5)]
    const list = panicList(me.home, wish(me, 10), answer)
    expect(texts(list)).toEqual(['Bag it', 'Task0 1', 'Shut the doors'])
  })

  it("does not let a repeat from the helper crowd out a step of the user's", () => {
    const me = personWith([
      [
        [4, 5],
        [5, 2],
      ],
    ])
    const list = panicList(me.home, wish(me, 10), [draft('task0 1', 5, 5)])
    expect(texts(list.filter(({ taskId }) => taskId))).toEqual(['Task0 1', 'Task0 2'])
  })
})
