/** The text of a stored value: a shelf of records, or one named value. */
import { z } from 'zod/v3'
import { RECORD_SCHEMAS, type Change, type Row } from '../domain/records'
import type { Day } from '../domain/values'
import { isHistory, RECORD_KINDS } from './rows'

export const SHELF_SIZE = 50

const FORMAT = 1
const STATES = ['synced', 'waiting', 'refused'] as const
/** A stored row starts with its shape's index, its stamp, its tie and its state's index. */
const HEAD = 4
const UNTIL = /^,"until":"(\d{4}-\d\d-\d\d)"}$/
const UNTIL_LENGTH = ',"until":"0000-00-00"}'.length

export type EntryState = (typeof STATES)[number]

/** A record on the device. `shelf` is the number of the key that holds it. */
export type Entry = Row & { state: EntryState; shelf: number }

export interface Named {
  name: string
  value: unknown
}

/** A kind and its field names, which a shelf spells out once for all the rows that share them. */
type Shape = [kind: string, ...fields: string[]]

const REQUIRED_FIELDS = new Map<string, string[]>(
  RECORD_KINDS.map((kind) => [
    kind,
    Object.entries(RECORD_SCHEMAS[kind].shape).flatMap(([field, schema]) =>
      schema instanceof z.ZodOptional ? [] : field,
    ),
  ]),
)

function shapeOf({ kind, data }: Change): Shape {
  return [kind, ...Object.keys(data)]
}

function isShape(shape: unknown): shape is Shape {
  if (!Array.isArray(shape)) return false
  return REQUIRED_FIELDS.get(shape[0])?.every((field) => shape.includes(field, 1)) ?? false
}

/** Whether a shelf that held this record could be read back. */
export function isStorable(change: Change): boolean {
  return isShape(shapeOf(change)) && typeof change.data.id === 'string'
}

export function encodeNamed({ name, value }: Named): string {
  return JSON.stringify({ format: FORMAT, name, value })
}

/** The latest day on a shelf that is full of synced history. Other shelves have none. */
function lastDayOn(entries: readonly Entry[]): Day | undefined {
  if (entries.length < SHELF_SIZE) return undefined
  let last = ''
  for (const { kind, data, state } of entries) {
    if (state !== 'synced' || !isHistory(kind) || !('date' in data)) return undefined
    if (data.date > last) last = data.date
  }
  return last
}

/** Reads that day without parsing the shelf. It comes last, so a text cut short has none. */
export function peekLastDay(text: string): Day | undefined {
  return UNTIL.exec(text.slice(-UNTIL_LENGTH))?.[1]
}

export function encodeShelf(entries: readonly Entry[]): string {
  const shapes: Shape[] = []
  const rows = entries.map((entry) => {
    const shape = shapeOf(entry)
    let index = shapes.findIndex(
      (known) => known.length === shape.length && known.every((field, at) => field === shape[at]),
    )
    if (index < 0) index = shapes.push(shape) - 1
    const head: unknown[] = [index, entry.stamp, entry.tie, STATES.indexOf(entry.state)]
    return head.concat(Object.values(entry.data))
  })
  return JSON.stringify({ format: FORMAT, shapes, rows, until: lastDayOn(entries) })
}

/** Records were fully checked on their way in, so a launch pays only for a check of their outline. */
function decodeRow(row: unknown, shapes: readonly Shape[], shelf: number): Entry | undefined {
  if (!Array.isArray(row)) return undefined
  const shape = shapes[row[0]]
  const state = STATES[row[3]]
  if (!shape || !state || row.length !== HEAD + shape.length - 1) return undefined
  const data: Record<string, unknown> = {}
  for (let at = 1; at < shape.length; at++) data[shape[at] as string] = row[HEAD + at - 1]
  if (typeof row[1] !== 'number' || typeof row[2] !== 'string' || typeof data.id !== 'string') {
    return undefined
  }
  return { kind: shape[0], data, stamp: row[1], tie: row[2], state, shelf } as Entry
}

function parseObject(text: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(text))
  } catch {
    return {}
  }
}

/** Undefined when the text is damaged, or from a newer release. */
export function decode(text: string, shelf: number): Entry[] | Named | undefined {
  const { format, name, value, shapes, rows } = parseObject(text)
  if (format !== FORMAT) return undefined
  if (typeof name === 'string') return { name, value }
  if (!Array.isArray(rows) || !Array.isArray(shapes) || !shapes.every(isShape)) return undefined
  const entries = rows.map((row) => decodeRow(row, shapes, shelf))
  return entries.includes(undefined) ? undefined : (entries as Entry[])
}
