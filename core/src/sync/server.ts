/** The server's half of sync, apart from any database. */
import type { Row } from '../domain/records'
import { PULL_LIMIT, type ReplyOf } from '../ports/functions'
import { bareRow, checkRow, rowKey } from './rows'
import { highestStampAfter, isNewer } from './stamps'

/** `seq` is the user's sequence number at the record's latest write. */
export type StoredRow = Row & { seq: number }

type PushResult = ReplyOf<'syncPush'>['results'][number]

/** One user's records, as a transaction sees them. */
interface Ledger {
  sequence: number
  read(keys: string[]): Promise<(StoredRow | undefined)[]>
}

/** The caller commits `writes`, each under its `rowKey`, and `sequence` in one transaction. */
export async function applyPush(
  rows: readonly unknown[],
  ledger: Ledger,
): Promise<{ results: PushResult[]; writes: StoredRow[]; sequence: number }> {
  const checked = rows.map(checkRow)
  const keys = [...new Set(checked.flatMap((row) => (row.ok ? rowKey(row.value) : [])))]
  const found = keys.length > 0 ? await ledger.read(keys) : []
  const stored = new Map(keys.map((key, index) => [key, found[index]]))
  const writes = new Map<string, StoredRow>()
  let { sequence } = ledger

  const results = checked.map((check): PushResult => {
    if (!check.ok) return { outcome: 'refused', reason: check.reason }
    const row = check.value
    const key = rowKey(row)
    const current = writes.get(key) ?? stored.get(key)
    if (row.stamp > highestStampAfter(current)) {
      return { outcome: 'refused', reason: 'row.stamp (too_big)' }
    }
    if (current && !isNewer(row, current)) return { outcome: 'stale' }
    sequence += 1
    writes.set(key, { ...row, seq: sequence })
    return { outcome: 'saved' }
  })
  return { results, writes: [...writes.values()], sequence }
}

/** `stored` is the first `PULL_LIMIT` records after `cursor`, by sequence. */
export function pullPage(
  stored: readonly StoredRow[],
  cursor: number,
): { rows: Row[]; cursor: number; more: boolean } {
  return {
    rows: stored.map(bareRow),
    cursor: stored.at(-1)?.seq ?? cursor,
    more: stored.length >= PULL_LIMIT,
  }
}
