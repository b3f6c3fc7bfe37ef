/** One push or one page of a pull, and what its reply does to the replica that sent it. */
import type { Row } from '../domain/records'
import { PUSH_LIMIT, type CallServer } from '../ports/functions'
import { bookmarkOf, moveBookmark } from './bookmark'
import type { LocalStore } from './localStore'
import type { DeviceReplica } from './replica'
import { bareRow, checkChange, checkRow } from './rows'
import { clockOffset } from './stamps'
import type { Device } from './types'

/** Makes a call, and learns the server's clock from its reply. */
async function timed<Reply extends { serverTime: number }>(
  device: Device,
  store: LocalStore,
  send: () => Promise<Reply>,
): Promise<Reply> {
  const sentAt = device.now()
  const reply = await send()
  const offset = clockOffset(bookmarkOf(store).offset, reply.serverTime, sentAt, device.now())
  moveBookmark(store, { offset })
  return reply
}

/** An update of the app or the server may accept what was refused or skipped before. */
export function reconsider(replica: DeviceReplica): void {
  const { store } = replica
  for (const change of store.table.refused()) {
    const entry = store.table.find(change)
    if (entry && checkChange(entry.kind, entry.data).ok) store.put(entry, 'waiting')
  }
  const { skippedAfter } = bookmarkOf(store)
  if (skippedAfter !== null) moveBookmark(store, { cursor: skippedAfter, skippedAfter: null })
  replica.announce()
}

/** Sends the records that have waited longest. True if there may be more. */
export async function pushBatch(
  device: Device,
  replica: DeviceReplica,
  call: CallServer,
): Promise<boolean> {
  const { store, owner: userId } = replica
  const rows: Row[] = []
  for (const entry of store.table.waiting) if (rows.push(bareRow(entry)) === PUSH_LIMIT) break
  if (rows.length === 0) return false

  const { results } = await timed(device, store, () => call('syncPush', { userId, rows }))
  if (results.length !== rows.length) throw new Error('The server did not answer every row.')
  const isAsSent = (row: Row): boolean => {
    const entry = store.table.find(row)
    return entry?.state === 'waiting' && entry.stamp === row.stamp && entry.tie === row.tie
  }
  const refused = rows.filter((_, at) => results[at]?.outcome === 'refused')
  const taken = rows.filter((_, at) => results[at]?.outcome !== 'refused')
  store.putByShelf(refused.filter(isAsSent), 'refused')
  store.putByShelf(taken.filter(isAsSent), 'synced')
  replica.announce()
  return rows.length === PUSH_LIMIT
}

/** Fetches the page after the cursor. True if there may be more. */
export async function pullNextPage(
  device: Device,
  replica: DeviceReplica,
  call: CallServer,
): Promise<boolean> {
  const { store, owner: userId } = replica
  const { cursor } = bookmarkOf(store)
  const page = await timed(device, store, () => call('syncPull', { userId, cursor }))
  const rows = page.rows.map(checkRow).flatMap((check) => (check.ok ? check.value : []))
  const winners = rows.filter((row) => store.table.isNews(row))
  const bookmark = bookmarkOf(store)
  // Storage was read again or found damaged, and this page does not follow on from what it holds.
  if (bookmark.cursor !== cursor) return true

  store.putByShelf(winners, 'synced')
  moveBookmark(store, {
    cursor: page.cursor,
    syncedAt: page.more ? bookmark.syncedAt : device.now(),
    skippedAfter: bookmark.skippedAfter ?? (rows.length < page.rows.length ? cursor : null),
  })
  replica.announce()
  return page.more
}
