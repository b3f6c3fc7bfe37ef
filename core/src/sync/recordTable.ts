/** The records in memory, with the ones that the server lacks kept at hand. */
import { createHomeIndex, type Home } from '../domain/home'
import type { Change, RecordKind, Row } from '../domain/records'
import type { Day } from '../domain/values'
import type { Folder } from './folder'
import type { Entry } from './format'
import { isHistory, isSameJson, RECORD_KINDS } from './rows'
import { isNewer } from './stamps'

const NONE: readonly Change[] = []

export class RecordTable {
  readonly waiting = new Set<Entry>()
  private readonly turnedDown = new Set<Entry>()
  private readonly index = createHomeIndex()
  private readonly byKind = Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, new Map()]),
  ) as Record<RecordKind, Map<string, Entry>>
  private homeView?: Home
  private refusedView?: readonly Change[] = NONE

  constructor(private readonly folder?: Folder) {
    this.takeIn(folder?.shelves.values() ?? [])
  }

  /** Whatever reads history calls this first, so nothing outside can tell that some was packed. */
  unpack(from?: Day, limit?: number): void {
    if (this.folder?.packed.size) this.takeIn(this.folder.unpack(from, limit))
  }

  find({ kind, data }: Change): Entry | undefined {
    if (isHistory(kind)) this.unpack()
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
    this.unpack()
    return RECORD_KINDS.flatMap((kind) => [...this.byKind[kind].values()])
  }

  put(entry: Entry): void {
    const previous = this.find(entry)
    this.replace(previous, entry)
    if (previous?.data !== entry.data) this.homeView = undefined
  }

  home(): Home {
    return (this.homeView ??= this.unpacking(this.index.view()))
  }

  refused(): readonly Change[] {
    return (this.refusedView ??= Array.from(
      this.turnedDown,
      ({ kind, data }) => ({ kind, data }) as Change,
    ))
  }

  /** A record is on two shelves if two tabs added it, or a shelf was set aside for a time. */
  private takeIn(shelves: Iterable<readonly Entry[]>): void {
    for (const shelf of shelves) {
      for (const entry of shelf) {
        const known = this.byKind[entry.kind].get(entry.data.id)
        if (!known || !isNewer(known, entry)) this.replace(known, entry)
      }
    }
  }

  private replace(previous: Entry | undefined, entry: Entry): void {
    this.byKind[entry.kind].set(entry.data.id, entry)
    if (previous) this.waiting.delete(previous)
    if (previous && this.turnedDown.delete(previous)) this.refusedView = undefined
    if (entry.state === 'waiting') this.waiting.add(entry)
    if (entry.state === 'refused') {
      this.turnedDown.add(entry)
      this.refusedView = undefined
    }
    if (previous?.data !== entry.data) this.index.put(entry)
  }

  private unpacking(view: Home): Home {
    const since = (from?: Day): Home => {
      this.unpack(from)
      return view
    }
    const holding = (kind: RecordKind): Home => (isHistory(kind) ? since() : view)
    return {
      get: (kind, id) => holding(kind).get(kind, id),
      all: (kind) => holding(kind).all(kind),
      tasksIn: view.tasksIn,
      stepsOf: view.stepsOf,
      ticksOn: (date) => since(date).ticksOn(date),
      sessionsOn: (date) => since(date).sessionsOn(date),
    }
  }
}
