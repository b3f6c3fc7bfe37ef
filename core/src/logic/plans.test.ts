import { describe, expect, it } from 'vitest'
import { draft, Person, texts } from '../../../test/core/person'
import { offersLeftIn, planOf } from './plans'
import { removeSteps } from './removal'
import { undoTick } from './ticks'

const AIR_OUT = { ...draft('Air out'), id: 'helper-0' }

describe("the day's plan", () => {
  it('holds suggested steps itself, under new ids, and makes no room or task', () => {
    const me = new Person()
    const plan = me.savePlan([AIR_OUT])
    expect(plan.suggested).toEqual([{ ...draft('Air out'), id: plan.stepIds[0] }])
    expect(['room', 'task', 'step'].flatMap((kind) => me.home.all(kind))).toEqual([])
  })

  it('is replaced by another on the same day only', () => {
    const me = new Person()
    me.savePlan([AIR_OUT])
    const second = me.savePlan([{ ...AIR_OUT, text: 'Shake the mat' }])
    expect(me.home.all('plan')).toEqual([second])
    me.waitDays(1)
    expect(planOf(me.home, me.today)).toBeUndefined()
    me.savePlan([AIR_OUT])
    expect(planOf(me.home, '2026-09-14')).toEqual(second)
  })

  it('has left what is neither ticked nor removed', () => {
    const me = new Person()
    me.addTask('Dishes', [1, 2, 3])
    const own = ['Dishes 1', 'Dishes 2', 'Dishes 3'].map((text) => me.offer(text))
    const plan = me.savePlan([AIR_OUT, ...own])
    const tickId = me.tick(offersLeftIn(me.home, plan)[0])
    me.tick('Dishes 1')
    me.remove(removeSteps([me.step('Dishes 2')], me.now))
    expect(texts(offersLeftIn(me.home, plan))).toEqual(['Dishes 3'])
    me.write(undoTick(me.home, tickId, me.now))
    expect(texts(offersLeftIn(me.home, plan))).toEqual(['Air out', 'Dishes 3'])
  })
})
