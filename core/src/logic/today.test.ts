import { describe, expect, it } from 'vitest'
import { draft, Person, texts } from '../../../test/core/person'
import { allOpenSteps } from './offers'
import { removeSteps, removeTask } from './removal'
import { SOMETHING_ELSE } from './runs'
import { editStep } from './steps'
import { finishedTonight, isReturning, passKey, stillOpen, tasksInTodayOrder } from './today'

function furnished() {
  const me = new Person()
  return { me, oven: me.addTask('Oven', [8, 1, 9]), dishes: me.addTask('Dishes', [3, 12]) }
}

describe("Today's card", () => {
  it("is the shortest among each task's first open step, with its task and room", () => {
    const card = furnished().me.card()
    expect(card).toMatchObject({
      text: 'Dishes 1',
      minutes: 3,
      taskTitle: 'Dishes',
      roomName: 'Kitchen',
    })
  })

  it('goes to the oldest task in a tie', () => {
    const me = new Person()
    for (const title of ['Old', 'Newer', 'Newest']) me.addTask(title, [2])
    expect(me.card().text).toBe('Old 1')
  })

  it('stays with the task last ticked today, until tomorrow', () => {
    const { me } = furnished()
    me.tick('Oven 1')
    me.tick('Dishes 1')
    me.tick(SOMETHING_ELSE)
    expect(me.card().text).toBe('Dishes 2')
    me.waitDays(1)
    expect(me.card().text).toBe('Oven 2')
  })

  it('forgets a tick that was taken back', () => {
    const { me } = furnished()
    me.tick('Oven 1')
    me.untick('Oven 1')
    expect(me.card().text).toBe('Dishes 1')
  })

  it("follows today's started plan before anything else", () => {
    const { me } = furnished()
    me.tick('Dishes 1')
    me.savePlan([me.offer('Oven 3'), { ...draft('Open a window'), id: 'helper-0' }])
    const cards = Array.from({ length: 3 }, () => {
      const card = me.card()
      me.tick(card)
      return card
    })
    expect(texts(cards)).toEqual(['Oven 3', 'Open a window', 'Oven 1'])
  })

  it("ignores a plan that is not started, and yesterday's", () => {
    const { me } = furnished()
    me.savePlan([me.offer('Oven 3')])
    me.waitDays(1)
    expect(me.card().text).toBe('Dishes 1')
    me.savePlan([me.offer('Oven 3')], { started: false })
    expect(me.card().text).toBe('Dishes 1')
  })

  it('shows a task with no steps as five minutes of its title, stored only when ticked', () => {
    const me = new Person()
    const task = me.addTask('Call the plumber', [])
    expect(me.card()).toMatchObject({ text: 'Call the plumber', minutes: 5, taskId: task.id })
    expect([me.home.all('step'), allOpenSteps(me.home, me.today)]).toEqual([[], []])
    me.tick(me.card())
    expect(me.progress(task)).toMatchObject({ status: 'done', steps: [{ text: task.title }] })
  })
})

describe('Not this one', () => {
  it('sends the whole task to the back, even one that is under way', () => {
    const { me } = furnished()
    me.tick('Dishes 1')
    const passed = [passKey(me.card())]
    expect(me.card({ passed }).text).toBe('Oven 1')
    const order = tasksInTodayOrder(me.home, { today: me.today, passed })
    expect(order.map(({ task }) => task.title)).toEqual(['Oven', 'Dishes'])
  })

  it('walks a plan too, and ends in rest when all is passed or done', () => {
    const { me, dishes } = furnished()
    me.finish(dishes)
    me.savePlan([me.offer('Oven 1'), me.offer('Oven 2'), { ...draft('Air out'), id: 'helper-0' }])
    const first = me.card()
    const second = me.card({ passed: [passKey(first)] })
    expect(texts([first, second])).toEqual(['Oven 1', 'Air out'])
    expect(me.card({ passed: [first, second].map(passKey) })).toBeUndefined()
  })
})

describe('the card after a sync', () => {
  it('stays when a shorter step arrives, and takes on an edit', () => {
    const { me } = furnished()
    const card = me.card()
    me.addTask('Mug', [1])
    me.write(editStep(me.step('Dishes 1'), draft('Soak the pan', 4)))
    expect(stillOpen(me.home, card, me.today)).toMatchObject({ id: card.id, text: 'Soak the pan' })
  })

  it.each([
    ['step is finished', (me) => me.tick('Dishes 1')],
    ['step is removed', (me) => me.remove(removeSteps([me.step('Dishes 1')], me.now))],
    ['task is removed', (me, task) => me.remove(removeTask(me.home, task, me.now))],
  ])('goes when its %s', (_, change) => {
    const { me, dishes } = furnished()
    const card = me.card()
    change(me, dishes)
    expect(stillOpen(me.home, card, me.today)).toBeUndefined()
  })
})

describe('coming back after a time away', () => {
  const greeted = (me, previousVisit) => isReturning(me.home, me.today, previousVisit)

  it('is greeted from the seventh day with the smallest step, until something is done', () => {
    const { me } = furnished()
    me.tick('Dishes 1')
    me.waitDays(6)
    expect(greeted(me, '2026-09-14')).toBe(false)
    me.waitDays(1)
    expect(greeted(me, '2026-09-14')).toBe(true)
    expect(me.card({ returning: true }).text).toBe('Oven 2')
    me.tick('Oven 2')
    expect(greeted(me, '2026-09-14')).toBe(false)
  })

  it('is not said to a newcomer', () => {
    expect([new Person(), furnished().me].map((me) => greeted(me, undefined))).toEqual([
      false,
      false,
    ])
  })

  it('is not said to someone who only looked in, or who used another device', () => {
    const { me } = furnished()
    me.waitDays(10)
    expect(greeted(me, '2026-09-20')).toBe(false)
    me.tick('Dishes 1')
    me.waitDays(3)
    expect(greeted(me, '2026-09-14')).toBe(false)
  })

  it('is not said after travel has set the date back', () => {
    const { me } = furnished()
    me.waitDays(10)
    expect(greeted(me, '2026-09-25')).toBe(false)
    me.tick('Dishes 1')
    me.waitDays(-1)
    expect(greeted(me, undefined)).toBe(false)
  })
})

describe('a daily task finished just before midnight', () => {
  it('waits for morning, while one left half done does not', () => {
    const me = new Person('2026-09-14T23:50')
    const dishes = me.addTask('Dishes', [2], { repeatDays: 1 })
    me.addTask('Counter', [1, 3], { repeatDays: 1 })
    me.finish(dishes)
    me.tick('Counter 1')
    const waitingAt = (time) =>
      finishedTonight(me.home, '2026-09-15', Date.parse(`2026-09-15T${time}`))
    expect(waitingAt('00:01')).toEqual([dishes.id])
    expect(waitingAt('06:00')).toEqual([])
  })
})
