/** What a push and a pull carry, and what becomes of it. */
import type { CallServer, Row } from '@sunpatch/core'
import { describe, expect, it } from 'vitest'
import { household, USER } from './support/household'
import { callError } from './support/memoryServer'
import { homeWithHistory, room, roomNames, rooms, step, ticked } from './support/records'

const THREE_YEARS_OF_TICKS = 3 * 365 * 5

describe('a push', () => {
  it.each([200, 2_000, 20_000])('of one tick is its three records at %i steps', async (steps) => {
    const { synced, server, pushes } = household()
    const { device, save, sync } = await synced(homeWithHistory(steps, THREE_YEARS_OF_TICKS))
    server.calls.length = device.storage.written.length = 0
    const tick = ticked(THREE_YEARS_OF_TICKS, 7)
    await save(tick)
    expect(device.storage.written.length).toBeLessThanOrEqual(tick.length)
    await sync()

    expect(pushes()).toMatchObject([tick])
    expect(Buffer.byteLength(server.calls.map(({ body }) => body).join(''))).toBeLessThan(2_000)
  })

  it('holds no undefined field, which would arrive as null', async () => {
    const { synced, pushes } = household()
    await synced([step(0, { lastTick: undefined, deletedAt: undefined })])
    expect(pushes()[0]?.[0]?.data).toStrictEqual(step(0).data)
  })

  it.each(['before', 'after'])('survives a server that dies %s its commit', async (when) => {
    const { open, restart, server } = household()
    let calls = 0
    const dying: CallServer = async (name, request) => {
      if (++calls === 1) return server.as(USER)(name, request)
      if (when === 'after') await server.as(USER)(name, request)
      throw callError('internal')
    }
    const app = await open()
    await app.save(rooms(450))
    expect(await app.sync(dying)).toBe('unreachable')

    const later = await open(restart(app.device))
    expect(later.replica.status().waiting).toBe(250)
    expect(await later.sync()).toBe('idle')
    expect(later.replica.status().waiting).toBe(0)
    expect(server.rowsOf(USER)).toMatchObject(
      rooms(450).map((each, at) => ({ ...each, seq: at + 1 })),
    )
  })

  it('confirms only the version that it carried', async () => {
    const { open, server } = household()
    const app = await open()
    await app.save([room(0)])
    await app.sync((name, request) => {
      app.replica.write([room(0, 'Den')])
      return server.as(USER)(name, request)
    })
    expect(app.replica.status().waiting).toBe(1)

    await app.sync()
    expect(server.rowsOf(USER)).toMatchObject([room(0, 'Den')])
  })

  it('leaves an invalid record on the device, listed, until it is mended', async () => {
    const { synced, open, restart, server } = household()
    const halfEmoji = room(1, 'Den \ud83e')
    const { device } = await synced([room(0), halfEmoji, room(2)])
    expect(server.rowsOf(USER)).toMatchObject([room(0), room(2)])

    const { replica, save, sync } = await open(restart(device))
    expect(replica.status()).toMatchObject({ waiting: 0, refused: [halfEmoji] })
    await save([room(1, 'Den 🧹')])
    await sync()
    expect(replica.status().refused).toEqual([])
    expect(server.rowsOf(USER)).toHaveLength(3)
  })

  it('offers a refused record again at the next launch', async () => {
    const { open, restart, server } = household()
    const app = await open()
    await app.save([room(0)])
    await app.sync((name, request) =>
      server.as(USER)(name, name === 'syncPush' ? { ...request, rows: [{}] } : request),
    )
    expect(app.replica.status().refused).toEqual([room(0)])

    await (await open(restart(app.device))).sync()
    expect(server.rowsOf(USER)).toMatchObject([room(0)])
  })

  it('is answered row by row', async () => {
    const { server } = household()
    const row: Row = { ...room(0), stamp: 5, tie: 'b' }
    const profile = { id: 'profile', timezone: 'UTC', isPremium: true }
    const answers: [unknown, string][] = [
      [row, 'saved'],
      [row, 'stale'],
      [{ ...row, stamp: 4, tie: 'z' }, 'stale'],
      [{ ...row, tie: 'c' }, 'saved'],
      [{ ...row, data: { ...row.data, id: 'a/b/c' } }, 'refused'],
      [{ ...row, stamp: Number.MAX_SAFE_INTEGER }, 'refused'],
      [{ ...row, stamp: 6, seq: 1 }, 'refused'],
      [{ ...row, kind: 'profile', data: profile }, 'refused'],
      [null, 'refused'],
    ]
    const rows = answers.map(([each]) => each)
    const { results } = await server.as(USER)('syncPush', { userId: USER, rows })

    expect(results.map(({ outcome }) => outcome)).toEqual(answers.map(([, outcome]) => outcome))
    expect(server.rowsOf(USER)).toEqual([{ ...row, tie: 'c', seq: 2 }])
  })
})

describe('a pull', () => {
  it('goes on after the last page that was saved', async () => {
    const { synced, open, restart, server } = household()
    await synced(rooms(1_200))
    const app = await open()
    let pages = 0
    await app.sync((name, request) =>
      pages++ < 1 ? server.as(USER)(name, request) : Promise.reject(callError('internal')),
    )
    expect(app.replica.status().pulledOnce).toBe(false)

    server.calls.length = 0
    const later = await open(restart(app.device))
    await later.sync()
    expect(server.calls.map(({ body }) => JSON.parse(body).cursor)).toEqual([500, 1_000])
    expect(later.replica.home().all('room')).toHaveLength(1_200)
  })

  it('writes each shelf about once on a new device', async () => {
    const { synced } = household()
    const kindsMixed = homeWithHistory(500, 1_500).sort((a, b) => (a.data.id < b.data.id ? -1 : 1))
    await synced(kindsMixed)
    const { storage } = (await synced()).device
    expect(storage.written.length).toBeLessThan(1.5 * storage.values.size)
  })

  it('skips a row that this release cannot read, and asks again at the next launch', async () => {
    const { synced, open, restart, server } = household()
    await synced(rooms(2))
    const app = await open()
    await app.sync(async (name, request) => {
      const reply = JSON.stringify(await server.as(USER)(name, request))
      return JSON.parse(reply.replace('"Room 0"', '"Room 0","floor":2'))
    })
    expect(roomNames(app.replica.home())).toEqual(['Room 1'])

    const updated = await open(restart(app.device))
    await updated.sync()
    expect(roomNames(updated.replica.home())).toEqual(['Room 0', 'Room 1'])
  })
})
