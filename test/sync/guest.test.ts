/** What is made before sign-up, on its way into an account. */
import { FIRST_SESSION_ID, GUEST, rowKey, type CallServer, type Change } from '@sunpatch/core'
import { describe, expect, it } from 'vitest'
import { household, USER } from './support/household'
import { callError } from './support/memoryServer'
import { answer, room, roomNames, rooms, session } from './support/records'

function onboarding(energy: 'low' | 'high', time: string, stepsDone: number): Change[] {
  const quiet = { quietStart: '22:00', quietEnd: '08:00' }
  return [
    answer('energy', energy),
    { kind: 'reminder', data: { id: 'reminder', enabled: true, times: [time], ...quiet } },
    { kind: 'profile', data: { id: 'profile', energyDefault: energy, timezone: 'Europe/Berlin' } },
    { kind: 'session', data: { ...session(FIRST_SESSION_ID, stepsDone).data, kind: 'first' } },
  ]
}

const GUESTS = [...onboarding('low', '09:00', 0), answer('voice', 'soft'), room(0)]
const ACCOUNTS = onboarding('high', '18:00', 1)

const byKey = (changes: readonly Change[]) =>
  Object.fromEntries(changes.map((change) => [rowKey(change), change.data]))

async function withGuest(changes: readonly Change[] = GUESTS) {
  const world = household()
  const guest = await world.open(undefined, GUEST)
  await guest.save(changes)
  return { ...world, device: guest.device }
}

describe('a guest’s records', () => {
  it('move to the account without the network, and leave nothing for the next guest', async () => {
    const { device, open, server } = await withGuest()
    const { replica } = await open(device)

    expect(replica.status().waiting).toBe(GUESTS.length)
    expect(server.calls).toEqual([])
    expect([...device.storage.values.keys()].filter((key) => key.includes(GUEST))).toEqual([])
    expect(roomNames((await open(device, GUEST)).replica.home())).toEqual([])
  })

  it('upload exactly once, however often the claim and the push are retried', async () => {
    const { open, restart, server, ...world } = await withGuest()
    const losingReplies: CallServer = async (name, request) => {
      await server.as(USER)(name, request)
      throw callError('internal')
    }
    let { device } = world
    for (const call of [losingReplies, losingReplies, undefined, undefined]) {
      await open(device)
      await (await open(device)).sync(call)
      device = restart(device)
    }

    expect(byKey(server.rowsOf(USER))).toEqual(byKey(GUESTS))
    expect(server.rowsOf(USER).map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5, 6])
  })

  it.each([USER, GUEST])('add only what an account begun as %s lacks', async (maker) => {
    const { device, open, server } = await withGuest()
    const earlier = await open(undefined, maker)
    await earlier.save(ACCOUNTS)
    await (await open(earlier.device)).sync()

    const { replica, sync } = await open(device)
    await sync()

    expect(byKey(server.rowsOf(USER))).toEqual(byKey([...GUESTS, ...ACCOUNTS]))
    for (const { kind, data } of ACCOUNTS) expect(replica.home().get(kind, data.id)).toEqual(data)
  })

  it('go whole to one account, at whichever storage call the claim is killed', async () => {
    const heirs = new Set<string>()
    for (let calls = 0, finished = false; !finished; calls++) {
      const { device, open, restart, time } = await withGuest(rooms(120))
      let left = calls
      device.storage.gate = () => (left-- > 0 ? undefined : new Promise(() => {}))
      void open(device).then(() => (finished = true))
      await time.pass(0)

      const next = restart(device)
      const counts = new Map<number, string>()
      for (const owner of ['sasha', USER]) {
        counts.set((await open(next, owner)).replica.status().waiting, owner)
      }
      expect([...counts.keys()].sort()).toEqual([0, 120])
      heirs.add(counts.get(120) ?? '')
    }
    expect([...heirs]).toEqual(['sasha', USER])
  })

  it.each([0, 60])('wait for the next launch when storage has %i characters free', async (free) => {
    const { device, open, restart } = await withGuest()
    device.storage.capacity = device.storage.size + free
    await open(device)

    const { replica } = await open(restart(device))
    expect(replica.status().waiting).toBe(GUESTS.length)
  })
})
