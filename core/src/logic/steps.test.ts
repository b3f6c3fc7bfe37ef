import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { SEEDED } from '../../../test/core/arbitraries'
import { draft, Person, texts } from '../../../test/core/person'
import { recentlyRemoved, removeSteps } from './removal'
import { appendSteps, editStep, moveStep, replaceOpenSteps, STEP_DEFAULTS } from './steps'

describe('editing steps', () => {
  it('adds a step at the end, with defaults for minutes and impact', () => {
    const me = new Person()
    const task = me.addTask('Dishes', [1, 2])
    me.write(appendSteps(me.progress(task), [{ ...STEP_DEFAULTS, text: 'Dry them' }], me.now))
    expect(texts(me.progress(task).steps)).toEqual(['Dishes 1', 'Dishes 2', 'Dry them'])
  })

  it('sets text, minutes and impact, and keeps the tick', () => {
    const me = new Person()
    const task = me.addTask('Dishes', [1])
    me.tick('Dishes 1')
    me.write(editStep(me.step('Dishes 1'), draft('Soak the pan', 15, 5)))
    expect(me.progress(task)).toMatchObject({
      status: 'done',
      steps: [draft('Soak the pan', 15, 5)],
    })
  })

  it.each([
    [0, 3],
    [16, 3],
    [2.5, 3],
    [2, 0],
    [2, 6],
  ])('cannot store %s minutes with impact %s', (minutes, impact) => {
    expect(() => new Person().addTask('Dishes', [[minutes, impact]])).toThrow(
      /minutes|visualImpact/,
    )
  })

  it('keeps ticked steps through a breakdown, and the replaced ones within reach', () => {
    const me = new Person()
    const task = me.addTask('Dishes', [1, 2, 3])
    me.tick('Dishes 2')
    me.write(replaceOpenSteps(me.progress(task), [draft('Soak'), draft('Rinse')], me.now))
    expect(texts(me.progress(task).steps)).toEqual(['Dishes 2', 'Soak', 'Rinse'])
    expect(texts(me.progress(task).openSteps)).toEqual(['Soak', 'Rinse'])
    expect(recentlyRemoved(me.home, me.today)).toMatchObject([{ kind: 'step', others: 1 }])
  })
})

describe('reordering', () => {
  /** Checks where the step lands, and returns the steps that were written. */
  function move(me, task, from, to) {
    const { steps } = me.progress(task)
    const expected = texts(steps)
    expected.splice(to, 0, ...expected.splice(from, 1))
    const changes = moveStep(steps, from, to)
    me.write(changes)
    expect(texts(me.progress(task).steps)).toEqual(expected)
    return changes.map(({ data }) => data)
  }

  it('writes only the moved step, and only its order', () => {
    const moves = fc.array(fc.tuple(fc.nat(), fc.nat()), {
      minLength: 1,
      maxLength: 30,
      size: 'max',
    })
    const property = fc.property(fc.integer({ min: 1, max: 8 }), moves, (count, pairs) => {
      const me = new Person()
      const task = me.addTask('Dishes', Array(count).fill(2))
      me.tick('Dishes 1')
      for (const [from, to] of pairs.map((pair) => pair.map((place) => place % count))) {
        const moved = { ...me.progress(task).steps[from], order: expect.any(Number) }
        expect(move(me, task, from, to)).toEqual(from === to ? [] : [moved])
      }
    })
    fc.assert(property, SEEDED)
  })

  it('keeps working after hundreds of moves into one spot', () => {
    const me = new Person()
    const task = me.addTask('Dishes', Array(8).fill(2))
    const written = Array.from({ length: 300 }, () => move(me, task, 2, 1))
    expect(new Set(texts(written.flat()))).toEqual(new Set(['Dishes 2', 'Dishes 3']))
  })

  it('fits between two steps that share a place by moving one of them along', () => {
    const me = new Person()
    const task = me.addTask('Dishes', [1, 2, 3, 4])
    const undo = me.remove(removeSteps([me.step('Dishes 4')], me.now))
    me.wait(1000)
    me.write(appendSteps(me.progress(task), [draft('Soak'), draft('Rinse')], me.now))
    undo()
    expect(texts(move(me, task, 0, 3))).toEqual(['Dishes 1', 'Soak'])
  })

  it('ignores a place outside the list', () => {
    const me = new Person()
    const { steps } = me.progress(me.addTask('Dishes', [1, 2]))
    expect([moveStep(steps, 0, -1), moveStep(steps, 1, 2), moveStep(steps, 2, 0)].flat()).toEqual(
      [],
    )
  })
})
