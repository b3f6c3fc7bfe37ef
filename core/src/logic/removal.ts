/** Removing rooms, tasks and steps, and bringing back exactly what one removal took. */
import type { Home } from '../domain/home'
import type { Change, Room, Step, Task } from '../domain/records'
import type { Day } from '../domain/values'
import { dayOf, shiftDay, type Moment } from './days'
import { isKept } from './progress'
import { findRoom } from './rooms'

export const RESTORE_DAYS = 30

type Removable = Extract<Change, { kind: 'room' | 'task' | 'step' }>

export interface Removal {
  id: string
  changes: Change[]
}

export interface RemovedItem {
  removalId: string
  kind: Removable['kind']
  name: string
  /** How many more records went with it. */
  others: number
  deletedAt: number
}

function marked(records: readonly Removable[], deletedAt?: number, removalId?: string): Change[] {
  return records.map(
    ({ kind, data }) => ({ kind, data: { ...data, deletedAt, removalId } }) as Removable,
  )
}

function remove(records: readonly Removable[], now: Moment): Removal {
  const id = now.newId()
  return { id, changes: marked(records, now.at, id) }
}

/** It reads the room again, since a sync may have changed it while the user was confirming. */
export function removeRoom(home: Home, shown: Room, now: Moment): Removal {
  const room = home.get('room', shown.id) ?? shown
  const tasks = home.tasksIn(room.id).filter(isKept)
  return remove(
    [...tasks.map((data) => ({ kind: 'task' as const, data })), { kind: 'room', data: room }],
    now,
  )
}

export function removeTask(home: Home, shown: Task, now: Moment): Removal {
  const task = home.get('task', shown.id) ?? shown
  const { id, changes } = remove([{ kind: 'task', data: task }], now)
  const room = home.get('room', task.roomId)
  // A room that shows only because of its tasks must not vanish along with the last one.
  const keepRoom = room && !isKept(room) ? marked([{ kind: 'room', data: room }]) : []
  return { id, changes: [...keepRoom, ...changes] }
}

export function removeSteps(steps: readonly Step[], now: Moment): Removal {
  return remove(
    steps.map((data) => ({ kind: 'step', data })),
    now,
  )
}

function removedRecords(home: Home): Removable[] {
  return (['room', 'task', 'step'] as const).flatMap((kind) =>
    home
      .all(kind)
      .filter((data) => !isKept(data))
      .map((data) => ({ kind, data }) as Removable),
  )
}

export function restore(home: Home, removalId: string): Change[] {
  return marked(removedRecords(home).filter(({ data }) => data.removalId === removalId))
}

/** One item for each removal, newest first. Steps wait out of sight while their task is removed. */
export function recentlyRemoved(home: Home, today: Day): RemovedItem[] {
  const earliest = shiftDay(today, -RESTORE_DAYS)
  const items = new Map<string, RemovedItem>()
  for (const { kind, data } of removedRecords(home)) {
    const { removalId, deletedAt = 0 } = data
    if (!removalId || dayOf(deletedAt) < earliest) continue
    if (kind === 'room' && findRoom(home, data.id)) continue
    if (kind === 'step' && !isKept(home.get('task', data.taskId) ?? data)) continue
    const first = items.get(removalId)
    const name = kind === 'room' ? data.name : kind === 'task' ? data.title : data.text
    if (first) first.others += 1
    else items.set(removalId, { removalId, kind, name, others: 0, deletedAt })
  }
  return [...items.values()].sort((a, b) => b.deletedAt - a.deletedAt)
}
