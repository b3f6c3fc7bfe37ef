/** Vouches for the dev app's purchases: a 7-day trial, then a renewal each period. */
import type { Entitlement, ProductId } from '@sunpatch/core'
import { entitlementSchema, isWellFormed } from '@sunpatch/core'
import type { PurchaseVerifier } from '@sunpatch/functions/premium/purchaseVerifier'
import { z } from 'zod/v3'

const DAY_MS = 86_400_000
const TRIAL_MS = 7 * DAY_MS
const PERIOD_MS: Record<ProductId, number> = { monthly: 30 * DAY_MS, annual: 365 * DAY_MS }

const time = z.number().int().min(0).max(Date.UTC(9999, 0))

const devPurchase = entitlementSchema
  .pick({ productId: true, originalTransactionId: true })
  .extend({
    store: z.literal('dev-store'),
    purchasedAt: time,
    /** When the subscription ends for good, even in mid-period. */
    endsAt: time.optional(),
  })
  .refine((purchase) => isWellFormed(purchase.originalTransactionId))

export type DevPurchase = z.infer<typeof devPurchase>

export function writeProof(purchase: Omit<DevPurchase, 'store'>): string {
  return JSON.stringify({ store: 'dev-store', ...purchase })
}

function readProof(proof: string): DevPurchase | null {
  try {
    return devPurchase.parse(JSON.parse(proof))
  } catch {
    return null
  }
}

function entitlementAt(now: number, purchase: DevPurchase): Entitlement {
  const { productId, originalTransactionId, purchasedAt, endsAt = Infinity } = purchase
  const trialEnd = purchasedAt + TRIAL_MS
  const sinceTrial = Math.min(now, endsAt - 1) - trialEnd
  const periods = Math.max(0, Math.floor(sinceTrial / PERIOD_MS[productId]) + 1)
  const expiresAt = Math.min(trialEnd + periods * PERIOD_MS[productId], endsAt)
  return { productId, originalTransactionId, expiresAt, inTrial: periods === 0 }
}

export const devStoreVerifier: PurchaseVerifier = {
  async verify(proof) {
    const purchase = readProof(proof)
    return purchase && entitlementAt(Date.now(), purchase)
  },
}
