/** The user's entry in Firebase Authentication, which may be gone while their token still works. */
import type { UserRecord } from 'firebase-admin/auth'
import { FirebaseAuthError, getAuth } from 'firebase-admin/auth'

export function findSignIn(userId: string): Promise<UserRecord | undefined> {
  return getAuth().getUser(userId).catch(ignoreMissingUser)
}

export function deleteSignIn(userId: string): Promise<void> {
  return getAuth().deleteUser(userId).catch(ignoreMissingUser)
}

function ignoreMissingUser(error: unknown): undefined {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error
}
