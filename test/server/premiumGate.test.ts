import { describe, expect, test, vi } from 'vitest'
import type { Account } from '../support/accounts'
import { call, makePremiumUser, makeUser, proofOf } from '../support/accounts'
import { aiCallsOf, userDocumentOf } from '../support/firestore'
import { roomRow } from '../support/rows'
import { callerOf, serverWith } from './support/inProcess'
import { UNAVAILABLE } from './support/replies'
import { AI_JOBS, DAY_MS, requestFor } from './support/requests'

const NOT_PREMIUM = { ok: false, reason: 'notPremium' }
const FORGED = { productId: 'annual', originalTransactionId: '1', expiresAt: 4e12, inTrial: false }

vi.stubEnv('AI_BASE_URL', undefined)
const release = callerOf(await import('@sunpatch/functions'))

async function expectFree(user: Account) {
  expect((await call(user, 'getEntitlement', {})).entitlement).toBeNull()
  expect((await userDocumentOf(user))?.isPremium).toBeFalsy()
  expect(await call(user, 'aiPlan', requestFor('aiPlan'))).toEqual(NOT_PREMIUM)
}

test.each([
  ['free', makeUser],
  ['expired', () => makePremiumUser({ purchasedAt: 0, endsAt: Date.now() - DAY_MS })],
])('a user who is %s never reaches the model', async (_, make) => {
  const user = await make()
  const model = { answer: vi.fn() }
  for (const job of AI_JOBS) {
    expect(await serverWith({ model })(user, job, requestFor(job)), job).toEqual(NOT_PREMIUM)
  }
  expect(model.answer).not.toHaveBeenCalled()
  expect(await aiCallsOf(user)).toBe(0)
})

describe('nobody gains premium through', () => {
  test('syncPush', async () => {
    const user = await makeUser()
    const profile = { id: 'profile', timezone: 'UTC' }
    const changes = [
      { kind: 'profile', data: profile },
      { kind: 'profile', data: { ...profile, isPremium: true } },
      { kind: 'profile', data: { ...profile, premiumUntil: 4e12 } },
      { kind: 'profile', data: { ...profile, role: 'admin' } },
      { kind: 'entitlement', data: { id: 'subscription', ...FORGED } },
      { kind: 'answer', data: { id: '../billing/subscription', value: 'annual' } },
    ]
    const rows = changes.map((change, stamp) => ({ ...roomRow({}, stamp + 1), ...change }))

    const { results } = await call(user, 'syncPush', { rows })

    expect(results.map(({ outcome }) => outcome)).toEqual(['saved', ...Array(5).fill('refused')])
    await expectFree(user)
  })

  test('a proof that the store does not vouch for', async () => {
    const user = await makeUser()
    const reply = await call(user, 'recordPurchase', { proof: JSON.stringify(FORGED) })
    expect(reply).toMatchObject({ outcome: 'unverified', entitlement: null })
    await expectFree(user)
  })

  test("another account's transaction", async () => {
    const [buyer, borrower] = [await makeUser(), await makeUser()]
    const proof = proofOf()
    await call(buyer, 'recordPurchase', { proof })

    const reply = await call(borrower, 'recordPurchase', { proof })

    expect(reply).toMatchObject({ outcome: 'otherAccount', entitlement: null })
    await expectFree(borrower)
    expect(await call(buyer, 'recordPurchase', { proof })).toMatchObject({ outcome: 'recorded' })
  })

  test('a transaction sent by two accounts at once', async () => {
    const users = [await makeUser(), await makeUser()]
    const request = requestFor('recordPurchase')
    const server = serverWith()
    const replies = await Promise.all(users.map((user) => server(user, 'recordPurchase', request)))
    expect(replies.map(({ outcome }) => outcome).sort()).toEqual(['otherAccount', 'recorded'])
  })

  test("the release entry's recordPurchase", async () => {
    const user = await makeUser()
    const reply = await release(user, 'recordPurchase', { proof: proofOf() })
    expect(reply).toMatchObject({ outcome: 'unverified', entitlement: null })
    await expectFree(user)
  })
})

test('with no model address, the release entry refuses AI jobs and counts none', async () => {
  const user = await makePremiumUser()
  for (const job of AI_JOBS) expect(await release(user, job, requestFor(job))).toEqual(UNAVAILABLE)
  expect(await aiCallsOf(user)).toBe(0)
})
