/** What changes because time passes: the day, a forgotten run and the trust in premium. */
import { agePremium, cachePremium, hasPremium, isForgotten, type ReplyOf } from '@sunpatch/core'
import { moment } from '../../adapters/clock'
import type { BaseSlice, SetBase } from './base'
import type { SessionsSlice } from './sessions'

const STORE_AGE_EVERY_MS = 10 * 60_000

export interface TimeSlice {
  catchUp(): void
  setEntitlement(reply: ReplyOf<'getEntitlement'>): void
}

export function timeSlice(set: SetBase, get: () => BaseSlice & SessionsSlice): TimeSlice {
  function catchUp(): void {
    const { notes, today, keep, endRun } = get()
    const { at, date } = moment()
    if (date !== today) set({ today: date, pinned: undefined })
    if (notes.visits?.latest !== date)
      keep('visits', { latest: date, previous: notes.visits?.latest })
    if (notes.run && isForgotten(notes.run, at)) endRun(notes.run.id)
    if (notes.premium && Math.abs(at - notes.premium.seenAt) > STORE_AGE_EVERY_MS) {
      keep('premium', agePremium(notes.premium, at))
    }
    set({ premium: hasPremium(notes.premium, at) })
  }

  return {
    catchUp,
    setEntitlement({ entitlement, serverTime }) {
      get().keep('premium', cachePremium(entitlement, serverTime, moment().at))
      catchUp()
    },
  }
}
