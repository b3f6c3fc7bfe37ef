/** What the app asks of accounts and server functions. */
import type { CallServer } from '@sunpatch/core'
import type { FirebaseOptions } from 'firebase/app'
import type { Auth } from 'firebase/auth'
import type { Functions } from 'firebase/functions'

export interface Account {
  id: string
  email: string
}

export interface FirebaseSetup {
  options: FirebaseOptions
  /** Runs once, before the SDK makes its first request. */
  prepare?: (sdk: { auth: Auth; functions: Functions }) => void
}

export interface Backend {
  signUp(email: string, password: string): Promise<Account>
  signIn(email: string, password: string): Promise<Account>
  sendPasswordReset(email: string): Promise<void>
  signOut(): Promise<void>
  deleteSignIn(): Promise<void>
  watchUser(listener: (userId: string | null) => void): () => void
  call: CallServer
}

export type LoadBackend = () => Promise<Backend>

export function errorCode(error: unknown): string | undefined {
  return error instanceof Object && 'code' in error ? String(error.code) : undefined
}
