/** Direct access to a stack's emulators, for commands and tests that look behind the functions. */
import type { StoredRow } from '@sunpatch/core'
import { recordsOf } from '@sunpatch/functions/documents'
import { initializeApp } from 'firebase-admin/app'
import { emulatorClientEnv } from '../scripts/lib/emulatorSettings'
import type { Stack } from '../scripts/lib/stack'

export function connectAdmin(stack: Stack): void {
  Object.assign(process.env, emulatorClientEnv(stack))
  initializeApp()
}

/** An account's records as Firestore holds them, oldest write first. */
export async function readRecords(userId: string): Promise<StoredRow[]> {
  const { docs } = await recordsOf(userId).orderBy('seq').get()
  return docs.map((record) => record.data())
}
