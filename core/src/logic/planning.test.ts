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
import { ENERGIES, PLAN_MINUTES } from '../domain/values'
import { FUNCTIONS, SHORTLIST_LIMIT } from '../ports/functions'
import { helperPlan, planShortlist, rulePlan } from './planning'
import { offersLeftIn } from './plans'
import { totalMinutes } from './sizing'

const wish = (me, energy, minutes, avoid = []) => ({
  today: me.today,
  passed: [],
  energy,
  minutes,
  avoid,
})

describe('the rule-based plan', () => {
  it("takes open steps in Today's order, then built-ins", () => {
    const me = personWith([[4, 11, 1], [2, 3], []])
    const plan = rulePlan(me.home, wish(me, 'medium', 15))
    expect(texts(plan).slice(0, 4)).toEqual(['Task1 1', 'Task1 2', 'Task0 1', 'Task0 3'])
    expect(plan.slice(4).filter(({ taskId }) => taskId)).toEqual([])
    expect(totalMinutes(plan)).toBe(15)
  })

  it('works on an empty account', () => {
    const me = new Person()
    expect(rulePlan(me.home, wish(me, 'low', 30))).toHaveLength(3)
  })
})

describe("the helper's plan", () => {
  it("keeps a user's step as stored, and drops one that is done, unknown or listed twice", () => {
    const me = personWith([[4, 2]])
    me.tick('Task0 2')
    const claim = (id) => ({ ...draft('Reworded', 1), id })
    const open = claim(me.step('Task0 1').id)
    const answer = [
      draft('Air out'),
      open,
      open,
      claim(me.step('Task0 2').id),
      claim(me.now.newId()),
    ]
    expect(helperPlan(me.home, wish(me, 'high', 60), answer)).toMatchObject([
      { text: 'Air out' },
      { text: 'Task0 1', minutes: 4, roomName: 'Kitchen' },
    ])
  })

  it('is empty when nothing in the answer fits, so that the screen can say it fell back', () => {
    const me = personWith([[2]])
    expect(helperPlan(me.home, wish(me, 'low', 30), [draft('Scrub', 12)])).toEqual([])
  })

  it("is told the order of a task's steps in small numbers", () => {
    const me = personWith([
      [1, 1, 1],
      [2, 2],
    ])
    const { candidates } = planShortlist(me.home, wish(me, 'high', 30))
    expect(candidates.map(({ order }) => order)).toEqual([1, 2, 3, 1, 2])
  })

  it('is asked for with a shortlist that the server takes, however large the home', () => {
    const me = new Person()
    for (let count = 0; count < 40; count++) me.addTask('Tidy', [3, 9], { room: me.addRoom() })
    const shortlist = planShortlist(me.home, wish(me, 'low', 30))
    const request = { ...shortlist, userId: 'me', avoid: [], energy: 'low', minutes: 30 }
    const { candidates } = FUNCTIONS.aiPlan.request.parse(request)
    expect(candidates.map(({ minutes }) => minutes)).toEqual(Array(SHORTLIST_LIMIT).fill(3))
  })
})

describe('plan sizing, whatever the helper returns', () => {
  /** A step with a number claims to be one of the user's, with words and minutes of its own. */
  const anyAnswer = fc.array(fc.tuple(anyHelperStep, fc.option(fc.nat(12), { freq: 2 })), {
    maxLength: 60,
    size: 'medium',
  })

  function forAnyPlan(energies, times, check) {
    const choice = fc.tuple(fc.constantFrom(...energies), fc.constantFrom(...times), anyAvoid)
    const property = fc.property(anyTasks, choice, anyAnswer, (tasks, chosen, picks) => {
      const me = personWith(tasks)
      const asked = wish(me, ...chosen)
      const answer = picks.map(([step, place]) =>
        place === null ? step : { ...step, id: me.home.all('step')[place]?.id ?? me.now.newId() },
      )
      const byRule = rulePlan(me.home, asked)
      expect(byRule).not.toEqual([])
      check(byRule, me, asked)
      check(helperPlan(me.home, asked, answer), me, asked)
    })
    fc.assert(property, SEEDED)
  }

  /** A stored step takes what the user said that it takes. */
  const lengths = (plan, me) =>
    plan.map((offer) => (me.home.get('step', offer.id) ?? offer).minutes)

  it('check 6: low energy and 30 minutes give at most 3 steps of at most 5 minutes', () => {
    forAnyPlan(['low'], [30], (plan, me) => {
      expect(plan.length).toBeLessThanOrEqual(3)
      expect(Math.max(...lengths(plan, me))).toBeLessThanOrEqual(5)
    })
  })

  it('medium energy gives steps of at most 10 minutes', () => {
    forAnyPlan(['medium'], PLAN_MINUTES, (plan, me) => {
      expect(Math.max(...lengths(plan, me))).toBeLessThanOrEqual(10)
    })
  })

  it('never runs over the chosen time, and can be stored', () => {
    forAnyPlan(ENERGIES, PLAN_MINUTES, (plan, me, { minutes }) => {
      expect(lengths(plan, me).reduce((a, b) => a + b, 0)).toBeLessThanOrEqual(minutes)
      expect(texts(offersLeftIn(me.home, me.savePlan(plan)))).toEqual(texts(plan))
    })
  })

  it('has the steps of one task once each, in their order', () => {
    forAnyPlan(ENERGIES, PLAN_MINUTES, (plan, me) => {
      for (const task of me.home.all('task')) {
        const planned = texts(plan.filter(({ taskId }) => taskId === task.id))
        expect(planned).toEqual([...new Set(planned)].sort())
      }
    })
  })
})
