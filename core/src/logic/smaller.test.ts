import { describe, expect, it } from 'vitest'
import { Person, texts } from '../../../test/core/person'
import { FIRST_TASKS } from '../data/firstTasks'
import { LIBRARY } from '../data/library'
import { MICRO_TASKS } from '../data/microTasks'
import { ONE_KIND_PASS, RESCUE_LIST } from '../data/passes'
import { QUICK_WINS } from '../data/quickWins'
import { offerBuiltIn } from './offers'
import { smallerMoves } from './smaller'
import { draftFromLibrary } from './tasks'

describe('Too big', () => {
  it('gives every library step its own two moves', () => {
    for (const task of LIBRARY) {
      const me = new Person()
      me.addDraft(draftFromLibrary(task))
      const moves = task.steps.map(({ text }) => texts(smallerMoves(me.offer(text))))
      expect(moves).toEqual(task.steps.map((step) => step.smaller))
    }
  })

  it('gives every built-in its own two moves', () => {
    const firsts = Object.values(FIRST_TASKS).flatMap(Object.values)
    for (const step of [
      ...MICRO_TASKS,
      ...QUICK_WINS,
      ...RESCUE_LIST,
      ...ONE_KIND_PASS,
      ...firsts,
    ]) {
      expect(texts(smallerMoves(offerBuiltIn(step)))).toEqual(step.smaller)
    }
  })

  it('gives a typed step the general ones', () => {
    const me = new Person()
    me.addTask('Aquarium', [10])
    expect(texts(smallerMoves(me.card()))).toEqual([
      'Do it for just one minute',
      'Go and stand where it happens',
    ])
  })

  it.each([0, 1])('counts move %i as showing up, and leaves the step open', (place) => {
    const me = new Person()
    me.addTask('Aquarium', [10])
    me.tick(smallerMoves(me.card())[place])
    expect([me.hearts(), me.card().text]).toEqual([[me.today], 'Aquarium 1'])
  })
})
