/** Valid records as they travel, with defaults for whatever a test does not care about. */
import { randomUUID } from 'node:crypto'
import type { Room, Step, Task } from '@sunpatch/core'

const CREATED_AT = Date.UTC(2026, 8, 1)

function row<Kind extends string, Fields>(kind: Kind, fields: Fields, stamp: number) {
  return { kind, data: { id: randomUUID(), createdAt: CREATED_AT, ...fields }, stamp, tie: 'test' }
}

export function roomRow(fields: Partial<Room> = {}, stamp = 1) {
  return row('room', { name: 'Kitchen', kind: 'kitchen' as const, ...fields }, stamp)
}

export function taskRow(roomId: string, fields: Partial<Task> = {}, stamp = 1) {
  const defaults = { title: 'Clear the counter', source: 'typed', archived: false }
  return row('task', { roomId, ...defaults, ...fields }, stamp)
}

export function stepRow(taskId: string, fields: Partial<Step> = {}, stamp = 1) {
  const defaults = { text: 'Carry the mugs to the sink', minutes: 3, visualImpact: 3 }
  return row('step', { taskId, order: 0, round: 0, ...defaults, ...fields }, stamp)
}
