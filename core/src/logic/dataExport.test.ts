import { describe, expect, it } from 'vitest'
import { Person } from '../../../test/core/person'
import { RECORD_SCHEMAS } from '../domain/records'
import { exportHome } from './dataExport'
import { removeRoom } from './removal'
import { editTask } from './tasks'

const OWNER = { id: 'me', email: 'me@example.com', timezone: 'UTC', entitlement: null }
const exported = (me) => JSON.parse(exportHome(me.home, OWNER, me.now))

describe('the export', () => {
  it('derives status, done and doneAt as the screens do, with readable times', () => {
    const me = new Person()
    me.finish(me.addTask('Daily', [1], { repeatDays: 1 }))
    me.write(editTask(me.addTask('Away', [1]), { archived: true }))
    me.finish(me.addTask('Once', [1]))
    const doneAt = new Date(me.at).toISOString()
    me.waitDays(1)
    const { tasks, steps, ticks } = exported(me)
    expect(tasks.map((task) => [task.status, task.doneAt])).toEqual([
      ['open', undefined],
      ['archived', undefined],
      ['done', doneAt],
    ])
    expect(steps.map((step) => [step.done, step.doneAt])).toEqual([
      [false, undefined],
      [false, undefined],
      [true, doneAt],
    ])
    expect(ticks).toMatchObject([{ text: 'Daily 1' }, { text: 'Once 1', at: doneAt, minutes: 1 }])
  })

  it('holds every kind of record, removed rooms included', () => {
    const me = new Person()
    me.answer('energy', 'low')
    me.answer('nudge', 'evening')
    const room = me.addRoom()
    me.addTask('Dishes', [1])
    me.savePlan([me.card()])
    me.tick('Dishes 1')
    const scan = { id: me.now.newId(), createdAt: me.at, startHere: 'The sink', steps: ['Rinse'] }
    me.write([{ kind: 'scan', data: scan }])
    me.remove(removeRoom(me.home, room, me.now))

    const { user, answers, reminders, ...lists } = exported(me)
    expect(user).toMatchObject({ email: OWNER.email, energyDefault: 'low' })
    expect(answers).toContainEqual({ questionKey: 'nudge', value: 'evening' })
    expect(reminders).toMatchObject({ enabled: true, times: ['18:00'] })
    const { profile, answer, reminder, ...others } = RECORD_SCHEMAS
    for (const kind of Object.keys(others)) {
      expect(lists[kind + 's'], kind).toMatchObject([{ id: me.home.all(kind)[0].id }])
    }
  })

  it("keeps a user's own words as they are", () => {
    const me = new Person()
    const title = '"},{ <b>Overdue</b>, lazy me! 🧹'
    me.addTask(title, [])
    expect(exported(me).tasks[0].title).toBe(title)
  })
})
