/** Builds the nine callables around the services that an entry hands in. */
import type { FunctionName } from '@sunpatch/core'
import { DELETE_WAIT_MS } from '@sunpatch/core'
import { initializeApp } from 'firebase-admin/app'
import { deleteAccount } from './account/deleteAccount'
import { aiBreakdown } from './ai/aiBreakdown'
import { aiPanic } from './ai/aiPanic'
import { aiPlan } from './ai/aiPlan'
import { aiScan } from './ai/aiScan'
import type { Guarded } from './guard'
import { guard } from './guard'
import { getEntitlement } from './premium/getEntitlement'
import { recordPurchase } from './premium/recordPurchase'
import type { Services } from './services'
import { syncPull } from './sync/syncPull'
import { syncPush } from './sync/syncPush'

export function createFunctions(services: Services): { [N in FunctionName]: Guarded<N> } {
  initializeApp()
  const withSecrets = { secrets: services.secrets ?? [] }
  return {
    syncPush: guard('syncPush', syncPush, services),
    syncPull: guard('syncPull', syncPull, services),
    getEntitlement: guard('getEntitlement', getEntitlement, services, withSecrets),
    recordPurchase: guard('recordPurchase', recordPurchase, services, withSecrets),
    deleteAccount: guard('deleteAccount', deleteAccount, services, {
      timeoutSeconds: DELETE_WAIT_MS / 1000,
    }),
    aiPlan: guard('aiPlan', aiPlan, services, withSecrets),
    aiPanic: guard('aiPanic', aiPanic, services, withSecrets),
    aiBreakdown: guard('aiBreakdown', aiBreakdown, services, withSecrets),
    // An instance holds several copies of each photo in flight.
    aiScan: guard('aiScan', aiScan, services, {
      ...withSecrets,
      memory: '512MiB',
      concurrency: 20,
    }),
  }
}
