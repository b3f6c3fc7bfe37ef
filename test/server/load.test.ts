import { expect, test } from 'vitest'
import type { Account } from '../support/accounts'
import { makeUser } from '../support/accounts'
import { roomRow } from '../support/rows'
import { serverWith } from './support/inProcess'

const call = serverWith()
const times = <T>(length: number, make: () => T) => Array.from({ length }, () => make())

/** Pushes and pulls in turn, as the app does, and remembers all that it sent and received. */
async function runDevice(user: Account, rounds: number) {
  const sent: unknown[] = []
  const received: unknown[] = []
  let cursor = 0
  async function pull() {
    const page = await call(user, 'syncPull', { cursor })
    received.push(...page.rows)
    cursor = page.cursor
  }
  for (let round = 0; round < rounds; round++) {
    const rows = times(8, roomRow)
    await call(user, 'syncPush', { rows })
    sent.push(...rows)
    await pull()
  }
  return { sent, received, pull }
}

test('50 users sync at once, and each gets back exactly their own records', async () => {
  const users = await Promise.all(times(50, makeUser))
  const devices = await Promise.all(users.map((user) => runDevice(user, 3)))
  for (const { sent, received } of devices) {
    expect(received).toHaveLength(24)
    expect(received).toEqual(sent)
  }
}, 180_000)

test('three devices of one user sync at once, and each gets every record once', async () => {
  const user = await makeUser()
  const devices = await Promise.all(times(3, () => runDevice(user, 2)))
  const everything = devices.flatMap(({ sent }) => sent)
  for (const { pull, received } of devices) {
    await pull()
    expect(received).toHaveLength(48)
    expect(received).toEqual(expect.arrayContaining(everything))
  }
}, 180_000)
