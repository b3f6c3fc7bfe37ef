/** The replica as React state, and the two ways in which every other slice changes it. */
import {
  hasPremium,
  type Change,
  type Day,
  type Home,
  type Offer,
  type Replica,
  type ReplicaStatus,
  type SyncPhase,
} from '@sunpatch/core'
import { moment } from '../../adapters/clock'
import { readNotes, type Notes } from '../notes'
import type { NudgeOutlook } from '../nudger'

export interface BaseSlice {
  home: Home
  status: ReplicaStatus
  syncPhase: SyncPhase
  /** Absent without an account. */
  syncNow?: () => void
  /** Auth no longer knows this user here. Their records stay, and sync waits for a sign-in. */
  signInLapsed: boolean
  nudges?: NudgeOutlook
  notes: Notes
  today: Day
  premium: boolean
  /** The step on Today's card. The user's own changes let it go; a sync does not. */
  pinned?: Offer
  write(changes: readonly Change[]): void
  keep<N extends keyof Notes>(name: N, value: Notes[N]): void
}

export type GetBase = () => BaseSlice
export type SetBase = (state: Partial<BaseSlice>) => void

export function baseSlice(replica: Replica, set: SetBase, get: GetBase): BaseSlice {
  const notes = readNotes(replica)
  const now = moment()
  replica.subscribe(() => set({ home: replica.home(), status: replica.status() }))
  return {
    home: replica.home(),
    status: replica.status(),
    syncPhase: 'idle',
    signInLapsed: false,
    notes,
    today: now.date,
    premium: hasPremium(notes.premium, now.at),
    write(changes) {
      set({ pinned: undefined, today: moment().date })
      replica.write(changes)
    },
    keep(name, value) {
      replica.setNote(name, value ?? null)
      set({ notes: { ...get().notes, [name]: value } })
    },
  }
}
