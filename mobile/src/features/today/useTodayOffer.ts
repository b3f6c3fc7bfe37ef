/** The step on Today's card. It stays put through a sync, unless it was finished or removed. */
import {
  finishedTonight,
  isReturning,
  nextOffer,
  preferencesOf,
  stillOpen,
  type Day,
  type Home,
  type Offer,
} from '@sunpatch/core'
import { useEffect, useMemo } from 'react'
import { useClock } from '../../adapters/clock'
import { useHomeState, useHomeStore } from '../../store/homeStore'
import { passedToday } from '../../store/slices/today'

export function useTodayOffer(home: Home, today: Day): { offer?: Offer; returning: boolean } {
  const store = useHomeStore()
  const passed = useHomeState(passedToday)
  const previousVisit = useHomeState((state) => state.notes.visits?.previous)
  const forMorning = useClock((now) => finishedTonight(home, today, now).join())
  const card = useMemo(() => {
    const { pinned } = store.getState()
    const returning = isReturning(home, today, previousVisit)
    const { reliefRoom } = preferencesOf(home)
    const offer =
      (pinned && stillOpen(home, pinned, today)) ??
      nextOffer(home, {
        today,
        passed: [...passed, ...forMorning.split(',')],
        reliefRoom,
        returning,
      })
    return { offer, returning }
  }, [store, home, today, passed, forMorning, previousVisit])
  useEffect(() => store.getState().pin(card.offer), [store, card])
  return card
}
