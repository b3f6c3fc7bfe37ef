/** One owner's records and named values: changed in memory at once, and in storage soon after. */
import type { Row } from '../domain/records'
import { Folder, type Save } from './folder'
import type { Entry, EntryState } from './format'
import { prefixOf } from './keys'
import { RecordTable } from './recordTable'
import { isHistory, isSameJson } from './rows'
import { SaveQueue } from './saveQueue'
import type { Device } from './types'

/** Old history is decoded once the first screen is up, in slices that do not hold up a tap. */
const UNPACKING = { firstAfterMs: 300, thenEveryMs: 10, shelves: 8 }
const NOT_SHELVED = 2 ** 32

export class LocalStore {
  table = new RecordTable()
  values = new Map<string, unknown>()
  folder: Folder
  closed = false
  readonly queue: SaveQueue

  constructor(
    private readonly device: Device,
    private readonly owner: string,
    private readonly onChange: () => void,
  ) {
    this.folder = new Folder(device.storage, prefixOf([], owner))
    this.queue = new SaveQueue(device, { store: (saves) => this.store(saves), onSettled: onChange })
  }

  load(): Promise<void> {
    return this.queue.inTurn(() => this.readStorage())
  }

  put(row: Row, state: EntryState): void {
    if (this.closed) return
    const previous = this.table.find(row)
    const data = previous && isSameJson(previous.data, row.data) ? previous.data : row.data
    const shelf = previous?.shelf ?? this.folder.reserve(row.kind)
    const entry = { kind: row.kind, data, stamp: row.stamp, tie: row.tie, state, shelf } as Entry
    this.table.put(entry)
    this.queue.add(entry)
  }

  /** For rows whose order does not matter: each shelf is then written once. */
  putByShelf(rows: readonly Row[], state: EntryState): void {
    const shelfOf = (row: Row): number =>
      this.table.find(row)?.shelf ?? NOT_SHELVED + Number(isHistory(row.kind))
    rows
      .map((row) => ({ row, shelf: shelfOf(row) }))
      .sort((a, b) => a.shelf - b.shelf)
      .forEach(({ row }) => this.put(row, state))
  }

  setValue(name: string, value: unknown): void {
    if (this.closed || isSameJson(this.values.get(name), value)) return
    // A new map tells the replica that something changed. There are only a handful of values.
    this.values = new Map(this.values).set(name, value)
    this.queue.add({ name, value })
  }

  /** Forgets everything and takes no more. Resolves when the last write has ended. */
  async close(): Promise<void> {
    this.closed = true
    this.queue.takeAll()
    this.table = new RecordTable()
    this.values = new Map()
    await this.queue.flush()
  }

  private async store(saves: readonly Save[]): Promise<boolean> {
    if (await this.folder.write(saves)) return true
    await this.readStorage()
    return false
  }

  /** Starts again from what is stored, then puts back on top whatever was still to be saved. */
  private async readStorage(): Promise<void> {
    const { storage } = this.device
    const keys = await storage.getAllKeys()
    const folder = await new Folder(storage, prefixOf(keys, this.owner)).read(keys)
    if (this.closed) return
    // A queued cursor would vouch for records that storage no longer holds.
    const dropValues = this.folder.isMissingFrom(folder)
    this.folder = folder
    this.table = new RecordTable(folder)
    this.values = new Map(Array.from(folder.named, ([name, { value }]) => [name, value]))
    for (const save of this.queue.takeAll()) {
      if ('shelf' in save && !this.table.hasNewer(save)) this.put(save, save.state)
      if ('name' in save && !dropValues) this.setValue(save.name, save.value)
    }
    if (folder.packed.size > 0) this.unpackAfter(UNPACKING.firstAfterMs)
    this.onChange()
  }

  private unpackAfter(ms: number): void {
    const { table, folder } = this
    this.device.after(ms, () => {
      if (table !== this.table) return
      table.unpack(undefined, UNPACKING.shelves)
      if (folder.packed.size > 0) this.unpackAfter(UNPACKING.thenEveryMs)
      else this.onChange()
    })
  }
}
