/** Holds each call to the Firestore reads and writes that docs/server.md counts on. */
import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import type { Account } from '../support/accounts'
import { makePremiumUser, pushAll } from '../support/accounts'
import { roomRow } from '../support/rows'
import { serverAnswering } from './support/inProcess'
import { draft, requestFor } from './support/requests'

const STORED = 20

const call = serverAnswering({ steps: [draft('Stack the plates')] })
const rows = (length: number) => Array.from({ length }, () => roomRow())

let user: Account
beforeEach(async () => {
  user = await makePremiumUser()
  await pushAll(user, rows(STORED))
})
afterEach(() => vi.restoreAllMocks())

/** Counts as Firestore bills: a read for each document, and one for a query that finds none. */
async function costOf(work: () => Promise<unknown>) {
  const lookups = [
    vi.spyOn(Firestore.prototype, 'getAll'),
    vi.spyOn(Transaction.prototype, 'get'),
    vi.spyOn(Transaction.prototype, 'getAll'),
  ]
  const query = vi.spyOn(Query.prototype, 'get')
  const writes = (['create', 'set', 'update', 'delete'] as const).map((method) =>
    vi.spyOn(WriteBatch.prototype, method),
  )
  await work()
  const lookedUp = lookups.flatMap(({ mock }): unknown[] => mock.calls.flat()).length
  const queried = query.mock.settledResults.map(({ value }) => Math.max(1, value.size))
  return {
    reads: queried.reduce((sum, found) => sum + found, lookedUp),
    writes: writes.flatMap(({ mock }) => mock.calls).length,
  }
}

test.each([
  ['a pull with nothing new', 1, 0, () => call(user, 'syncPull', { cursor: STORED })],
  ['a pull of three records', 4, 0, () => call(user, 'syncPull', { cursor: STORED - 3 })],
  ['a push of three records', 4, 4, () => call(user, 'syncPush', { rows: rows(3) })],
  ['an entitlement check', 2, 0, () => call(user, 'getEntitlement')],
  ['an AI answer', 3, 1, () => call(user, 'aiPlan', requestFor('aiPlan'))],
])('%s reads %i and writes %i', async (_, reads, writes, work) => {
  expect(await costOf(work)).toEqual({ reads, writes })
})
