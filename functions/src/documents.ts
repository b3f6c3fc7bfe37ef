/** Where everything is kept in Firestore, and in what shape. */
import { createHash } from 'node:crypto'
import type { Entitlement, StoredRow } from '@sunpatch/core'
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore'
import { getFirestore } from 'firebase-admin/firestore'

export interface UserDocument {
  createdAt: number
  /** With `premiumUntil`, a summary of the entitlement as it was last checked. */
  isPremium: boolean
  premiumUntil: number | null
  /** The sequence number of the user's latest saved record. */
  sequence: number
  /** AI calls by UTC day. Only the latest day is kept. */
  aiCalls?: Record<string, number>
  /** Present from the moment that deletion begins. */
  deleting?: true
}

/** The proof is kept so that the verifier can be asked again at expiry. */
export interface Subscription {
  entitlement: Entitlement
  proof: string
}

/** Ties a store's transaction to one account. */
interface PurchaseClaim {
  userId: string
}

export function userDocument(userId: string): DocumentReference<UserDocument> {
  return getFirestore().collection('users').doc(userId) as DocumentReference<UserDocument>
}

export function recordsOf(userId: string): CollectionReference<StoredRow> {
  return userDocument(userId).collection('records') as CollectionReference<StoredRow>
}

export function subscriptionOf(userId: string): DocumentReference<Subscription> {
  const billing = userDocument(userId).collection('billing') as CollectionReference<Subscription>
  return billing.doc('subscription')
}

export function purchaseClaims(): CollectionReference<PurchaseClaim> {
  return getFirestore().collection('purchases') as CollectionReference<PurchaseClaim>
}

/** A store's id can hold characters that a document's id cannot, so it is hashed. */
export function claimOn(originalTransactionId: string): DocumentReference<PurchaseClaim> {
  return purchaseClaims().doc(createHash('sha256').update(originalTransactionId).digest('hex'))
}
