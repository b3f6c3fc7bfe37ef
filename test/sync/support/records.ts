/** Valid records, numbered so that a test can name them. */
import { shiftDay, type Change, type Home, type Step } from '@sunpatch/core'

const AT = Date.UTC(2026, 8, 15, 12)

export function idOf(number: number) {
  return `5f0c7a1e-3b2d-4c8e-9a41-${String(number).padStart(12, '0')}`
}

export function room(number: number, name = `Room ${number}`) {
  return { kind: 'room', data: { id: idOf(number), name, kind: 'other', createdAt: AT } } as const
}

export function rooms(count: number) {
  return Array.from({ length: count }, (_, number) => room(number))
}

export function roomNames(home: Home) {
  return home
    .all('room')
    .map(({ name }) => name)
    .sort()
}

export function task(number: number, title = `Task ${number}`) {
  const fields = { roomId: idOf(number % 6), source: 'typed', archived: false } as const
  return { kind: 'task', data: { id: idOf(number), title, ...fields, createdAt: AT } } as const
}

export function step(number: number, fields: Partial<Step> = {}) {
  const data: Step = {
    id: idOf(number),
    taskId: idOf(Math.floor(number / 5)),
    text: `Carry the cups by the bed to the sink ${number}`,
    minutes: 3,
    visualImpact: 3,
    order: (number % 5) * 2 ** 20,
    round: 0,
    createdAt: AT,
    ...fields,
  }
  return { kind: 'step', data } as const
}

export function answer(id: string, value: string) {
  return { kind: 'answer', data: { id, value } } as const
}

export function session(id: string, stepsDone: number, date = '2026-09-15') {
  const data = { id, kind: 'free', date, startedAt: AT, stepsDone, minutesSpent: 3 } as const
  return { kind: 'session', data } as const
}

/** The three records of the nth tick, at five ticks a day. */
export function ticked(number: number, stepNumber: number): Change[] {
  const day = Math.floor(number / 5)
  const lastTick = { id: idOf(number), at: AT + number, date: shiftDay('2024-01-01', day) }
  const done = step(stepNumber, { lastTick })
  const { id: stepId, text, minutes } = done.data
  const data = { ...lastTick, sessionId: idOf(day), stepId, text, minutes, roomName: 'Bedroom' }
  return [done, { kind: 'tick', data }, session(idOf(day), (number % 5) + 1, lastTick.date)]
}

/** Six rooms, a task for every five steps, and their history. Each record appears once. */
export function homeWithHistory(steps: number, ticks: number): Change[] {
  const changes = [
    ...rooms(6),
    ...Array.from({ length: steps / 5 }, (_, number) => task(number)),
    ...Array.from({ length: steps }, (_, number) => step(number)),
    ...Array.from({ length: ticks }, (_, number) => ticked(number, number % steps)).flat(),
  ]
  return [...new Map(changes.map((change) => [change.kind + change.data.id, change])).values()]
}
