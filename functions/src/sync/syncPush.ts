/** Stores the rows that are newer than the server's, all in one transaction. */
import type { ReplyOf, RequestOf } from '@sunpatch/core'
import { applyPush, rowKey } from '@sunpatch/core'
import { getFirestore } from 'firebase-admin/firestore'
import { activeUser } from '../account/activeUser'
import { recordsOf, userDocument } from '../documents'

export async function syncPush({
  userId,
  rows,
}: RequestOf<'syncPush'>): Promise<ReplyOf<'syncPush'>> {
  const records = recordsOf(userId)
  const results = await getFirestore().runTransaction(async (transaction) => {
    const user = await activeUser(await transaction.get(userDocument(userId)))
    const push = await applyPush(rows, {
      sequence: user.sequence,
      async read(keys) {
        const found = await transaction.getAll(...keys.map((key) => records.doc(key)))
        return found.map((record) => record.data())
      },
    })
    for (const row of push.writes) transaction.set(records.doc(rowKey(row)), row)
    if (push.writes.length > 0) {
      transaction.set(userDocument(userId), { ...user, sequence: push.sequence })
    }
    return push.results
  })
  return { results, serverTime: Date.now() }
}
