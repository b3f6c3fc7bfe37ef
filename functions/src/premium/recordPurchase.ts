/** Turns a store's proof of a purchase or a restore into an entitlement. */
import type { ReplyOf, RequestOf } from '@sunpatch/core'
import { isWellFormed } from '@sunpatch/core'
import { HttpsError } from 'firebase-functions/https'
import type { Services } from '../services'
import { currentEntitlement, saveSubscription, verifyProof } from './entitlements'

export async function recordPurchase(
  { userId, proof }: RequestOf<'recordPurchase'>,
  { verifier }: Services,
): Promise<ReplyOf<'recordPurchase'>> {
  if (!isWellFormed(proof)) throw new HttpsError('invalid-argument', 'The proof is not valid text.')

  const verified = await verifyProof(proof, verifier)
  if (!verified) {
    const entitlement = await currentEntitlement(userId, verifier)
    return { outcome: 'unverified', entitlement, serverTime: Date.now() }
  }
  const saved = await saveSubscription(userId, { entitlement: verified, proof })
  return { ...saved, serverTime: Date.now() }
}
