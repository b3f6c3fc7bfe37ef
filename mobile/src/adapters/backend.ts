/** Accounts and server functions. The Firebase SDK is loaded on first use, after the first screen. */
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

/** A load that did not arrive is tried again at the next use. */
export function lazyBackend(setUp: () => Promise<FirebaseSetup>): LoadBackend {
  let backend: Backend | undefined
  return async () => {
    if (backend) return backend
    const [{ connectFirebase }, setup] = await Promise.all([import('./firebase'), setUp()])
    return (backend ??= connectFirebase(setup))
  }
}

export function errorCode(error: unknown): string | undefined {
  return error instanceof Object && 'code' in error ? String(error.code) : undefined
}
