/** What a store's server has to offer for Sunpatch to believe a purchase. */
import type { Entitlement } from '@sunpatch/core'

export interface PurchaseVerifier {
  /**
   * The present state of the subscription that a proof belongs to, renewals included, or null
   * when the store does not vouch for it. Rejects when the store cannot be reached.
   */
  verify(proof: string): Promise<Entitlement | null>
}
