import { describe, expect, it } from 'vitest'
import { Person } from '../../../test/core/person'
import { preferencesOf } from './preferences'
import { listRooms, renameRoom, suggestRooms } from './rooms'

const chips = (me) => suggestRooms(listRooms(me.home), preferencesOf(me.home))

describe('rooms', () => {
  it('suggests the six rooms, without those that the user has', () => {
    const me = new Person()
    expect(chips(me)).toEqual(['Kitchen', 'Bedroom', 'Bathroom', 'Living room', 'Entry', 'Desk'])
    me.addRoom('KITCHEN')
    me.addRoom('Living Room')
    expect(chips(me)).toEqual(['Bedroom', 'Bathroom', 'Entry', 'Desk'])
  })

  it('gives each chip its own kind', () => {
    const me = new Person()
    const kinds = chips(me).map((name) => me.addRoom(name).kind)
    expect(kinds).toEqual(['kitchen', 'bedroom', 'bathroom', 'living', 'entry', 'desk'])
  })

  it.each([
    ['Upstairs loo', 'bathroom'],
    ['Mia’s room', 'bedroom'],
    ['Bedroom desk', 'desk'],
    ['Garden', 'other'],
    ['厨房', 'other'],
  ])('takes "%s" for a room of kind %s', (name, kind) => {
    expect(new Person().addRoom(name).kind).toBe(kind)
  })

  it('keeps a renamed room in its place, and its kind unless the name says another', () => {
    const me = new Person()
    const [kitchen, spare] = ['Kitchen', 'Spare', 'Attic'].map((name) => me.addRoom(name))
    me.write([...renameRoom(spare, 'Office'), ...renameRoom(kitchen, 'The galley')])
    expect(listRooms(me.home)).toMatchObject([
      { name: 'The galley', kind: 'kitchen' },
      { name: 'Office', kind: 'desk' },
      { name: 'Attic', kind: 'other' },
    ])
  })
})
