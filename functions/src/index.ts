/** The release entry. It hands in no purchase verifier, so it grants no premium. */
import { defineSecret } from 'firebase-functions/params'
import { chatModelFrom } from './ai/chatCompletions'
import { createFunctions } from './createFunctions'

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
  model: chatModelFrom(process.env),
  secrets: [defineSecret('AI_API_KEY')],
})
