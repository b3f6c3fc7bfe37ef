import { describe, expect, it } from 'vitest'
import { draft, Person, texts } from '../../../test/core/person'
import { MICRO_TASKS } from '../data/microTasks'
import { cantStartOffer, microTasks, resetOffers } from './quickSteps'
import { removeTask } from './removal'
import { appendSteps, moveStep } from './steps'
import { editTask } from './tasks'

const reset = (me) => resetOffers(me.home, me.today, [])
const builtIn = (offer) => MICRO_TASKS.find(({ id }) => id === offer.id)

/** Taps "Another one" until there is none. */
function walk(me, { seated = false } = {}) {
  const shown = []
  for (;;) {
    const seen = shown.map(({ id }) => id)
    const offer = cantStartOffer(me.home, me.today, { avoid: [], seated, seen })
    if (!offer) return shown
    expect(seen).not.toContain(offer.id)
    shown.push(offer)
  }
}

describe("can't start?", () => {
  it('check 3: of steps of 3, 8 and 12 minutes, shows the 3, with its task and room', () => {
    const me = new Person()
    me.addTask('Dishes', [12, 3, 8])
    expect(walk(me)[0]).toMatchObject({ minutes: 3, taskTitle: 'Dishes', roomName: 'Kitchen' })
  })

  it("breaks a tie by the step's own age, then by its order", () => {
    const me = new Person()
    const old = me.addTask('Old', [2, 2])
    me.addTask('New', [[2, 5], 1])
    me.wait(1000)
    me.write(appendSteps(me.progress(old), [draft('Added last', 2)], me.now))
    me.write(moveStep(me.progress(old).steps, 1, 0))
    expect(texts(walk(me)).slice(0, 5)).toEqual(['New 2', 'Old 2', 'Old 1', 'New 1', 'Added last'])
  })

  it('walks the steps of five minutes or less, then the 30 built-ins', () => {
    const me = new Person()
    me.addTask('Dishes', [5, 6, 4])
    const shown = texts(walk(me))
    expect(shown.slice(0, 2)).toEqual(['Dishes 3', 'Dishes 1'])
    expect(shown.slice(2).sort()).toEqual(texts(MICRO_TASKS).sort())
  })

  it('uses the built-ins with no tasks, and when no step qualifies', () => {
    const me = new Person()
    const builtIns = walk(me)
    expect(builtIns.filter(builtIn)).toHaveLength(30)
    me.addTask('Long', [6])
    me.addTask('No steps', [])
    me.finish(me.addTask('Done', [1]))
    me.write(editTask(me.addTask('Put away', [1]), { archived: true }))
    me.remove(removeTask(me.home, me.addTask('Removed', [1]), me.now))
    expect(walk(me)).toEqual(builtIns)
  })

  it('asks nothing of the body from where the user is sitting', () => {
    const me = new Person()
    me.addTask('Dishes', [1])
    const shown = walk(me, { seated: true })
    expect(shown.length).toBeGreaterThan(10)
    expect(shown.flatMap((offer) => builtIn(offer).demands)).toEqual([])
  })

  it('leads with another built-in once one is done, and on the next day', () => {
    const me = new Person()
    const [first] = walk(me)
    me.tick(first)
    expect(walk(me).at(-1)).toEqual(first)
    me.waitDays(1)
    expect(walk(me)[0]).not.toEqual(first)
    expect(me.home.all('room')).toEqual([])
  })
})

describe('the five-minute reset', () => {
  it('takes the three shortest steps from all rooms, ties by impact', () => {
    const me = new Person()
    me.addTask('Dishes', [
      [2, 1],
      [3, 5],
      [2, 2],
    ])
    me.addTask(
      'Papers',
      [
        [2, 4],
        [1, 1],
      ],
      { room: me.addRoom('Desk') },
    )
    expect(texts(reset(me))).toEqual(['Papers 2', 'Papers 1', 'Dishes 3'])
  })

  it('fills up to three with built-ins', () => {
    const me = new Person()
    expect(reset(me).filter(builtIn)).toHaveLength(3)
    me.addTask('Dishes', [6, 5])
    expect(reset(me)[0].text).toBe('Dishes 2')
    expect(reset(me).filter(builtIn)).toHaveLength(2)
  })

  it("does not repeat a step of the user's as a built-in", () => {
    const me = new Person()
    const [lead] = microTasks(me.home, me.today, [])
    me.addDraft({ title: 'Tidy', source: 'typed', steps: [draft(lead.text)] })
    expect(new Set(texts(reset(me))).size).toBe(3)
  })
})
