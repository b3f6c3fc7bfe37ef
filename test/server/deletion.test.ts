import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { afterEach, expect, test, vi } from 'vitest'
import type { Account } from '../support/accounts'
import { call, makePremiumUser, makeUser, proofOf, pushAll, signIn } from '../support/accounts'
import { documentsMentioning, serverRecords } from '../support/firestore'
import { roomRow } from '../support/rows'
import { serverWith } from './support/inProcess'
import { UNAVAILABLE } from './support/replies'
import { FUNCTION_NAMES, requestFor } from './support/requests'

vi.mock('firebase-functions/logger')
afterEach(() => vi.restoreAllMocks())

async function makeSettledUser() {
  const user = await makePremiumUser()
  await pushAll(user, [roomRow(), roomRow()])
  return user
}

async function expectNoTraceOf(user: Account) {
  expect(await documentsMentioning(user.userId)).toEqual([])
  await expect(signIn(user)).rejects.toThrow('EMAIL_NOT_FOUND')
}

async function expectOtherCallsRefused(user: Account) {
  for (const name of FUNCTION_NAMES.filter((name) => name !== 'deleteAccount')) {
    await expect(call(user, name, requestFor(name)), name).rejects.toMatchObject({
      code: 'functions/failed-precondition',
    })
  }
}

test('nothing is left, even after every function is called with the old token', async () => {
  const [user, neighbor] = [await makeSettledUser(), await makeSettledUser()]
  await call(user, 'aiPlan', requestFor('aiPlan'))
  expect(await documentsMentioning(user.userId)).toHaveLength(5)

  await call(user, 'deleteAccount', {})
  await expectOtherCallsRefused(user)

  await expectNoTraceOf(user)
  expect(await serverRecords(neighbor, 'room')).toHaveLength(2)
})

test('an account that stored nothing can be deleted, twice', async () => {
  const user = await makeUser()
  await call(user, 'deleteAccount', {})
  await call(user, 'deleteAccount', {})
  await expectNoTraceOf(user)
})

test.each([
  ['the records', () => vi.spyOn(getFirestore(), 'recursiveDelete')],
  ['the sign-in', () => vi.spyOn(getAuth(), 'deleteUser')],
])('a deletion cut short at %s keeps calls out until it is retried', async (_, spyOnStep) => {
  const user = await makeSettledUser()
  spyOnStep().mockRejectedValueOnce(new Error('Cut short'))
  await expect(serverWith()(user, 'deleteAccount')).rejects.toThrow('Cut short')

  await expectOtherCallsRefused(user)

  await call(user, 'deleteAccount', {})
  await expectNoTraceOf(user)
})

test('a device that pushes all through the deletion leaves nothing', async () => {
  const user = await makeSettledUser()
  const inProcess = serverWith()
  let deleted = false
  const deletion = inProcess(user, 'deleteAccount').finally(() => (deleted = true))
  while (!deleted) {
    await inProcess(user, 'syncPush', requestFor('syncPush')).catch((error: unknown) =>
      expect(error).toHaveProperty('code', 'failed-precondition'),
    )
  }
  await deletion
  await expectNoTraceOf(user)
})

test('the refund of an AI call that outlives the account leaves nothing', async () => {
  const user = await makeSettledUser()
  const model = { answer: () => call(user, 'deleteAccount', {}) }
  expect(await serverWith({ model })(user, 'aiPlan', requestFor('aiPlan'))).toEqual(UNAVAILABLE)
  await expectNoTraceOf(user)
})

test("a deleted account's subscription can be restored to a new one", async () => {
  const [user, successor] = [await makeUser(), await makeUser()]
  const proof = proofOf()
  await call(user, 'recordPurchase', { proof })
  await call(user, 'deleteAccount', {})
  expect(await call(successor, 'recordPurchase', { proof })).toMatchObject({ outcome: 'recorded' })
})
