/** Everything a user has stored, as one JSON document with derived status and readable times. */
import type { Entitlement } from '../domain/entitlement'
import type { Home } from '../domain/home'
import type { Moment } from './days'
import { isKept, progressOf } from './progress'

export interface ExportOwner {
  id: string | null
  email: string | null
  timezone: string
  entitlement: Entitlement | null
}

function readableTimes(key: string, value: unknown): unknown {
  return typeof value === 'number' && /(^a|A)t$/.test(key) ? new Date(value).toISOString() : value
}

export function exportHome(
  home: Home,
  { entitlement, ...owner }: ExportOwner,
  now: Moment,
): string {
  const progress = home.all('task').map((task) => progressOf(home, task, now.date))
  const done = new Set(
    progress.flatMap(({ steps, openSteps }) => steps.filter((step) => !openSteps.includes(step))),
  )
  const document = {
    format: 'sunpatch-export',
    version: 1,
    exportedAt: now.at,
    user: { ...owner, energyDefault: home.get('profile', 'profile')?.energyDefault },
    entitlement,
    answers: home.all('answer').map(({ id, value }) => ({ questionKey: id, value })),
    reminders: home.get('reminder', 'reminder') ?? null,
    rooms: home.all('room'),
    tasks: progress.map(({ task, status, doneAt }) => ({ ...task, status, doneAt })),
    steps: home.all('step').map((step) => ({
      ...step,
      done: done.has(step),
      doneAt: done.has(step) ? step.lastTick?.at : undefined,
    })),
    ticks: home.all('tick').filter(isKept),
    sessions: home.all('session'),
    plans: home.all('plan'),
    scans: home.all('scan'),
  }
  return JSON.stringify(document, readableTimes, 2)
}
