import { randomUUID } from 'node:crypto'
import { subscriptionOf } from '@sunpatch/functions/documents'
import { describe, expect, test, vi } from 'vitest'
import type { Account } from '../support/accounts'
import { call, grantPremium, makePremiumUser, makeUser, proofOf } from '../support/accounts'
import { userDocumentOf } from '../support/firestore'
import { serverWith } from './support/inProcess'
import { UNAVAILABLE } from './support/replies'
import { DAY_MS, requestFor } from './support/requests'

vi.mock('firebase-functions/logger')

const daysAgo = (days: number) => Date.now() - days * DAY_MS
const entitlementOf = async (user: Account) => (await call(user, 'getEntitlement', {})).entitlement
const storeIsDown = { verifier: { verify: () => Promise.reject(new Error('No connection')) } }

/** Bought ten days ago, and last checked during the trial. */
async function makeUserPastTrial() {
  const purchasedAt = daysAgo(10)
  const user = await makePremiumUser({ purchasedAt })
  await subscriptionOf(user.userId).update({
    'entitlement.expiresAt': purchasedAt + 7 * DAY_MS,
    'entitlement.inTrial': true,
  })
  return { ...user, purchasedAt }
}

test('a new account has no entitlement', async () => {
  expect(await entitlementOf(await makeUser())).toBeNull()
})

test.each([
  ['monthly', 0, 7, true],
  ['monthly', 8, 37, false],
  ['monthly', 40, 67, false],
  ['annual', 8, 372, false],
] as const)('%s, bought %i days ago, runs to day %i', async (productId, age, lastDay, inTrial) => {
  const purchasedAt = daysAgo(age)
  const expiresAt = purchasedAt + lastDay * DAY_MS
  const user = await makePremiumUser({ productId, purchasedAt })

  expect(await entitlementOf(user)).toMatchObject({ productId, expiresAt, inTrial })
  expect(await userDocumentOf(user)).toMatchObject({ isPremium: true, premiumUntil: expiresAt })
})

test('a purchase and a push each keep what the other wrote', async () => {
  const user = await makeUser()
  await call(user, 'syncPush', requestFor('syncPush'))
  await grantPremium(user, { originalTransactionId: `orders/../${randomUUID()}` })
  await call(user, 'syncPush', requestFor('syncPush'))
  expect(await userDocumentOf(user)).toMatchObject({ isPremium: true, sequence: 2 })
})

test('restoring an ended purchase does not shorten a running one', async () => {
  const user = await makePremiumUser({ productId: 'annual' })
  const running = await entitlementOf(user)
  await grantPremium(user, { purchasedAt: daysAgo(90), endsAt: daysAgo(53) })
  expect(await entitlementOf(user)).toEqual(running)
})

test('a purchase that the store has since ended stops at once', async () => {
  const purchase = { originalTransactionId: randomUUID(), purchasedAt: daysAgo(10) }
  const user = await makePremiumUser(purchase)
  await grantPremium(user, { ...purchase, endsAt: daysAgo(1) })
  expect(await userDocumentOf(user)).toMatchObject({ isPremium: false })
})

test('while the store is down, premium carries on and a purchase can be tried again', async () => {
  const user = await makePremiumUser()
  const server = serverWith(storeIsDown)
  expect(await server(user, 'aiPlan', requestFor('aiPlan'))).toMatchObject({ ok: true })
  await expect(server(user, 'recordPurchase', { proof: proofOf() })).rejects.toMatchObject({
    code: 'unavailable',
  })
})

describe('at expiry', () => {
  test.each([
    ['getEntitlement', { entitlement: { inTrial: false } }],
    ['aiPlan', { ok: true }],
  ] as const)('%s finds the renewal and stores it', async (name, reply) => {
    const user = await makeUserPastTrial()
    expect(await call(user, name, requestFor(name))).toMatchObject(reply)
    const stored = await subscriptionOf(user.userId).get()
    expect(stored.get('entitlement.expiresAt')).toBe(user.purchasedAt + 37 * DAY_MS)
  })

  test('premium ends when the store no longer vouches for it', async () => {
    const user = await makeUserPastTrial()
    const server = serverWith({ verifier: { verify: async () => null } })
    const { entitlement, serverTime } = await server(user, 'getEntitlement')
    expect(entitlement?.expiresAt).toBeLessThan(serverTime)
    expect(await userDocumentOf(user)).toMatchObject({ isPremium: false })
  })

  test('a store that is down neither ends premium nor extends it', async () => {
    const user = await makeUserPastTrial()
    const server = serverWith(storeIsDown)
    await expect(server(user, 'getEntitlement')).rejects.toMatchObject({ code: 'unavailable' })
    expect(await server(user, 'aiPlan', requestFor('aiPlan'))).toEqual(UNAVAILABLE)
    expect(await entitlementOf(user)).toMatchObject({ inTrial: false })
  })
})
