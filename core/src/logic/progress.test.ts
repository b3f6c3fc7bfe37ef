import { describe, expect, it } from 'vitest'
import { draft, MINUTE, Person, texts, travelTo } from '../../../test/core/person'
import { openTasks, progressIn } from './progress'
import { removeSteps, removeTask } from './removal'
import { appendSteps } from './steps'

describe('task completion', () => {
  it('check 7: is done when every step is ticked, and open when one is unticked', () => {
    const me = new Person()
    const task = me.addTask('Dishes', [1, 2])
    me.tick('Dishes 2')
    expect(me.progress(task).status).toBe('open')
    me.tick('Dishes 1')
    expect(me.progress(task)).toMatchObject({ status: 'done', doneAt: me.at })
    me.untick('Dishes 2')
    const { status, doneAt, openSteps } = me.progress(task)
    expect([status, doneAt, texts(openSteps)]).toEqual(['open', undefined, ['Dishes 2']])
  })

  it('leaves a task with no steps open', () => {
    const me = new Person()
    expect(me.progress(me.addTask('Dishes', [])).status).toBe('open')
  })

  it('follows steps that are removed and added', () => {
    const me = new Person()
    const task = me.addTask('Dishes', [1, 2])
    me.tick('Dishes 1')
    me.remove(removeSteps([me.step('Dishes 2')], me.now))
    expect(me.progress(task).status).toBe('done')
    me.write(appendSteps(me.progress(task), [draft('Dry them')], me.now))
    expect(texts(me.progress(task).openSteps)).toEqual(['Dry them'])
  })

  it("lists a room's own tasks, oldest first, without removed ones", () => {
    const me = new Person()
    const room = me.addRoom()
    const [first, removed] = ['First', 'Removed', 'Last'].map((title) => me.addTask(title, [1]))
    me.addTask('Elsewhere', [1], { room: me.addRoom('Desk') })
    me.finish(first)
    me.remove(removeTask(me.home, removed, me.now))
    expect(progressIn(me.home, room.id, me.today)).toMatchObject([
      { task: { title: 'First' }, status: 'done' },
      { task: { title: 'Last' }, status: 'open' },
    ])
  })
})

describe('coming back', () => {
  function finished(repeatDays, localTime = undefined) {
    const me = new Person(localTime)
    const task = me.addTask('Dishes', [1, 2, 3], { repeatDays })
    me.finish(task)
    return { me, task }
  }

  it('Steps stay ticked: all steps are open again, and the old heart stays', () => {
    const { me, task } = finished(3)
    me.waitDays(2)
    expect(me.progress(task)).toMatchObject({ status: 'done', backOn: '2026-09-17' })
    me.waitDays(1)
    expect(texts(me.progress(task).openSteps)).toEqual(['Dishes 1', 'Dishes 2', 'Dishes 3'])
    expect(me.hearts()).toEqual(['2026-09-14'])
    me.tick('Dishes 2')
    expect(texts(me.progress(task).openSteps)).toEqual(['Dishes 1', 'Dishes 3'])
    expect(me.hearts()).toEqual(['2026-09-14', '2026-09-17'])
  })

  it('never happens to a task without days', () => {
    const { me, task } = finished(undefined)
    me.waitDays(400)
    expect(me.progress(task)).toMatchObject({ status: 'done', backOn: undefined })
  })

  it('counts local days, not hours', () => {
    travelTo('America/Chicago')
    const { me, task } = finished(1, '2026-09-14T23:50')
    expect(me.progress(task).status).toBe('done')
    me.wait(15 * MINUTE)
    expect(me.progress(task).status).toBe('open')
  })

  it('waits for every step, and counts from the last tick', () => {
    const me = new Person()
    const task = me.addTask('Sheets', [1, 2], { repeatDays: 7 })
    me.tick('Sheets 2')
    me.waitDays(10)
    expect(texts(me.progress(task).openSteps)).toEqual(['Sheets 1'])
    me.tick('Sheets 1')
    expect(me.progress(task)).toMatchObject({ status: 'done', backOn: '2026-10-01' })
  })

  it('happens once, however long the user was away', () => {
    const { me, task } = finished(1)
    me.waitDays(90)
    expect(openTasks(me.home, me.today)).toMatchObject([{ round: 1, steps: { length: 3 } }])
    me.finish(task)
    expect(openTasks(me.home, me.today)).toEqual([])
  })

  it('keeps the round when its only ticked step is removed', () => {
    const { me, task } = finished(1)
    me.waitDays(1)
    me.tick('Dishes 1')
    me.remove(removeSteps([me.step('Dishes 1')], me.now))
    me.waitDays(-1)
    expect(me.progress(task)).toMatchObject({ round: 1, openSteps: { length: 2 } })
  })

  it('keeps the other steps open when one is added', () => {
    const { me, task } = finished(1)
    me.waitDays(1)
    me.write(appendSteps(me.progress(task), [draft('Dry them')], me.now))
    expect(me.progress(task).openSteps).toHaveLength(4)
  })
})
