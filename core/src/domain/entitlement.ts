/** A subscription as the server knows it. Only the server writes one. */
import { z } from 'zod/v3'
import { instant } from './values'

export const entitlementSchema = z.object({
  productId: z.enum(['monthly', 'annual']),
  originalTransactionId: z.string().min(1).max(500),
  expiresAt: instant,
  inTrial: z.boolean(),
})

export type Entitlement = z.infer<typeof entitlementSchema>
export type ProductId = Entitlement['productId']

export function isInForce(entitlement: Entitlement | null, now: number): boolean {
  return entitlement !== null && now < entitlement.expiresAt
}
