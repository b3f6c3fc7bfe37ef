/**
 * Each fixture is one account's documents as a release stored them, named after its user id.
 * A fixture never changes: a new format gets a new file, and the old ones must still be served.
 */
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import type { StoredRow } from '@sunpatch/core'
import { RECORD_SCHEMAS } from '@sunpatch/core'
import type { Subscription } from '@sunpatch/functions/documents'
import { getFirestore } from 'firebase-admin/firestore'
import { afterEach, beforeEach, describe, expect, test } from 'vitest'
import { makeUser } from '../support/accounts'
import { documentsMentioning } from '../support/firestore'
import { serverWith } from './support/inProcess'
import { requestFor } from './support/requests'

const FOLDER = path.join(import.meta.dirname, 'fixtures')
const call = serverWith()

const fixtures = readdirSync(FOLDER).map((file) => {
  const documents: Record<string, object> = JSON.parse(
    readFileSync(path.join(FOLDER, file), 'utf8'),
  )
  const rows = Object.values(documents)
    .filter((fields): fields is StoredRow => 'seq' in fields)
    .sort((a, b) => a.seq - b.seq)
    .map(({ seq, ...row }) => row)
  return { userId: path.basename(file, '.json'), documents, rows }
})

test('the fixtures hold every kind of record', () => {
  const kinds = fixtures.flatMap(({ rows }) => rows.map(({ kind }) => kind))
  expect(new Set(kinds)).toEqual(new Set(Object.keys(RECORD_SCHEMAS)))
})

describe.each(fixtures)('$userId', ({ userId, documents, rows }) => {
  const user = { userId }
  const { entitlement, proof } = documents[`users/${userId}/billing/subscription`] as Subscription

  beforeEach(async () => {
    for (const [at, fields] of Object.entries(documents)) await getFirestore().doc(at).set(fields)
  })
  afterEach(() => call(user, 'deleteAccount'))

  test('is pulled whole', async () => {
    expect((await call(user, 'syncPull', { cursor: 0 })).rows).toEqual(rows)
  })

  test('knows its own writes, and takes newer ones after its old cursor', async () => {
    const { cursor } = await call(user, 'syncPull', { cursor: 0 })
    const { results } = await call(user, 'syncPush', { rows })
    expect(results).toEqual(rows.map(() => ({ outcome: 'stale' })))

    const edited = rows.map((row) => ({ ...row, stamp: row.stamp + 1 }))
    await call(user, 'syncPush', { rows: edited })
    expect((await call(user, 'syncPull', { cursor })).rows).toEqual(edited)
  })

  test('keeps its premium, and its claim on the purchase', async () => {
    expect(await call(user, 'getEntitlement')).toMatchObject({ entitlement })
    expect(await call(user, 'aiPlan', requestFor('aiPlan'))).toMatchObject({ ok: true })
    const borrowed = await call(await makeUser(), 'recordPurchase', { proof })
    expect(borrowed.outcome).toBe('otherAccount')
  })

  test('is deleted whole', async () => {
    await call(user, 'deleteAccount')
    expect(await documentsMentioning(userId)).toEqual([])
  })
})
