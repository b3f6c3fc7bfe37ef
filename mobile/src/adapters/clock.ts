/** The device's time, zone and ids, in the form that core asks for. */
import { dayOf, type Moment } from '@sunpatch/core'
import { randomUUID } from 'expo-crypto'

export function moment(): Moment {
  const at = Date.now()
  return { at, date: dayOf(at), newId: randomUUID }
}

export function timezone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone
}
