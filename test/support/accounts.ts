/** Accounts on the test stack, reached as the app reaches them. */
import { randomUUID } from 'node:crypto'
import type { Account } from '../../dev/functions/client'
import { clientFor } from '../../dev/functions/client'
import type { DevPurchase } from '../../dev/functions/devStoreVerifier'
import { writeProof } from '../../dev/functions/devStoreVerifier'
import { chosenStack, TEST_OFFSET } from '../../dev/scripts/lib/stack'

export type { Account }

const client = clientFor(chosenStack(TEST_OFFSET).ports)

export const { signIn, send, call, pushAll } = client

export function makeUser() {
  return client.signUp({ email: `${randomUUID()}@sunpatch.test`, password: 'a-test-password' })
}

/** A purchase in the dev store: by default a new monthly one, made now. */
export function proofOf(purchase: Partial<DevPurchase> = {}) {
  return writeProof({
    productId: 'monthly',
    originalTransactionId: randomUUID(),
    purchasedAt: Date.now(),
    ...purchase,
  })
}

export async function grantPremium(user: Account, purchase?: Partial<DevPurchase>) {
  const { outcome } = await call(user, 'recordPurchase', { proof: proofOf(purchase) })
  if (outcome !== 'recorded') throw new Error(`The purchase was not recorded: ${outcome}`)
}

export async function makePremiumUser(purchase?: Partial<DevPurchase>) {
  const user = await makeUser()
  await grantPremium(user, purchase)
  return user
}
