/** What the app sees of local storage and sync. */
import type { Home } from '../domain/home'
import type { Change } from '../domain/records'
import type { KeyValueStore } from '../ports/storage'

/** Owns whatever is made before sign-up. */
export const GUEST = 'guest'

export interface Device {
  storage: KeyValueStore
  now(): number
  /** Like `Math.random`. */
  random(): number
  /** Like `setTimeout`; returns its cancel. */
  after(ms: number, run: () => void): () => void
}

export interface ReplicaStatus {
  /** Records that the server has not confirmed. */
  waiting: number
  /** Records that the server turned down. They stay on the device. */
  refused: readonly Change[]
  /** The device would not take a save. The changes are in memory, and saving is retried. */
  saveBlocked: boolean
  /** Stored values that could not be read, and were set aside. */
  setAside: number
  /** The account's records have been fetched in full at least once. */
  pulledOnce: boolean
  /** Device time of the last complete sync. */
  syncedAt: number | null
}

/** One owner's records on this device. */
export interface Replica {
  readonly owner: string
  /** Keeps its identity until a record's content changes. */
  home(): Home
  /** Keeps its identity until it changes. */
  status(): ReplicaStatus
  subscribe(listener: () => void): () => void
  /** Shows at once in `home()`, then is saved in the order given, then synced. */
  write(changes: readonly Change[]): void
  /** A JSON value kept for this owner on this device alone. */
  note(name: string): unknown
  setNote(name: string, value: unknown): void
  /** Resolves once the save queue is idle: true if everything written so far is stored. */
  saved(): Promise<boolean>
}

export type SyncPhase = 'idle' | 'syncing' | 'unreachable' | 'needsSignIn' | 'accountGone'

export interface SyncLoop {
  /** Syncs without waiting for the debounce or the back-off. Never rejects. */
  syncNow(): Promise<void>
  stop(): void
}
