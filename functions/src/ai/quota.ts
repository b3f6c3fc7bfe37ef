/** Counts AI calls on the user document, per UTC day. */
import { setTimeout as sleep } from 'node:timers/promises'
import { FieldPath, FieldValue, GrpcStatus } from 'firebase-admin/firestore'
import { activeUser } from '../account/activeUser'
import { userDocument } from '../documents'

const CALLS_PER_DAY = 60
const FIRST_PAUSE_MS = 50
const LONGEST_PAUSE_MS = 2000

interface Reservation {
  giveBack(): Promise<void>
}

/**
 * Takes one of today's calls, or gives null when none is left. Transactions on one document
 * abort each other under load, so this is a conditional update, retried after a random pause.
 */
export async function takeCall(userId: string, deadline: AbortSignal): Promise<Reservation | null> {
  for (let pause = FIRST_PAUSE_MS; ; pause = Math.min(pause * 2, LONGEST_PAUSE_MS)) {
    const snapshot = await userDocument(userId).get()
    const day = new Date().toISOString().slice(0, 10)
    const used = (await activeUser(snapshot)).aiCalls?.[day] ?? 0
    if (used >= CALLS_PER_DAY) return null

    const counted = snapshot.ref.update(
      { aiCalls: { [day]: used + 1 } },
      { lastUpdateTime: snapshot.updateTime },
    )
    if (await wasApplied(counted)) return { giveBack: () => giveBack(userId, day) }
    await sleep(Math.random() * pause, undefined, { signal: deadline })
  }
}

/** It names its own day, so a call that fails across midnight adds nothing to the new one. */
async function giveBack(userId: string, day: string): Promise<void> {
  const count = new FieldPath('aiCalls', day)
  await wasApplied(userDocument(userId).update(count, FieldValue.increment(-1)))
}

const OVERTAKEN: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
  GrpcStatus.NOT_FOUND,
]

/** False when another write, or the account's deletion, got there first. */
async function wasApplied(update: Promise<unknown>): Promise<boolean> {
  try {
    await update
    return true
  } catch (error) {
    if (error instanceof Error && 'code' in error && OVERTAKEN.includes(error.code)) return false
    throw error
  }
}
