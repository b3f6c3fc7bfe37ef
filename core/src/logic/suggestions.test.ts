import { describe, expect, it } from 'vitest'
import { Person } from '../../../test/core/person'
import { ROOM_NAMES } from '../data/rooms'
import { preferencesOf } from './preferences'
import { removeTask } from './removal'
import { goodEnoughFor, suggestTasks } from './suggestions'
import { draftFromLibrary } from './tasks'

const suggested = (me, room) => suggestTasks(me.home, room, preferencesOf(me.home))

describe.each([...Object.values(ROOM_NAMES), 'Attic'])('suggestions for %s', (name) => {
  it('are six that suit the room, and one tap gives a next step', () => {
    const me = new Person()
    const room = me.addRoom(name)
    const tasks = suggested(me, room)
    expect(tasks.map(({ rooms }) => rooms.includes(room.kind))).toEqual(Array(6).fill(true))
    expect(me.card()).toBeUndefined()
    me.addDraft(draftFromLibrary(tasks[0]))
    expect(me.card().text).toBe(tasks[0].steps[0].text)
  })

  it('exist for someone who avoids everything, and run out before they ask for any of it', () => {
    const me = new Person()
    me.answer('body', 'standing', 'bending', 'reaching', 'lifting')
    me.answer('senses', 'wetHands', 'smells', 'noise')
    const room = me.addRoom(name)
    expect(suggested(me, room).length).toBeGreaterThan(1)
    for (let [task] = suggested(me, room); task; [task] = suggested(me, room)) {
      expect(task.demands).toEqual([])
      me.addDraft(draftFromLibrary(task))
    }
  })
})

describe('a suggestion', () => {
  it('leaves while the room has it, tapped or typed', () => {
    const me = new Person()
    const room = me.addRoom()
    const [tapped, typed] = suggested(me, room)
    const task = me.addDraft({ ...draftFromLibrary(tapped), title: 'Renamed' })
    me.addTask(typed.title.toLowerCase(), [])
    expect(suggested(me, room)).not.toContain(tapped)
    expect(suggested(me, room)).not.toContain(typed)
    me.remove(removeTask(me.home, task, me.now))
    expect(suggested(me, room)).toContain(tapped)
  })

  it('brings its "good enough" line, which a typed task lacks', () => {
    const me = new Person()
    const [first] = suggested(me, me.addRoom())
    expect(goodEnoughFor(me.addDraft(draftFromLibrary(first)))).toBe(first.goodEnough)
    expect(goodEnoughFor(me.addTask('Aquarium', []))).toBeUndefined()
  })
})
