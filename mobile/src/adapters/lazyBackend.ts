/** Loads the Firebase SDK on first use, after the first screen. */
import type { Backend, FirebaseSetup, LoadBackend } from './backend'

/** A load that did not arrive is tried again at the next use. */
export function lazyBackend(setUp: () => Promise<FirebaseSetup>): LoadBackend {
  let backend: Backend | undefined
  return async () => {
    if (backend) return backend
    const [{ connectFirebase }, setup] = await Promise.all([import('./firebase'), setUp()])
    return (backend ??= connectFirebase(setup))
  }
}
