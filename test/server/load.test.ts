import { expect, test } from 'vitest'
import { makeUser } from '../support/accounts'
import { roomRow } from '../support/rows'
import { serverWith } from './support/inProcess'

const call = serverWith()
const times = (length, make) => Array.from({ length }, () => make())
const idsOf = (rows) => rows.map((row) => row.data.id).sort()

/** Pushes and pulls in turn, as the app does, and remembers all that it sent and received. */
async function useDevice(user, rounds) {
  const device = { sent: [], received: [], cursor: 0, pull }
  async function pull() {
    const page = await call(user, 'syncPull', { cursor: device.cursor })
    device.received.push(...page.rows)
    device.cursor = page.cursor
  }
  for (let round = 0; round < rounds; round++) {
    const rows = times(8, roomRow)
    await call(user, 'syncPush', { rows })
    device.sent.push(...rows)
    await pull()
  }
  return device
}

test('50 users sync at once, and each gets back exactly their own records', async () => {
  const users = await Promise.all(times(50, makeUser))
  const devices = await Promise.all(users.map((user) => useDevice(user, 3)))
  for (const { sent, received } of devices) {
    expect(received).toHaveLength(24)
    expect(received).toMatchObject(sent)
  }
}, 180_000)

test('three devices of one user sync at once, and each gets every record once', async () => {
  const user = await makeUser()
  const devices = await Promise.all(times(3, () => useDevice(user, 2)))
  const everything = devices.flatMap(({ sent }) => sent)
  for (const device of devices) {
    await device.pull()
    expect(idsOf(device.received)).toEqual(idsOf(everything))
  }
}, 180_000)
