/** What the entry handed to the app, and whose home is open, as features see them. */
import type { Billing, CallServer } from '@sunpatch/core'
import { createContext, use } from 'react'
import type { LoadBackend } from '../adapters/backend'
import type { Camera } from '../adapters/camera'
import type { AccountStore, OpenHome } from './accountStore'
import type { Nudger } from './nudger'

export interface AppServices {
  loadBackend: LoadBackend
  call: CallServer
  camera: Camera
  billing?: Billing
  nudger?: Nudger
  accounts: AccountStore
}

type HomeServices = AppServices & Pick<OpenHome, 'account' | 'arrival'>

export const ServicesContext = createContext<HomeServices | null>(null)

export function useServices(): HomeServices {
  const services = use(ServicesContext)
  if (!services) throw new Error('No services were handed in')
  return services
}
