/** What Today's card holds on to, and what "Not this one" has set aside. */
import { passKey, type Offer } from '@sunpatch/core'
import type { BaseSlice, GetBase, SetBase } from './base'

const NONE: readonly string[] = []

export interface TodaySlice {
  pin(offer: Offer | undefined): void
  pass(offer: Offer): void
  forgetPasses(): void
}

export function passedToday({ notes, today }: BaseSlice): readonly string[] {
  return notes.passed?.date === today ? notes.passed.keys : NONE
}

export function todaySlice(set: SetBase, get: GetBase): TodaySlice {
  return {
    pin: (pinned) => set({ pinned }),
    pass(offer) {
      set({ pinned: undefined })
      get().keep('passed', { date: get().today, keys: [...passedToday(get()), passKey(offer)] })
    },
    forgetPasses: () => get().keep('passed', undefined),
  }
}
