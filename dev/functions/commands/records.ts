// npm run dev:records -- <email>: prints what the server holds for an account, as JSON.
import { subscriptionOf, userDocument } from '@sunpatch/functions/documents'
import { PlainError, runScript } from '../../scripts/lib/script'
import { readRecords } from '../admin'
import { joinRunningStack, userIdOf } from './runningStack'

runScript(async () => {
  const [email] = process.argv.slice(2)
  if (!email) throw new PlainError('Usage: npm run dev:records -- <email>')
  await joinRunningStack()
  const userId = await userIdOf(email)
  const account = {
    userId,
    user: (await userDocument(userId).get()).data() ?? null,
    entitlement: (await subscriptionOf(userId).get()).data()?.entitlement ?? null,
    records: await readRecords(userId),
  }
  // The script exits as soon as this resolves, which would cut a long text short in a pipe.
  await new Promise((done) => process.stdout.write(`${JSON.stringify(account, null, 2)}\n`, done))
})
