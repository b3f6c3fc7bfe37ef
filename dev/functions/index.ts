/** The dev entry: the same nine functions, with a store and a model that need no account. */
import { chatModelFrom } from '@sunpatch/functions/ai/chatCompletions'
import { createFunctions } from '@sunpatch/functions/createFunctions'
import { devStoreVerifier } from './devStoreVerifier'
import { behindSwitch } from './modelSwitch'
import { standInModel } from './standInModel'

export const {
  syncPush,
  syncPull,
  getEntitlement,
  recordPurchase,
  deleteAccount,
  aiPlan,
  aiPanic,
  aiBreakdown,
  aiScan,
} = createFunctions({
  model: behindSwitch(chatModelFrom(process.env) ?? standInModel),
  verifier: devStoreVerifier,
})
