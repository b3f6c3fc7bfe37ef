import type { FunctionName } from '@sunpatch/core'
import { beforeAll, describe, expect, test } from 'vitest'
import type { Account } from '../support/accounts'
import { call, makePremiumUser, pushAll, send } from '../support/accounts'
import { documentsMentioning } from '../support/firestore'
import { roomRow } from '../support/rows'
import { FUNCTION_NAMES, requestFor } from './support/requests'

const SERVED: Record<FunctionName, object> = {
  syncPush: { results: [{ outcome: 'saved' }] },
  syncPull: { rows: [], more: false },
  getEntitlement: { entitlement: { productId: 'monthly' } },
  recordPurchase: { outcome: 'recorded' },
  deleteAccount: { serverTime: expect.any(Number) },
  aiPlan: { ok: true },
  aiPanic: { ok: true },
  aiBreakdown: { ok: true },
  aiScan: { ok: true },
}

test.each(FUNCTION_NAMES)('%s serves the owner', async (name) => {
  expect(await call(await makePremiumUser(), name, requestFor(name))).toMatchObject(SERVED[name])
})

describe('every function refuses, and changes nothing for,', () => {
  let owner: Account
  let stranger: Account
  let before: unknown[]

  beforeAll(async () => {
    owner = await makePremiumUser()
    stranger = await makePremiumUser()
    await pushAll(owner, [roomRow()])
    before = await documentsMentioning(owner.userId)
    expect(before).toHaveLength(4)
  })

  async function expectRefusals(code: string, token: string | undefined, fields = {}) {
    for (const name of FUNCTION_NAMES) {
      const request = { ...requestFor(name), userId: owner.userId, ...fields }
      await expect(send(name, request, token), name).rejects.toMatchObject({ code })
    }
    expect(await documentsMentioning(owner.userId)).toEqual(before)
  }

  test('someone signed out', () => expectRefusals('functions/unauthenticated', undefined))

  test('a stranger', () => expectRefusals('functions/permission-denied', stranger.token))

  test('a request with an unknown field', () =>
    expectRefusals('functions/invalid-argument', owner.token, { isPremium: true }))

  test('a request that names no user', () =>
    expectRefusals('functions/invalid-argument', owner.token, { userId: undefined }))
})
