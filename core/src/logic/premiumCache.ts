/** The server's last word on a subscription, trusted for seven days without the network. */
import { z } from 'zod/v3'
import { entitlementSchema, isInForce, type Entitlement } from '../domain/entitlement'

const TRUSTED_MS = 7 * 24 * 3_600_000

export const premiumCacheSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  serverTime: z.number(),
  /** How far the device's clock had moved since the server spoke, as of `seenAt`. */
  ageMs: z.number(),
  seenAt: z.number(),
})
export type PremiumCache = z.infer<typeof premiumCacheSchema>

export function cachePremium(
  entitlement: Entitlement | null,
  serverTime: number,
  now: number,
): PremiumCache {
  return { entitlement, serverTime, ageMs: 0, seenAt: now }
}

/** A clock that is turned back ages the cache too, so that can never extend it. */
export function agePremium(cache: PremiumCache, now: number): PremiumCache {
  return { ...cache, ageMs: cache.ageMs + Math.abs(now - cache.seenAt), seenAt: now }
}

export function hasPremium(cache: PremiumCache | undefined, now: number): boolean {
  if (!cache) return false
  const { entitlement, serverTime, ageMs } = agePremium(cache, now)
  return ageMs <= TRUSTED_MS && isInForce(entitlement, serverTime + ageMs)
}
