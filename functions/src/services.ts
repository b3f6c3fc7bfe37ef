/** What an entry hands to `createFunctions`. */
import type { CallableOptions } from 'firebase-functions/https'
import type { Model } from './ai/model'
import type { PurchaseVerifier } from './premium/purchaseVerifier'

export interface Services {
  /** Without one, the AI functions reply `unavailable`. */
  model?: Model
  /** Without one, every purchase is `unverified`. */
  verifier?: PurchaseVerifier
  /** What those two read from Secret Manager. Only the functions that call them get access. */
  secrets?: CallableOptions['secrets']
}
