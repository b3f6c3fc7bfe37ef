/** Where a replica stands with the server. */
import { z } from 'zod/v3'
import type { LocalStore } from './localStore'

const NAME = 'bookmark'

const sequence = z.number().int().min(0).safe()

const schema = z.object({
  cursor: sequence,
  /** Server time minus device time. */
  offset: z.number().nullable(),
  syncedAt: z.number().nullable(),
  /** How many stored values had been set aside when the cursor was reached. */
  setAside: z.number(),
  /** The cursor before the first pulled row that this release could not read. */
  skippedAfter: sequence.nullable(),
})
type Bookmark = z.infer<typeof schema>

const START: Bookmark = { cursor: 0, offset: null, syncedAt: null, setAside: 0, skippedAfter: null }

/** A value newly set aside may have held pulled records, so the pull starts over. */
export function bookmarkOf({ values, folder }: LocalStore): Bookmark {
  const stored = schema.safeParse(values.get(NAME) ?? START).data ?? START
  // Shelves that are still packed may turn out to be the ones that were counted before.
  const setAside = Math.max(folder.setAside.length, folder.packed.size > 0 ? stored.setAside : 0)
  return stored.setAside === setAside ? stored : { ...START, offset: stored.offset, setAside }
}

export function moveBookmark(store: LocalStore, fields: Partial<Bookmark>): void {
  store.setValue(NAME, { ...bookmarkOf(store), ...fields })
}
