/** Keeps a deleted user's unexpired token from bringing their data back. */
import type { DocumentSnapshot } from 'firebase-admin/firestore'
import { HttpsError } from 'firebase-functions/https'
import type { UserDocument } from '../documents'
import { findSignIn } from './signIn'

/**
 * The user in a snapshot, or a fresh document for an account that has stored nothing yet.
 * A writer takes the snapshot inside its transaction, so that deletion cannot begin in between.
 */
export async function activeUser(snapshot: DocumentSnapshot<UserDocument>): Promise<UserDocument> {
  const user = snapshot.data() ?? (await newUser(snapshot.id))
  if (!user || user.deleting) {
    throw new HttpsError('failed-precondition', 'This account has been deleted.')
  }
  return user
}

async function newUser(userId: string): Promise<UserDocument | undefined> {
  const signIn = await findSignIn(userId)
  if (!signIn) return undefined
  const createdAt = Date.parse(signIn.metadata.creationTime)
  return { createdAt, isPremium: false, premiumUntil: null, sequence: 0 }
}
