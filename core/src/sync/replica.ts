/** The app's side of one owner's data: edits go in, and a home and a status come out. */
import type { Home } from '../domain/home'
import type { Change } from '../domain/records'
import { bookmarkOf } from './bookmark'
import { isStorable } from './format'
import { LocalStore } from './localStore'
import { checkChange, isSameJson } from './rows'
import { nextVersion } from './stamps'
import type { Device, Replica, ReplicaStatus } from './types'

const NOTE = 'note:'

/** Drops undefined fields, which the callable SDK would send as nulls. */
function asJson({ kind, data }: Change): Change {
  const change = { kind, data: JSON.parse(JSON.stringify(data)) } as Change
  if (!isStorable(change)) throw new TypeError(`A ${kind} record lacks a required field.`)
  return change
}

function haveSameFields<T extends object>(a: T, b: T | undefined): b is T {
  return b !== undefined && (Object.keys(a) as (keyof T)[]).every((key) => a[key] === b[key])
}

export class DeviceReplica implements Replica {
  readonly store: LocalStore
  private readonly listeners = new Set<() => void>()
  private lastStatus?: ReplicaStatus
  private announced?: object

  constructor(
    private readonly device: Device,
    readonly owner: string,
  ) {
    this.store = new LocalStore(device, owner, () => this.announce())
  }

  static of(replica: Replica): DeviceReplica {
    if (replica instanceof DeviceReplica) return replica
    throw new TypeError('Needs a replica that came from openReplica.')
  }

  home = (): Home => this.store.table.home()

  status = (): ReplicaStatus => {
    const { table, queue } = this.store
    const { setAside, syncedAt } = bookmarkOf(this.store)
    const status: ReplicaStatus = {
      waiting: table.waiting.size,
      refused: table.refused(),
      saveBlocked: queue.blocked,
      setAside,
      pulledOnce: syncedAt !== null,
      syncedAt,
    }
    return haveSameFields(status, this.lastStatus) ? this.lastStatus : (this.lastStatus = status)
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  write = (changes: readonly Change[]): void => {
    const { offset } = bookmarkOf(this.store)
    for (const given of changes.map(asJson)) {
      const check = checkChange(given.kind, given.data)
      const change = check.ok ? check.value : given
      const previous = this.store.table.find(change)
      // Saving a record unchanged must not outrank a real edit that was made elsewhere.
      if (previous && isSameJson(previous.data, change.data)) continue
      const version = nextVersion(this.device, offset, previous)
      this.store.put({ ...change, ...version }, check.ok ? 'waiting' : 'refused')
    }
    this.announce()
  }

  note = (name: string): unknown => this.store.values.get(NOTE + name)

  setNote = (name: string, value: unknown): void => {
    this.store.setValue(NOTE + name, value)
    this.announce()
  }

  saved = (): Promise<boolean> => this.store.queue.flush()

  /** Calls the listeners if anything that they can see has changed. */
  announce(): void {
    const visible = { home: this.home(), status: this.status(), values: this.store.values }
    if (haveSameFields<object>(visible, this.announced)) return
    this.announced = visible
    for (const listener of [...this.listeners]) listener()
  }
}
