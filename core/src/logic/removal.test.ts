import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { SEEDED } from '../../../test/core/arbitraries'
import { Person } from '../../../test/core/person'
import { openTasks, progressIn } from './progress'
import { recentlyRemoved, removeRoom, removeSteps, removeTask } from './removal'
import { listRooms, renameRoom } from './rooms'
import { editTask } from './tasks'

const roomNames = (me) => listRooms(me.home).map(({ name }) => name)
const titles = (me) => openTasks(me.home, me.today).map(({ task }) => task.title)
const removedNames = (me) => recentlyRemoved(me.home, me.today).map(({ name }) => name)

function furnished() {
  const me = new Person()
  const [kitchen, desk] = [me.addRoom('Kitchen'), me.addRoom('Desk')]
  const dishes = me.addTask('Dishes', [1, 2], { repeatDays: 1 })
  const floor = me.addTask('Floor', [3])
  me.addTask('Papers', [4, 5, 6], { room: desk })
  return { me, kitchen, dishes, floor }
}

describe('deleting a room', () => {
  it('takes its tasks along, keeps their content, and leaves the heart', () => {
    const { me, kitchen, dishes } = furnished()
    me.tick('Dishes 1')
    me.remove(removeRoom(me.home, kitchen, me.now))
    expect([roomNames(me), titles(me)]).toEqual([['Desk'], ['Papers']])
    expect(me.home.get('task', dishes.id)).toMatchObject({ title: 'Dishes', deletedAt: me.at })
    expect(me.hearts()).toEqual([me.today])
  })

  it('is undone without bringing back a task that was deleted before it', () => {
    const { me, kitchen, floor } = furnished()
    me.remove(removeTask(me.home, floor, me.now))
    me.remove(removeRoom(me.home, kitchen, me.now))()
    expect(titles(me)).toEqual(['Dishes', 'Papers'])
  })

  it('gives way to a task that another device put there, also once that task is gone', () => {
    const { me, kitchen } = furnished()
    me.remove(removeRoom(me.home, kitchen, me.now))
    const oven = me.addTask('Oven', [5], { room: kitchen })
    expect([roomNames(me), titles(me)]).toEqual([
      ['Kitchen', 'Desk'],
      ['Papers', 'Oven'],
    ])
    expect(recentlyRemoved(me.home, me.today)).toMatchObject([{ kind: 'task', others: 1 }])
    me.remove(removeTask(me.home, oven, me.now))
    expect(roomNames(me)).toEqual(['Kitchen', 'Desk'])
  })
})

describe('Undo', () => {
  const records = ({ home }) => [home.all('room'), home.all('task'), home.all('step')]

  function possibleRemovals({ home, today, now }) {
    const rooms = listRooms(home)
    const tasks = rooms.flatMap((room) => progressIn(home, room.id, today))
    return [
      ...rooms.map((room) => removeRoom(home, room, now)),
      ...tasks.map(({ task }) => removeTask(home, task, now)),
      ...tasks.flatMap(({ steps }) => steps.map((step) => removeSteps([step], now))),
    ]
  }

  it('restores exactly what its deletion removed, among any others of the same instant', () => {
    const picks = fc.array(fc.nat(), { minLength: 1, maxLength: 8 })
    const property = fc.property(
      picks,
      fc.subarray(['Dishes 1', 'Dishes 2', 'Floor 1']),
      (choices, ticked) => {
        const { me } = furnished()
        ticked.forEach((text) => me.tick(text))
        const history = []
        for (const choice of choices) {
          const [before, removals] = [records(me), possibleRemovals(me)]
          if (removals.length === 0) break
          history.unshift({ before, undo: me.remove(removals[choice % removals.length]) })
          expect(records(me)).not.toEqual(before)
        }
        for (const { before, undo } of history) {
          undo()
          expect(records(me)).toStrictEqual(before)
        }
      },
    )
    fc.assert(property, SEEDED)
  })

  it('keeps a rename that arrived while the user was confirming', () => {
    const { me, kitchen, dishes } = furnished()
    me.write([...renameRoom(kitchen, 'Galley'), ...editTask(dishes, { title: 'Pots' })])
    me.remove(removeTask(me.home, dishes, me.now))()
    me.remove(removeRoom(me.home, kitchen, me.now))()
    expect([roomNames(me)[0], titles(me)[0]]).toEqual(['Galley', 'Pots'])
  })
})

describe('Recently removed', () => {
  it('lists each deletion once, newest first, for 30 days', () => {
    const { me, kitchen } = furnished()
    me.remove(removeRoom(me.home, kitchen, me.now))
    me.waitDays(30)
    me.remove(removeSteps([me.step('Papers 1')], me.now))
    expect(recentlyRemoved(me.home, me.today)).toMatchObject([
      { kind: 'step', name: 'Papers 1', others: 0 },
      { kind: 'room', name: 'Kitchen', others: 2 },
    ])
    me.waitDays(1)
    expect(removedNames(me)).toEqual(['Papers 1'])
  })

  it('hides a step for as long as its task is removed', () => {
    const { me, dishes } = furnished()
    me.remove(removeSteps([me.step('Dishes 1')], me.now))
    const undo = me.remove(removeTask(me.home, dishes, me.now))
    expect(removedNames(me)).toEqual(['Dishes'])
    undo()
    expect(removedNames(me)).toEqual(['Dishes 1'])
  })

  it('shows a restored task even if its room was deleted later', () => {
    const { me, kitchen, floor } = furnished()
    const restoreFloor = me.remove(removeTask(me.home, floor, me.now))
    me.remove(removeRoom(me.home, kitchen, me.now))
    restoreFloor()
    expect([roomNames(me), titles(me)]).toEqual([
      ['Kitchen', 'Desk'],
      ['Floor', 'Papers'],
    ])
  })
})
