import { assert, describe, expect, it } from 'vitest'
import { LIBRARY } from '.'
import { Person, texts } from '../../../../test/core/person'
import { panicList } from '../../logic/panic'
import { cantStartOffer, resetOffers } from '../../logic/quickSteps'
import { draftFromLibrary } from '../../logic/tasks'

function homeWithOnly(id: string) {
  const task = LIBRARY.find((candidate) => candidate.id === id)
  assert(task)
  const me = new Person()
  me.addDraft(draftFromLibrary(task))
  return { task, home: me.home, today: me.today }
}

describe('for someone who has done nothing yet', () => {
  it.each([
    ['wash-a-load', 'Fill a basket with clothes to wash'],
    ['sweep-the-floor', 'Sweep the crumbs you can see into a dustpan'],
    ['load-the-dishwasher', 'Load cups into the dishwasher'],
    ['wash-water-bottles', 'Empty the water bottles and take off the lids'],
    ['wash-baby-bottles', 'Take the used bottles apart'],
    ['scoop-the-litter-box', 'Scoop litter clumps into a bag, wearing gloves'],
    ['water-the-garden', 'Water the outdoor pots'],
  ])(`"can't start?" opens %s with "%s"`, (id, text) => {
    const { home, today } = homeWithOnly(id)
    expect(cantStartOffer(home, today, { avoid: [], seated: false, seen: [] })?.text).toBe(text)
  })

  it.each([
    'wash-a-load',
    'dry-the-laundry',
    'take-out-the-trash',
    'mop-the-floor',
    'change-the-air-filter',
    'clear-broken-glass',
    'clean-mouse-droppings',
    'unclog-the-toilet',
  ])('the reset and panic mode keep the steps of %s in order', (id) => {
    const { task, home, today } = homeWithOnly(id)
    const reset = resetOffers(home, today, []).filter(({ taskId }) => taskId)
    expect(reset).not.toEqual([])
    expect(texts(reset)).toEqual(texts(task.steps).slice(0, reset.length))
    const panic = panicList(home, { today, minutes: 60, avoid: [] }).filter(({ taskId }) => taskId)
    expect(texts(panic)).toEqual(texts(task.steps))
  })
})
