/** Which of two writes of one record wins. */
import type { Row } from '../domain/records'
import type { Device } from './types'

export type Version = Pick<Row, 'stamp' | 'tie'>

/** The start of the year 10000. No clock counts for more. */
const LAST_CLOCK_STAMP = 253_402_300_800_000
/** More edits of one record than a device makes between two syncs. */
const STAMP_HEADROOM = 1_000_000
const TIE_CHOICES = 36 ** 6

/** Newer than nothing, not even itself, so the server takes it only for a record that it lacks. */
export const IF_ABSENT: Version = { stamp: 0, tie: '' }

export function isNewer(a: Version, b: Version): boolean {
  return a.stamp === b.stamp ? a.tie > b.tie : a.stamp > b.stamp
}

/** `offset` is null until the server has been heard from, and until then the clock is ignored. */
export function nextVersion(device: Device, offset: number | null, previous?: Version): Version {
  const clock = offset === null ? 0 : Math.min(Math.floor(device.now() + offset), LAST_CLOCK_STAMP)
  return {
    stamp: Math.max(clock, (previous?.stamp ?? 0) + 1),
    tie: Math.floor(device.random() * TIE_CHOICES).toString(36),
  }
}

/** The limit follows the stored stamp, so whatever is accepted leaves room for later edits. */
export function highestStampAfter(stored?: Version): number {
  return Math.max(LAST_CLOCK_STAMP, stored?.stamp ?? 0) + STAMP_HEADROOM
}

/**
 * The server read its clock between `sentAt` and `receivedAt`. A known offset that agrees with
 * that is kept, so that one slow reply does not set this device's edits back behind another's.
 */
export function clockOffset(
  known: number | null,
  serverTime: number,
  sentAt: number,
  receivedAt: number,
): number {
  const least = serverTime - receivedAt
  return known !== null && known >= least && known <= serverTime - sentAt ? known : least
}
