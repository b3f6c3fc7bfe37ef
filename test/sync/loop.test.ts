/** When sync runs, and what it tells the app. */
import { startSync, type CallServer, type SyncPhase } from '@sunpatch/core'
import { describe, expect, it } from 'vitest'
import { household, USER } from './support/household'
import { callError } from './support/memoryServer'
import { room, roomNames, rooms } from './support/records'
import { HOUR, MINUTE, SECOND } from './support/virtualTime'

async function running() {
  const world = household()
  const { device, replica } = await world.open()
  const network = { online: true, attempts: [] as number[] }
  const phases: SyncPhase[] = []
  const call: CallServer = (name, request) => {
    network.attempts.push(world.time.now)
    if (!network.online) return Promise.reject(callError('internal'))
    return world.server.as(USER)(name, request)
  }
  const loop = startSync(device, replica, call, (phase) => phases.push(phase))
  await world.time.pass(0)
  network.attempts.length = 0
  return { ...world, replica, loop, network, phases }
}

describe('the sync loop', () => {
  it.each<[SyncPhase, unknown]>([
    ['needsSignIn', callError('unauthenticated')],
    ['needsSignIn', callError('permission-denied')],
    ['accountGone', callError('failed-precondition')],
    ['unreachable', callError('internal')],
    ['unreachable', callError('deadline-exceeded')],
    ['unreachable', undefined],
  ])('reports %s for %s, and clears nothing', async (phase, error) => {
    const { open, restart } = household()
    const app = await open()
    await app.save([room(0)])
    expect(await app.sync(() => Promise.reject(error))).toBe(phase)

    const { replica } = await open(restart(app.device))
    expect(roomNames(replica.home())).toEqual(['Room 0'])
    expect(replica.status().waiting).toBe(1)
  })

  it('syncs once at the start, and then stays quiet', async () => {
    const { time, network, phases } = await running()
    await time.pass(HOUR)
    expect(phases).toEqual(['syncing', 'idle'])
    expect(network.attempts).toEqual([])
  })

  it('sends a burst of changes together, a second after the first', async () => {
    const { replica, time, pushes } = await running()
    for (const change of rooms(3)) {
      replica.write([change])
      await time.pass(300)
    }
    expect(pushes()).toEqual([])
    await time.pass(100)
    expect(pushes()).toMatchObject([rooms(3)])
  })

  it('backs off to five minutes while offline, and catches up unasked', async () => {
    const { replica, time, network, phases } = await running()
    network.online = false
    replica.write([room(0)])
    await time.pass(HOUR)
    const waits = network.attempts.slice(1).map((at, index) => at - (network.attempts[index] ?? 0))
    expect(waits[0]).toBeLessThanOrEqual(2 * SECOND)
    expect(waits.at(-1)).toBeGreaterThanOrEqual(2.5 * MINUTE)
    expect(Math.max(...waits)).toBeLessThanOrEqual(5 * MINUTE)

    network.online = true
    await time.pass(5 * MINUTE)
    expect(replica.status().waiting).toBe(0)
    expect(phases.slice(2)).toEqual(['syncing', 'unreachable', 'idle'])
  })

  it('skips the back-off when asked to sync now', async () => {
    const { replica, time, network, loop } = await running()
    network.online = false
    replica.write([room(0)])
    await time.pass(HOUR)
    network.online = true
    await loop.syncNow()
    expect(replica.status()).toMatchObject({ waiting: 0, syncedAt: time.now })
  })

  it('stops trying once the account is gone', async () => {
    const { replica, server, time, network, phases } = await running()
    server.deleteAccount(USER)
    replica.write([room(0)])
    await time.pass(HOUR)
    expect(phases.at(-1)).toBe('accountGone')
    expect(network.attempts).toHaveLength(1)
  })

  it('makes no call after it is stopped', async () => {
    const { replica, time, network, loop } = await running()
    replica.write([room(0)])
    loop.stop()
    await loop.syncNow()
    await time.pass(HOUR)
    expect(network.attempts).toEqual([])
  })
})
