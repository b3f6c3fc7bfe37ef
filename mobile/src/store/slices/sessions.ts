import { endedSession, runSession, type Run } from '@sunpatch/core'
import { moment } from '../../adapters/clock'
import type { GetBase } from './base'

export interface SessionsSlice {
  /** Makes this the run in progress and records its Session. Any other run ends. */
  keepRun(run: Run): void
  /** Does nothing unless that run is the one in progress. */
  endRun(runId: string): void
}

export function sessionsSlice(get: GetBase): SessionsSlice {
  function endRun(runId: string): void {
    const { home, notes, write, keep } = get()
    if (notes.run?.id !== runId) return
    write([{ kind: 'session', data: endedSession(home, notes.run, moment()) }])
    keep('run', undefined)
  }

  return {
    endRun,
    keepRun(run) {
      const { home, notes, write, keep } = get()
      const now = moment()
      if (notes.run && notes.run.id !== run.id) endRun(notes.run.id)
      write([{ kind: 'session', data: runSession(home, run, now) }])
      keep('run', { ...run, touchedAt: now.at })
    },
  }
}
