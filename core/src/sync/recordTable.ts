/** The records in memory, with the ones that the server lacks kept at hand. */
import { createHomeIndex, type Home } from '../domain/home'
import type { Change, RecordKind, Row } from '../domain/records'
import type { Entry } from './format'
import { isSameJson, RECORD_KINDS } from './rows'
import { isNewer } from './stamps'

const NONE: readonly Change[] = []

export class RecordTable {
  /** Oldest write first. */
  readonly waiting = new Set<Entry>()
  private readonly turnedDown = new Set<Entry>()
  private readonly index = createHomeIndex()
  private readonly byKind = Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, new Map()]),
  ) as Record<RecordKind, Map<string, Entry>>
  private homeView?: Home
  private refusedView?: readonly Change[] = NONE

  /** A record is on two shelves if two tabs added it, or a shelf was set aside for a time. */
  constructor(shelves: Iterable<readonly Entry[]> = []) {
    for (const shelf of shelves) {
      for (const entry of shelf) if (!this.hasNewer(entry)) this.put(entry)
    }
  }

  find({ kind, data }: Change): Entry | undefined {
    return this.byKind[kind].get(data.id)
  }

  hasNewer(row: Row): boolean {
    const known = this.find(row)
    return known !== undefined && isNewer(known, row)
  }

  /** Whether a row from the server changes anything. Between equal versions, the server's wins. */
  isNews(row: Row): boolean {
    const known = this.find(row)
    if (!known || isNewer(row, known)) return true
    return !isNewer(known, row) && (known.state !== 'synced' || !isSameJson(known.data, row.data))
  }

  all(): Entry[] {
    return RECORD_KINDS.flatMap((kind) => [...this.byKind[kind].values()])
  }

  put(entry: Entry): void {
    const previous = this.find(entry)
    this.byKind[entry.kind].set(entry.data.id, entry)
    if (previous) this.waiting.delete(previous)
    if (previous && this.turnedDown.delete(previous)) this.refusedView = undefined
    if (entry.state === 'waiting') this.waiting.add(entry)
    if (entry.state === 'refused') {
      this.turnedDown.add(entry)
      this.refusedView = undefined
    }
    if (previous?.data !== entry.data) {
      this.index.put(entry)
      this.homeView = undefined
    }
  }

  home(): Home {
    return (this.homeView ??= this.index.view())
  }

  refused(): readonly Change[] {
    return (this.refusedView ??= Array.from(
      this.turnedDown,
      ({ kind, data }) => ({ kind, data }) as Change,
    ))
  }
}
