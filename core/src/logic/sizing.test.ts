import { describe, expect, it } from 'vitest'
import { draft, texts } from '../../../test/core/person'
import { fitPanic, sizePlan } from './sizing'

describe('fitPanic', () => {
  it('sorts by impact, then minutes, and walks on past a step that does not fit', () => {
    const steps = [draft('d', 1, 1), draft('c', 4, 4), draft('b', 5, 5), draft('a', 2, 5)]
    expect(texts(fitPanic(steps, 10))).toEqual(['a', 'b', 'd'])
  })
})

describe('sizePlan', () => {
  it.each([
    ['low', 60, [5, 1, 2]],
    ['low', 5, [5]],
    ['medium', 60, [10, 6, 5, 1, 2, 3]],
    ['medium', 15, [10, 5]],
    ['high', 60, [15, 11, 10, 6, 5, 1, 2, 3]],
    ['high', 30, [15, 11, 1, 2]],
  ])('with %s energy and %i minutes keeps %j', (energy, minutes, kept) => {
    const steps = [15, 11, 10, 6, 5, 1, 2, 3].map((length) => draft('Step', length))
    expect(sizePlan(steps, energy, minutes).map((step) => step.minutes)).toEqual(kept)
  })

  it("puts one task's steps in their own order, and leaves the rest in place", () => {
    const of = (taskId, order) => ({ ...draft(taskId + order), taskId, order })
    const steps = [of('a', 3), of('b', 2), draft('new'), of('a', 1), of('b', 1)]
    expect(texts(sizePlan(steps, 'high', 60))).toEqual(['a1', 'b1', 'new', 'a3', 'b2'])
  })
})
