import { describe, expect, it } from 'vitest'
import { draft, MINUTE, Person, texts, travelTo } from '../../../test/core/person'
import { doneOn } from './momentum'
import { recentlyRemoved, removeTask } from './removal'
import { SOMETHING_ELSE } from './runs'
import { editStep } from './steps'
import { freeSession, tickOffer, undoTick, untickStep } from './ticks'

function withDishes(sizes = [2, 3], localTime = undefined) {
  const me = new Person(localTime)
  return { me, task: me.addTask('Dishes', sizes, { repeatDays: 1 }) }
}

const undo = (me, tickId) => me.write(undoTick(me.home, tickId, me.now))

describe('a tick', () => {
  it('writes the step, a record of its own and the Session, and never the task', () => {
    const { me } = withDishes()
    const session = freeSession(me.home, me.now.newId(), me.now)
    expect(tickOffer(me.home, me.offer('Dishes 2'), session, me.now).changes).toMatchObject([
      { kind: 'step' },
      { kind: 'tick', data: { text: 'Dishes 2', minutes: 3, date: '2026-09-14' } },
      { kind: 'session' },
    ])
  })

  it("belongs to the day's free Session outside a run, which sums the estimates", () => {
    const { me, task } = withDishes()
    me.finish(task)
    me.waitDays(1)
    me.tick('Dishes 1')
    expect(me.home.all('session')).toMatchObject([
      { kind: 'free', date: '2026-09-14', stepsDone: 2, minutesSpent: 5 },
      { kind: 'free', date: '2026-09-15', stepsDone: 1, minutesSpent: 2 },
    ])
  })

  it('has a free Session for each device', () => {
    const { home, now } = new Person()
    expect(freeSession(home, now.newId(), now).id).not.toBe(freeSession(home, now.newId(), now).id)
  })

  it('still counts when its task was removed meanwhile', () => {
    const { me, task } = withDishes()
    const card = me.card()
    me.remove(removeTask(me.home, task, me.now))
    me.tick(card)
    expect([me.hearts(), me.card()]).toEqual([[me.today], undefined])
  })

  it.each([
    ['a stored step', [2], (me) => me.card()],
    ['a task with no steps', [], (me) => me.card()],
    ['a built-in', [], () => SOMETHING_ELSE],
  ])('is made once by a double tap on %s', (_, sizes, offerTo) => {
    const { me } = withDishes(sizes)
    const offer = offerTo(me)
    me.tick(offer)
    me.wait(200)
    expect(tickOffer(me.home, offer, me.home.all('session')[0], me.now)).toBeNull()
  })

  it('can be made again later for something that is no stored step', () => {
    const me = new Person()
    me.tick(SOMETHING_ELSE)
    me.tick(SOMETHING_ELSE)
    expect(doneOn(me.home, me.today)).toHaveLength(2)
  })
})

describe('unticking', () => {
  it('on the same day takes back the record, the tally and the heart', () => {
    const { me } = withDishes()
    me.tick('Dishes 1')
    me.untick('Dishes 1')
    expect([doneOn(me.home, me.today), me.hearts()]).toEqual([[], []])
    expect(me.home.all('session')).toMatchObject([{ stepsDone: 0, minutesSpent: 0 }])
  })

  it('later leaves the old heart', () => {
    const { me } = withDishes()
    me.tick('Dishes 1')
    me.waitDays(1)
    me.untick('Dishes 1')
    expect([me.card().text, me.hearts()]).toEqual(['Dishes 1', ['2026-09-14']])
  })

  it('leaves no heart on a day that travel has turned into tomorrow', () => {
    travelTo('Asia/Singapore')
    const { me } = withDishes([2, 3], '2026-09-15T08:00')
    me.tick('Dishes 1')
    travelTo('America/Los_Angeles')
    me.untick('Dishes 1')
    expect(me.hearts()).toEqual([])
  })

  it('keeps an edit that arrived after the row was drawn', () => {
    const { me, task } = withDishes([2])
    me.tick('Dishes 1')
    const drawn = me.step('Dishes 1')
    me.write(editStep(drawn, draft('Soak the pan')))
    me.write(untickStep(me.home, drawn, me.now))
    expect(texts(me.progress(task).openSteps)).toEqual(['Soak the pan'])
  })
})

describe('Undo after Done', () => {
  it('reopens only that step, even when midnight came between', () => {
    const { me, task } = withDishes([2, 3], '2026-09-14T23:59')
    me.tick('Dishes 1')
    const tickId = me.tick('Dishes 2')
    me.wait(MINUTE)
    undo(me, tickId)
    expect(texts(me.progress(task).openSteps)).toEqual(['Dishes 2'])
    expect(texts(doneOn(me.home, '2026-09-14'))).toEqual(['Dishes 1'])
  })

  it('leaves a task that had come back wholly open', () => {
    const { me, task } = withDishes()
    me.finish(task)
    me.waitDays(1)
    undo(me, me.tick('Dishes 1'))
    expect(me.progress(task).openSteps).toHaveLength(2)
  })

  it('does nothing the second time, or to a newer tick of the step', () => {
    const { me } = withDishes()
    const tickId = me.tick('Dishes 1')
    undo(me, tickId)
    me.tick('Dishes 1')
    expect(undoTick(me.home, tickId, me.now)).toEqual([])
  })

  it('leaves a task with no steps as it was', () => {
    const { me, task } = withDishes([])
    undo(me, me.tick(me.card()))
    expect([me.progress(task).steps, recentlyRemoved(me.home, me.today)]).toEqual([[], []])
    me.tick(me.card())
    expect(me.progress(task).status).toBe('done')
  })

  it('keeps a step that began as the title once the user has edited it', () => {
    const { me, task } = withDishes([])
    me.tick(me.card())
    me.write(editStep(me.step('Dishes'), draft('Dishes', 12)))
    me.waitDays(1)
    undo(me, me.tick('Dishes'))
    expect(me.progress(task).openSteps).toMatchObject([{ minutes: 12 }])
  })
})
