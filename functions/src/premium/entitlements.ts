/** The only code that grants premium. It stores what a verifier said, never what the app said. */
import type { Entitlement, ReplyOf } from '@sunpatch/core'
import { isInForce } from '@sunpatch/core'
import { getFirestore } from 'firebase-admin/firestore'
import { HttpsError } from 'firebase-functions/https'
import { warn } from 'firebase-functions/logger'
import { activeUser } from '../account/activeUser'
import type { Subscription } from '../documents'
import { claimOn, subscriptionOf, userDocument } from '../documents'
import type { PurchaseVerifier } from './purchaseVerifier'

export async function verifyProof(
  proof: string,
  verifier: PurchaseVerifier | undefined,
): Promise<Entitlement | null> {
  if (!verifier) return null
  try {
    return await verifier.verify(proof)
  } catch (error) {
    warn('The purchase verifier gave no answer', { cause: String(error) })
    throw new HttpsError('unavailable', 'The store could not be reached.')
  }
}

/** The user's entitlement, in force or not. An expired one is verified again, in case it renewed. */
export async function currentEntitlement(
  userId: string,
  verifier: PurchaseVerifier | undefined,
): Promise<Entitlement | null> {
  const [user, stored] = await Promise.all([
    userDocument(userId).get().then(activeUser),
    subscriptionOf(userId).get(),
  ])
  const held = stored.data()
  if (!held) return null
  if (isInForce(held.entitlement, Date.now())) return held.entitlement

  const entitlement = (await verifyProof(held.proof, verifier)) ?? held.entitlement
  const stillLapsed = !user.isPremium && !isInForce(entitlement, Date.now())
  if (stillLapsed) return held.entitlement
  return (await saveSubscription(userId, { entitlement, proof: held.proof })).entitlement
}

/** Claims a verified purchase for one account, and keeps the user document in step with it. */
export function saveSubscription(
  userId: string,
  verified: Subscription,
): Promise<Omit<ReplyOf<'recordPurchase'>, 'serverTime'>> {
  const claim = claimOn(verified.entitlement.originalTransactionId)
  return getFirestore().runTransaction(async (transaction) => {
    const user = await activeUser(await transaction.get(userDocument(userId)))
    const held = (await transaction.get(subscriptionOf(userId))).data()
    const claimant = (await transaction.get(claim)).data()?.userId ?? userId
    if (claimant !== userId) {
      return { outcome: 'otherAccount', entitlement: held?.entitlement ?? null }
    }

    const kept = held && outlasts(held.entitlement, verified.entitlement) ? held : verified
    transaction.set(claim, { userId })
    transaction.set(subscriptionOf(userId), kept)
    transaction.set(userDocument(userId), {
      ...user,
      isPremium: isInForce(kept.entitlement, Date.now()),
      premiumUntil: kept.entitlement.expiresAt,
    })
    return { outcome: 'recorded', entitlement: kept.entitlement }
  })
}

/** Restoring an old purchase never shortens a newer one. News of the same purchase always counts. */
function outlasts(held: Entitlement, verified: Entitlement): boolean {
  return (
    held.originalTransactionId !== verified.originalTransactionId &&
    held.expiresAt > verified.expiresAt
  )
}
