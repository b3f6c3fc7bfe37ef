/** Tells the app what the user's subscription is now. */
import type { ReplyOf, RequestOf } from '@sunpatch/core'
import type { Services } from '../services'
import { currentEntitlement } from './entitlements'

export async function getEntitlement(
  { userId }: RequestOf<'getEntitlement'>,
  { verifier }: Services,
): Promise<ReplyOf<'getEntitlement'>> {
  return { entitlement: await currentEntitlement(userId, verifier), serverTime: Date.now() }
}
