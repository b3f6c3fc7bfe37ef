/** Returns the next page of the rows that were stored after a cursor. */
import type { ReplyOf, RequestOf } from '@sunpatch/core'
import { PULL_LIMIT, pullPage } from '@sunpatch/core'
import { activeUser } from '../account/activeUser'
import { recordsOf, userDocument } from '../documents'

export async function syncPull({
  userId,
  cursor,
}: RequestOf<'syncPull'>): Promise<ReplyOf<'syncPull'>> {
  const user = await activeUser(await userDocument(userId).get())
  const next = recordsOf(userId).orderBy('seq').startAfter(cursor).limit(PULL_LIMIT)
  // Most pulls find nothing new, and the user document alone shows that.
  const stored = user.sequence > cursor ? (await next.get()).docs.map((row) => row.data()) : []
  return { ...pullPage(stored, cursor), serverTime: Date.now() }
}
