/** Several owners on one device. */
import { eraseReplica, openReplica, startSync, type CallServer } from '@sunpatch/core'
import { describe, expect, it } from 'vitest'
import { household, USER } from './support/household'
import { idOf, room, roomNames, rooms, task } from './support/records'
import { MINUTE, SECOND } from './support/virtualTime'

describe('accounts on one device', () => {
  it('account leak: a reply that arrives after sign-out goes to the user who asked', async () => {
    const { synced, open, server, time } = household()
    await synced([room(0)])
    const first = await open()
    const slowCall: CallServer = (name, request) =>
      server
        .as(USER)(name, request)
        .finally(() => time.sleep(5 * SECOND))
    const loop = startSync(first.device, first.replica, slowCall, () => {})
    await time.pass(SECOND)
    first.replica.write([room(1)])
    first.replica.setNote('premium', true)
    loop.stop()

    const second = await open(first.device, 'sasha')
    await time.pass(MINUTE)
    expect(second.replica.status().waiting).toBe(0)
    await second.sync()

    expect(roomNames(second.replica.home())).toEqual([])
    expect(second.replica.note('premium')).toBeUndefined()
    expect(server.rowsOf('sasha')).toEqual([])
    expect(roomNames(first.replica.home())).toEqual(['Room 0', 'Room 1'])
  })

  it('account leak: a push that goes out with the next user’s token keeps waiting', async () => {
    const { open, server } = household()
    const app = await open()
    await app.save([room(0)])

    expect(await app.sync(server.as('sasha'))).toBe('needsSignIn')
    expect(server.rowsOf('sasha')).toEqual([])
    expect(app.replica.status().waiting).toBe(1)
  })

  it('sign-out wipes work: a task added offline syncs at the next sign-in', async () => {
    const { open, restart, server } = household()
    const before = await open()
    before.replica.write([task(0)])
    const other = await open(before.device, 'sasha')
    await other.sync()

    const later = await open(restart(before.device))
    expect(later.replica.home().all('task')).toEqual([task(0).data])
    await later.sync()
    expect(server.rowsOf(USER)).toMatchObject([task(0)])
  })

  it('keeps work that full storage refused across a sign-out', async () => {
    const { open, restart } = household()
    const { device, save } = await open()
    device.storage.capacity = 0
    expect(await save([room(0)])).toBe(false)
    await open(device, 'sasha')

    device.storage.capacity = Infinity
    expect(await (await openReplica(device, USER)).saved()).toBe(true)
    expect(roomNames((await open(restart(device))).replica.home())).toEqual(['Room 0'])
  })

  it('erases one owner alone, and lets no late write bring anything back', async () => {
    const { open } = household()
    const kept = await open(undefined, `${USER}/2`)
    await kept.save([room(0)])
    const disk = new Map(kept.device.storage.values)
    const gone = await open(kept.device)
    await gone.save(rooms(120))

    gone.replica.write([room(500)])
    await eraseReplica(gone.device, gone.replica)
    gone.replica.setNote('run', 1)
    await gone.save([room(501)])

    expect(gone.replica.home().get('room', idOf(0))).toBeUndefined()
    expect(gone.device.storage.values).toEqual(disk)
  })
})
