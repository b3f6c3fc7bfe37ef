/** What the test stack's Firestore holds, read and set from behind the functions. */
import type { RecordKind, RecordOf } from '@sunpatch/core'
import { userDocument } from '@sunpatch/functions/documents'
import { connectAdmin, readRecords } from '../../dev/functions/admin'
import type { Account } from '../../dev/functions/client'
import type { ModelMode } from '../../dev/functions/modelSwitch'
import { switchModel } from '../../dev/functions/modelSwitch'
import { LOOPBACK, PROJECT_ID } from '../../dev/ports'
import { chosenStack, TEST_OFFSET } from '../../dev/scripts/lib/stack'

export type User = Pick<Account, 'userId'>

const stack = chosenStack(TEST_OFFSET)
connectAdmin(stack)

/** A user's records of one kind, removed ones included, oldest write first. */
export async function serverRecords<K extends RecordKind>({ userId }: User, kind: K) {
  const rows = await readRecords(userId)
  return rows.filter((row) => row.kind === kind).map((row) => row.data as RecordOf<K>)
}

export async function userDocumentOf({ userId }: User) {
  return (await userDocument(userId).get()).data()
}

export async function aiCallsOf(user: User) {
  const byDay = (await userDocumentOf(user))?.aiCalls ?? {}
  return Object.values(byDay).reduce((sum, calls) => sum + calls, 0)
}

/** Other users' calls are answered as before, so tests can run side by side. */
export function switchModelFor({ userId }: User, mode: ModelMode) {
  return switchModel(mode, userId)
}

/** Every document, in any collection, with this text in its path or fields. Each has its `updateTime`. */
export async function documentsMentioning(text: string) {
  const database = `projects/${PROJECT_ID}/databases/(default)`
  const response = await fetch(
    `http://${LOOPBACK}:${stack.ports.firestore}/v1/${database}/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  )
  const found = (await response.json()) as { document?: { name: string } }[]
  return found
    .flatMap(({ document }) => document ?? [])
    .filter((document) => JSON.stringify(document).includes(text))
}
