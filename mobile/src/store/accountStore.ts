/** Whose home is open. It starts from the stored account and never waits for the network. */
import { claimGuestData, eraseReplica, GUEST, openReplica, type Replica } from '@sunpatch/core'
import { z } from 'zod/v3'
import { createStore, type StoreApi } from 'zustand'
import { claimTab } from '../adapters/activeTab'
import type { Account, LoadBackend } from '../adapters/backend'
import { device, deviceValue } from '../adapters/device'
import { forgetSharedFile } from '../adapters/sharing'
import { createHomeStore, type HomeStore } from './homeStore'
import { handOverNotes } from './notes'
import type { Nudger } from './nudger'

/** Null after a sign-out, and absent on a fresh install. */
const storedAccount = deviceValue(
  'sunpatch-account-v1',
  z.object({ id: z.string(), email: z.string() }).nullable(),
)

export type Arrival = 'launch' | 'signUp' | 'signIn' | 'signedOut' | 'deleted'

export interface OpenHome {
  /** Counts up, so that each opening gets screens of its own. */
  serial: number
  account: Account | null
  arrival: Arrival
  replica: Replica
  store: HomeStore
}

interface AccountState {
  phase: 'opening' | 'open' | 'unreadable'
  /** Another browser tab has taken over the storage. */
  displaced: boolean
  opened?: OpenHome
  launch(): Promise<void>
  enter(account: Account, arrival: 'signUp' | 'signIn'): Promise<void>
  /** A sign-out keeps the account's records on the device for its owner; a deletion erases them. */
  leave(arrival: 'signedOut' | 'deleted'): Promise<void>
}

export type AccountStore = StoreApi<AccountState>

export function createAccountStore(loadBackend: LoadBackend, nudger?: Nudger): AccountStore {
  return createStore<AccountState>((set, get) => {
    async function open(account: Account | null, arrival: Arrival): Promise<void> {
      const current = get().opened?.replica
      const guest = current?.owner === GUEST ? current : await openReplica(device, GUEST)
      const replica = account ? await openReplica(device, account.id) : guest
      if (account) {
        handOverNotes(guest, replica)
        await claimGuestData(device, guest, replica)
      }
      const serial = (get().opened?.serial ?? 0) + 1
      const store = createHomeStore(replica)
      set({ phase: 'open', opened: { serial, account, arrival, replica, store } })
    }

    return {
      phase: 'opening',
      displaced: false,
      async launch() {
        try {
          claimTab(() => set({ displaced: true }))
          const account = await storedAccount.read()
          await open(account ?? null, account === null ? 'signedOut' : 'launch')
        } catch {
          set({ phase: 'unreadable' })
        }
      },
      async enter(account, arrival) {
        await storedAccount.write(account)
        await open(account, arrival)
      },
      async leave(arrival) {
        const replica = get().opened?.replica
        if (replica && arrival === 'deleted') await eraseReplica(device, replica)
        forgetSharedFile()
        await storedAccount.write(null)
        void Promise.allSettled([
          nudger?.cancel(),
          loadBackend().then((backend) => backend.signOut()),
        ])
        await open(null, arrival)
      },
    }
  })
}
