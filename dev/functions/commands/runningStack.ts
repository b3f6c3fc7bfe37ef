/** What the commands share: finding the running emulators, and an account in them. */
import { getAuth } from 'firebase-admin/auth'
import { LOOPBACK } from '../../ports'
import { PlainError } from '../../scripts/lib/script'
import { chosenStack } from '../../scripts/lib/stack'
import { connectAdmin } from '../admin'

/** Firestore's client waits a long time for an emulator that is down, so this asks first. */
export async function joinRunningStack(): Promise<void> {
  const stack = chosenStack()
  await fetch(`http://${LOOPBACK}:${stack.ports.auth}`).catch(() => {
    throw new PlainError('The emulators are not running. Start them with: npm run dev')
  })
  connectAdmin(stack)
}

export async function userIdOf(email: string): Promise<string> {
  const user = await getAuth()
    .getUserByEmail(email)
    .catch(() => {
      throw new PlainError(`No account has the email ${email}.`)
    })
  return user.uid
}
