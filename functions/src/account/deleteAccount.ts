/** Erases an account. It can be called again after an interruption at any point, or after success. */
import type { ReplyOf, RequestOf } from '@sunpatch/core'
import { getFirestore } from 'firebase-admin/firestore'
import { purchaseClaims, userDocument } from '../documents'
import { deleteSignIn } from './signIn'

export async function deleteAccount({
  userId,
}: RequestOf<'deleteAccount'>): Promise<ReplyOf<'deleteAccount'>> {
  const user = userDocument(userId)
  await user.set({ deleting: true }, { merge: true })

  for (const collection of await user.listCollections()) {
    await getFirestore().recursiveDelete(collection)
  }
  const claims = await purchaseClaims().where('userId', '==', userId).get()
  await Promise.all(claims.docs.map((claim) => claim.ref.delete()))

  // The mark turns writers away until the missing sign-in can, so it goes last.
  await deleteSignIn(userId)
  await user.delete()
  return { serverTime: Date.now() }
}
