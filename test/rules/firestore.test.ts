import { readFileSync } from 'node:fs'
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { setLogLevel } from 'firebase/firestore'
import { afterAll, describe, expect, test } from 'vitest'

const OWNED = {
  'users/owner': { isPremium: false, premiumUntil: null, sequence: 1 },
  'users/owner/records/one': { kind: 'room', seq: 1 },
  'users/owner/billing/subscription': { proof: 'a proof' },
}
const CLAIM = 'purchases/one'
const STORED = { ...OWNED, [CLAIM]: { userId: 'owner' } }
const UNUSED = [
  'users/stranger',
  'users/owner/records/two',
  'users/stranger/billing/subscription',
  'purchases/two',
  'roles/owner',
]

// The SDK logs each refusal that these tests ask for.
setLogLevel('silent')

const project = await initializeTestEnvironment({
  projectId: 'demo-sunpatch-rules',
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
})
afterAll(() => project.cleanup())

await project.withSecurityRulesDisabled(async (server) => {
  const database = server.firestore()
  for (const [path, fields] of Object.entries(STORED)) await database.doc(path).set(fields)
})

const owner = project.authenticatedContext('owner').firestore()
const others = [
  ['a stranger', project.authenticatedContext('stranger').firestore()],
  ['someone signed out', project.unauthenticatedContext().firestore()],
] as const

describe('the owner', () => {
  test.each(Object.entries(OWNED))('reads %s', async (path, fields) => {
    expect((await owner.doc(path).get()).data()).toEqual(fields)
  })

  test('lists their own records', async () => {
    expect((await owner.collection('users/owner/records').get()).size).toBe(1)
  })
})

describe.each(others)('%s', (_, database) => {
  test.each(Object.keys(OWNED))('cannot read %s', (path) => assertFails(database.doc(path).get()))

  test("cannot list the owner's records", () =>
    assertFails(database.collection('users/owner/records').get()))
})

describe.each([['the owner', owner] as const, ...others])('%s', (_, database) => {
  test('cannot read across accounts', async () => {
    await assertFails(database.collection('users').get())
    await assertFails(database.collectionGroup('records').get())
    await assertFails(database.doc(CLAIM).get())
  })

  test.each(Object.entries(STORED))('cannot replace or delete %s', async (path, fields) => {
    await assertFails(database.doc(path).set(fields))
    await assertFails(database.doc(path).delete())
  })

  test.each(UNUSED)('cannot create %s', (path) =>
    assertFails(database.doc(path).set({ userId: 'owner', isPremium: true })),
  )

  test.each([{ isPremium: true }, { premiumUntil: 4e12 }, { aiCalls: {} }, { role: 'admin' }])(
    'cannot write %j to the user document',
    (fields) => assertFails(database.doc('users/owner').update(fields)),
  )
})
