/** AsyncStorage in memory, with its limits, and a gate at which a test can hold or fail a call. */
import type { KeyValueStore } from '@sunpatch/core'

/** Android cannot read back a larger value. */
const VALUE_LIMIT = 2 * 1024 * 1024

export class MemoryStorage implements KeyValueStore {
  /** In characters, keys included. */
  capacity = Infinity
  /** Each call takes effect once this resolves. */
  gate: (call: keyof KeyValueStore) => Promise<void> | void = () => {}
  readonly written: { key: string; length: number }[] = []

  constructor(readonly values = new Map<string, string>()) {}

  get size() {
    let size = 0
    for (const [key, value] of this.values) size += key.length + value.length
    return size
  }

  async getAllKeys() {
    await this.gate('getAllKeys')
    return [...this.values.keys()]
  }

  async multiGet(keys: readonly string[]) {
    await this.gate('multiGet')
    if (keys.length === 0) throw new Error('Needs at least one key')
    return keys.map((key) => [key, this.values.get(key) ?? null] as const)
  }

  async setItem(key: string, value: string) {
    await this.gate('setItem')
    const growth = value.length - (this.values.get(key)?.length ?? -key.length)
    const overflows = this.capacity < Infinity && this.size + growth > this.capacity
    if (overflows || value.length > VALUE_LIMIT) throw new Error('The disk is full')
    this.values.set(key, value)
    this.written.push({ key, length: value.length })
  }

  /** Not atomic, as on iOS and the web. */
  async multiRemove(keys: readonly string[]) {
    if (keys.length === 0) throw new Error('Needs at least one key')
    for (const key of keys) {
      await this.gate('multiRemove')
      this.values.delete(key)
    }
  }
}
