/** The full check of a record, made on every write, push and pull. */
import { z } from 'zod/v3'
import { RECORD_SCHEMAS, type Change, type RecordKind, type Row } from '../domain/records'

type Checked<T> = { ok: true; value: T } | { ok: false; reason: string }

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as [RecordKind, ...RecordKind[]]

const envelope = z
  .object({
    kind: z.enum(RECORD_KINDS),
    data: z.unknown(),
    stamp: z.number().int().min(0).safe(),
    tie: z.string().regex(/^[\w-]{0,40}$/),
  })
  .strict()

/** For a checked record, a safe Firestore document id. */
export function rowKey({ kind, data }: Change): string {
  return `${kind}_${data.id}`
}

/** The kinds that pile up day by day, of which a launch needs only the latest. */
export function isHistory(kind: RecordKind): boolean {
  return kind === 'tick' || kind === 'session'
}

/** Zod's own messages quote the input, which can be any size. */
function refusal(part: string, { issues: [issue] }: z.ZodError): Checked<never> {
  return { ok: false, reason: `${[part, ...(issue?.path ?? [])].join('.')} (${issue?.code})` }
}

/** The checked copy has its fields in the schema's order, so equal content gives equal JSON. */
export function checkChange(kind: RecordKind, data: unknown): Checked<Change> {
  const parsed = RECORD_SCHEMAS[kind].safeParse(data)
  if (!parsed.success) return refusal(kind, parsed.error)
  return { ok: true, value: { kind, data: parsed.data } as Change }
}

export function checkRow(row: unknown): Checked<Row> {
  const parsed = envelope.safeParse(row)
  if (!parsed.success) return refusal('row', parsed.error)
  const { kind, data, stamp, tie } = parsed.data
  const change = checkChange(kind, data)
  return change.ok ? { ok: true, value: { ...change.value, stamp, tie } } : change
}

/** Leaves out what only the device or only the server keeps beside a row. */
export function bareRow({ kind, data, stamp, tie }: Row): Row {
  return { kind, data, stamp, tie } as Row
}

export function isSameJson(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b)
}
