/** Two devices on one account. */
import * as core from '@sunpatch/core'
import type { Home, Moment } from '@sunpatch/core'
import { describe, expect, it } from 'vitest'
import { household, USER } from './support/household'
import { idOf, room, roomNames, rooms, step, task } from './support/records'
import { HOUR, MINUTE, YEAR } from './support/virtualTime'

const TODAY = '2026-09-15'
const WEEKLY = { kind: 'task', data: { ...task(0).data, repeatDays: 7 } } as const
const KITCHEN = [room(0), WEEKLY, step(0), step(1), step(2)]

let ids = 1_000
const on = (date: string): Moment => ({ at: +core.noonOf(date), date, newId: () => idOf(ids++) })

function tick(home: Home, number: number, date = TODAY) {
  const now = on(date)
  const session = core.sessionFor(home, now.newId(), 'reset', now)
  return core.tickOffer(home, core.offerStep(home, step(number).data), session, now)?.changes ?? []
}

function stepsIn(home: Home, date = TODAY) {
  const progress = core.findProgress(home, WEEKLY.data.id, date)
  return progress?.steps.map((each) => [
    each.id,
    progress.openSteps.includes(each) ? 'open' : 'done',
  ])
}

describe('two devices', () => {
  it('stale device: a week-old phone undoes neither a tick nor a removal', async () => {
    const { synced, open, restart, time } = household()
    const a = await synced(KITCHEN)
    const asleep = await synced()
    a.replica.write(tick(a.replica.home(), 0))
    a.replica.write(core.removeSteps([step(1).data], on(TODAY)).changes)
    await a.sync()

    await time.pass(7 * 24 * HOUR)
    const b = await open(restart(asleep.device))
    b.replica.write(KITCHEN)
    await b.sync()
    await a.sync()

    for (const { replica } of [a, b]) {
      expect(stepsIn(replica.home())).toEqual([
        [idOf(0), 'done'],
        [idOf(2), 'open'],
      ])
    }
  })

  it('empty overwrites full: a fresh install gets the three rooms and sends nothing', async () => {
    const { synced, open, server, pushes } = household()
    await synced(rooms(3))
    const fresh = await open()
    expect(fresh.replica.status().pulledOnce).toBe(false)
    await fresh.sync()

    expect(fresh.replica.status().pulledOnce).toBe(true)
    expect(roomNames(fresh.replica.home())).toEqual(['Room 0', 'Room 1', 'Room 2'])
    expect(server.rowsOf(USER)).toMatchObject(rooms(3))
    expect(pushes()).toHaveLength(1)
  })

  it.each([HOUR, 10 * YEAR])('slow clock: a rename stays when %i ms behind', async (behind) => {
    const { synced, newDevice } = household()
    const a = await synced([room(0)])
    const slow = await synced([room(0, 'Den')], newDevice({ clockError: -behind }))
    await a.sync()

    expect(roomNames(slow.replica.home())).toEqual(['Den'])
    expect(roomNames(a.replica.home())).toEqual(['Den'])
  })

  it('a clock years ahead does not beat a later edit, even offline after a restart', async () => {
    const { synced, open, restart, newDevice, time } = household()
    const a = await synced([room(0)])
    const { device } = await synced([], newDevice({ clockError: 3 * YEAR }))
    const fast = await open(restart(device))
    fast.replica.write([room(0, 'Earlier')])
    await time.pass(MINUTE)
    a.replica.write([room(0, 'Later')])
    for (const app of [a, fast]) await app.sync()

    expect(roomNames(fast.replica.home())).toEqual(['Later'])
  })

  it('duplicates: a task that comes back on two offline phones stays one task', async () => {
    const { synced, server, time } = household()
    const a = await synced(KITCHEN)
    for (const number of [0, 1, 2]) a.replica.write(tick(a.replica.home(), number))
    await a.sync()
    const b = await synced()

    await time.pass(7 * 24 * HOUR)
    const nextWeek = core.shiftDay(TODAY, 7)
    a.replica.write(tick(a.replica.home(), 0, nextWeek))
    b.replica.write(tick(b.replica.home(), 1, nextWeek))
    for (const app of [a, b, a]) await app.sync()

    expect(server.rowsOf(USER).filter(({ kind }) => kind === 'task')).toHaveLength(1)
    for (const { replica } of [a, b]) {
      expect(replica.home().all('task')).toHaveLength(1)
      expect(stepsIn(replica.home(), nextWeek)).toEqual([
        [idOf(0), 'done'],
        [idOf(1), 'done'],
        [idOf(2), 'open'],
      ])
    }
  })

  it('a removed room shows again with the task that the other device put in it', async () => {
    const { synced } = household()
    const a = await synced(KITCHEN)
    const b = await synced()
    a.replica.write(core.removeRoom(a.replica.home(), room(0).data, on(TODAY)).changes)
    b.replica.write([task(6, 'Water the fern')])
    for (const app of [a, b, a]) await app.sync()

    for (const home of [a.replica.home(), b.replica.home()]) {
      expect(core.listRooms(home)).toHaveLength(1)
      expect(core.progressIn(home, idOf(0), TODAY)).toMatchObject([
        { task: { title: 'Water the fern' } },
      ])
    }
  })
})
