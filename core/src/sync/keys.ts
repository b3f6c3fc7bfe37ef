/** Whose each storage key is. An owner's keys share a prefix, and end in a number. */
import type { KeyValueStore } from '../ports/storage'
import { GUEST } from './types'

const GUEST_PREFIX = /^sunpatch\/guest\/\d+\//
const CLAIM = 'claimedBy/'

/** The numbers in use under a prefix, rising. */
export function numbersUnder(keys: readonly string[], prefix: string): number[] {
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .filter(Number.isSafeInteger)
    .sort((a, b) => a - b)
}

/** The key whose presence gives the signed-out data under a prefix to one user. */
export function claimKey(prefix: string, owner: string): string {
  return prefix + CLAIM + encodeURIComponent(owner)
}

export function isClaimed(keys: readonly string[], prefix: string): boolean {
  return keys.some((key) => key.startsWith(prefix + CLAIM))
}

function guestPrefixes(keys: readonly string[]): string[] {
  return [...new Set(keys.flatMap((key) => GUEST_PREFIX.exec(key) ?? []))].sort()
}

export function prefixesClaimedBy(keys: readonly string[], owner: string): string[] {
  return guestPrefixes(keys).filter((prefix) => keys.includes(claimKey(prefix, owner)))
}

/** While claimed data waits to be cleared, the next guest starts afresh beside it. */
export function prefixOf(keys: readonly string[], owner: string): string {
  if (owner !== GUEST) return `sunpatch/user/${encodeURIComponent(owner)}/`
  const inUse = guestPrefixes(keys)
  let free = 0
  while (inUse.includes(`sunpatch/guest/${free}/`)) free += 1
  return inUse.find((prefix) => !isClaimed(keys, prefix)) ?? `sunpatch/guest/${free}/`
}

/** AsyncStorage rejects an empty list of keys. */
export async function removeKeys(storage: KeyValueStore, keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys)
}
