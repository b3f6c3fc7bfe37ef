/** What the entry handed to the app, and whose home is open, as features see them. */
import type { Billing, CallServer } from '@sunpatch/core'
import { createContext, use } from 'react'
import type { Account, LoadBackend } from '../adapters/backend'
import type { Camera } from '../adapters/camera'
import type { AccountStore } from './accountStore'
import type { Nudger } from './nudger'

export interface AppServices {
  loadBackend: LoadBackend
  call: CallServer
  camera: Camera
  billing?: Billing
  nudger?: Nudger
  accounts: AccountStore
}

export const ServicesContext = createContext<(AppServices & { account: Account | null }) | null>(
  null,
)

export function useServices(): AppServices & { account: Account | null } {
  const services = use(ServicesContext)
  if (!services) throw new Error('No services were handed in')
  return services
}
