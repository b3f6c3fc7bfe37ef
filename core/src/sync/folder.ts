/**
 * What storage holds under one prefix. Records fill shelves in the order they arrive and stay
 * there, so a save costs the same at any size, and a first pull writes each shelf about once.
 */
import type { RecordKind } from '../domain/records'
import type { Day } from '../domain/values'
import type { KeyValueStore } from '../ports/storage'
import { decode, encodeNamed, encodeShelf, peekLastDay, SHELF_SIZE } from './format'
import type { Entry, Named } from './format'
import { numbersUnder } from './keys'
import { isHistory } from './rows'

export type Save = Entry | Named

/** Saves with the same place go into the same stored value. */
export function placeOf(save: Save): string | number {
  return 'name' in save ? save.name : save.shelf
}

export class Folder {
  /** Keys whose values cannot be read. They stay as they are, and their numbers are not reused. */
  readonly setAside: string[] = []
  /** By key number, as last read or written. */
  readonly shelves = new Map<number, Entry[]>()
  /** Shelves of history that are still text, each with its latest day. */
  readonly packed = new Map<number, Day>()
  readonly named = new Map<string, { number: number; value: unknown }>()
  private readonly texts = new Map<number, string>()
  private nextNumber = 0
  /** The shelf that is being filled with history (true), and the one for the rest. */
  private readonly filling = new Map<boolean, { number: number; size: number }>()

  constructor(
    private readonly storage: KeyValueStore,
    readonly prefix: string,
  ) {}

  async read(keys: readonly string[]): Promise<this> {
    const numbers = numbersUnder(keys, this.prefix)
    if (numbers.length === 0) return this
    const texts = new Map(await this.storage.multiGet(numbers.map((n) => this.prefix + n)))
    for (const number of numbers) {
      const text = texts.get(this.prefix + number) ?? ''
      this.texts.set(number, text)
      this.nextNumber = number + 1
      const lastDay = peekLastDay(text)
      if (lastDay) this.packed.set(number, lastDay)
      else this.decodeValue(number)
    }
    for (const [number, { 0: first, length: size }] of this.shelves) {
      if (first) this.filling.set(isHistory(first.kind), { number, size })
    }
    return this
  }

  /** Decodes the packed shelves that reach the day `from`, or the first `limit` of them. */
  unpack(from: Day = '', limit = Infinity): Entry[][] {
    const shelves: Entry[][] = []
    for (const [number, lastDay] of this.packed) {
      if (lastDay < from) continue
      this.packed.delete(number)
      this.decodeValue(number)
      if (shelves.push(this.shelves.get(number) ?? []) === limit) break
    }
    return shelves
  }

  /** Whether a value that was stored has gone, as when a browser's site data is cleared. */
  isMissingFrom(later: Folder): boolean {
    return [...this.texts.keys()].some((number) => !later.texts.has(number))
  }

  /** Reserves room for a new record, and gives the shelf's number. */
  reserve(kind: RecordKind): number {
    const last = this.filling.get(isHistory(kind))
    const shelf = last && last.size < SHELF_SIZE ? last : { number: this.nextNumber++, size: 0 }
    this.filling.set(isHistory(kind), shelf)
    shelf.size += 1
    return shelf.number
  }

  /**
   * Stores saves that share a place, in one write. If another tab has changed that value since it
   * was read, writes nothing and gives false: the folder must then be read anew.
   */
  async write(saves: readonly Save[]): Promise<boolean> {
    const { number, text } = this.merge(saves)
    const [found] = await this.storage.multiGet([this.prefix + number])
    if ((found?.[1] ?? undefined) !== this.texts.get(number)) return false
    await this.storage.setItem(this.prefix + number, text)
    this.texts.set(number, text)
    return true
  }

  private decodeValue(number: number): void {
    const content = decode(this.texts.get(number) ?? '', number)
    if (Array.isArray(content)) this.shelves.set(number, content)
    else if (content) this.named.set(content.name, { number, value: content.value })
    else {
      this.texts.delete(number)
      this.setAside.push(this.prefix + number)
    }
  }

  private merge(saves: readonly Save[]): { number: number; text: string } {
    const last = saves.at(-1) as Save
    if ('name' in last) {
      const number = this.named.get(last.name)?.number ?? this.nextNumber++
      this.named.set(last.name, { number, value: last.value })
      return { number, text: encodeNamed(last) }
    }
    const shelf = this.shelves.get(last.shelf) ?? []
    for (const entry of saves as readonly Entry[]) {
      const at = shelf.findIndex(
        ({ kind, data }) => kind === entry.kind && data.id === entry.data.id,
      )
      shelf[at < 0 ? shelf.length : at] = entry
    }
    this.shelves.set(last.shelf, shelf)
    return { number: last.shelf, text: encodeShelf(shelf) }
  }
}
