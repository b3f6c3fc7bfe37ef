/** One device and its storage. */
import { openReplica } from '@sunpatch/core'
import { describe, expect, it } from 'vitest'
import { household, USER } from './support/household'
import { homeWithHistory, room, roomNames, rooms, ticked } from './support/records'
import { MINUTE, SECOND } from './support/virtualTime'

describe('device storage', () => {
  it('storage limit: 3 MB of history all loads after a restart', async () => {
    const { open, restart } = household()
    const records = homeWithHistory(2_000, 11_000)
    const { device, save } = await open()
    expect(await save(records)).toBe(true)
    expect(device.storage.size).toBeGreaterThan(3_000_000)
    expect(Math.max(...device.storage.written.map(({ length }) => length))).toBeLessThan(20_000)

    const home = (await open(restart(device))).replica.home()
    expect(records.map(({ kind, data }) => ({ kind, data: home.get(kind, data.id) }))).toEqual(
      records,
    )
  })

  it('write before load: nothing is saved while storage takes 2 s to read', async () => {
    const { open, restart, time } = household()
    const { device, replica, save } = await open()
    await save(rooms(2))
    const writes = device.storage.written.length
    device.storage.gate = (call) => (call === 'multiGet' ? time.sleep(2 * SECOND) : undefined)

    let loaded = false
    void openReplica(device, USER).then(() => (loaded = true))
    await time.pass(100)
    // Auth answers, and the app opens the same account again and writes to it.
    void open(device)
    replica.write([room(2)])
    await time.pass(1_800)
    expect(loaded).toBe(false)
    expect(device.storage.written).toHaveLength(writes)

    await time.pass(MINUTE)
    const later = await open(restart(device))
    expect(roomNames(later.replica.home())).toEqual(['Room 0', 'Room 1', 'Room 2'])
  })

  it('gives no empty home when storage cannot be read', async () => {
    const { open, restart } = household()
    const app = await open()
    await app.save([room(0)])
    const device = restart(app.device)
    device.storage.gate = () => Promise.reject(new Error('Locked'))
    await expect(openReplica(device, USER)).rejects.toThrow('Locked')

    device.storage.gate = () => {}
    expect(roomNames((await openReplica(device, USER)).home())).toEqual(['Room 0'])
  })

  it('says when it is full, syncs all the same, and saves by itself once there is room', async () => {
    const { open, restart, server, time } = household()
    const { device, replica, save, sync } = await open()
    device.storage.capacity = 0
    expect(await save([room(0)])).toBe(false)
    expect(replica.status().saveBlocked).toBe(true)
    await sync()
    expect(server.rowsOf(USER)).toMatchObject([room(0)])

    device.storage.capacity = Infinity
    await time.pass(5 * MINUTE)
    expect(replica.status().saveBlocked).toBe(false)
    expect(roomNames((await open(restart(device))).replica.home())).toEqual(['Room 0'])
  })

  it.each<[string, (text: string) => string]>([
    ['cut short', (text) => text.slice(0, -9)],
    ['empty', () => ''],
    ['of another shape', () => '[1, 2]'],
    ['short of a field', (text) => text.replace('"Room 0",', '')],
    ['from a newer release', (text) => text.replace('"format":1', '"format":2')],
  ])('sets aside a value that is %s, and fetches its records again', async (_, damage) => {
    const { synced, open, restart } = household()
    const device = restart((await synced(rooms(2))).device)
    const disk = device.storage.values
    const [key = '', text = ''] = [...disk].find(([, value]) => value.includes('Room 0')) ?? []
    disk.set(key, damage(text))

    const { replica, save, sync } = await open(device)
    expect(replica.status()).toMatchObject({ setAside: 1, pulledOnce: false })
    await save([room(2)])
    await sync()

    const later = await open(restart(device))
    expect(roomNames(later.replica.home())).toEqual(['Room 0', 'Room 1', 'Room 2'])
    expect(later.replica.status()).toMatchObject({ setAside: 1, pulledOnce: true })
    expect(disk.get(key)).toBe(damage(text))
  })

  it('loses nothing when two tabs take turns', async () => {
    const { open, newDevice, restart } = household()
    const first = await open()
    const second = await open(newDevice({ disk: first.device.storage.values }))
    for (const number of [0, 1, 2, 3]) await (number % 2 ? second : first).save([room(number)])

    const later = await open(restart(first.device))
    expect(roomNames(later.replica.home())).toEqual(['Room 0', 'Room 1', 'Room 2', 'Room 3'])
  })

  it('fetches everything again when it is cleared under a running app', async () => {
    const { synced, open, restart, time } = household()
    const app = await synced(rooms(2))
    app.device.storage.values.clear()
    await time.pass(SECOND)
    await app.sync()

    const later = await open(restart(app.device))
    await later.sync()
    expect(roomNames(later.replica.home())).toEqual(['Room 0', 'Room 1'])
  })

  it('keeps notes on the device alone', async () => {
    const { open, restart, pushes } = household()
    const { device, replica, sync } = await open()
    replica.setNote('passed', { keys: ['a'] })
    await sync()

    expect((await open(restart(device))).replica.note('passed')).toEqual({ keys: ['a'] })
    expect(pushes()).toEqual([])
  })

  it('gives a new home for a change, and the same one for its confirmation', async () => {
    const { replica, sync } = await household().synced(homeWithHistory(10, 0))
    const before = replica.home()
    replica.write(ticked(0, 0))
    const after = replica.home()
    await sync()

    expect(after).not.toBe(before)
    expect(replica.home()).toBe(after)
    expect(replica.status()).toBe(replica.status())
  })
})
