/** Makes the sample login on a running stack, through the same functions that the app calls. */
import type { Login } from '../functions/client'
import { clientFor } from '../functions/client'
import { writeProof } from '../functions/devStoreVerifier'
import type { Ports } from '../ports'
import { sampleHome } from './sampleHome'

const SAMPLE_LOGIN: Login = { email: 'sample@sunpatch.test', password: 'one-small-spot' }

/** An account that is already set up is left as it is, with whatever was done in it since. */
export async function seedSampleAccount(ports: Ports): Promise<Login> {
  const client = clientFor(ports)
  const account = await client.signIn(SAMPLE_LOGIN).catch(() => client.signUp(SAMPLE_LOGIN))
  const { entitlement, serverTime } = await client.call(account, 'getEntitlement', {})
  if (entitlement) return SAMPLE_LOGIN

  await client.pushAll(account, sampleHome(serverTime))
  // The purchase comes last, so it also marks the account as set up.
  const proof = writeProof({
    productId: 'annual',
    originalTransactionId: `sample-${account.userId}`,
    purchasedAt: serverTime - 42 * 86_400_000,
  })
  await client.call(account, 'recordPurchase', { proof })
  return SAMPLE_LOGIN
}
