/** The device's time, zone and ids, in the form that core asks for. */
import { dayOf, type Moment } from '@sunpatch/core'
import { randomUUID } from 'expo-crypto'
import { useSyncExternalStore } from 'react'

export function moment(): Moment {
  const at = Date.now()
  return { at, date: dayOf(at), newId: randomUUID }
}

export function timezone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone
}

const LOOK_EVERY_MS = 250

function watchClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, LOOK_EVERY_MS)
  return () => clearInterval(interval)
}

/** Renders again whenever what `read` makes of the time changes. */
export function useClock<T extends string | number | boolean>(read: (now: number) => T): T {
  return useSyncExternalStore(watchClock, () => read(Date.now()))
}
