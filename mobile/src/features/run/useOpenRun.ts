/** Opens the runs that need no choosing first. One of the same kind that is under way is resumed. */
import {
  cantStartOffer,
  newRun,
  offerBuiltIn,
  ONE_KIND_PASS,
  preferencesOf,
  RESCUE_LIST,
  resetOffers,
  totalMinutes,
  type Home,
  type Run,
} from '@sunpatch/core'
import { moment } from '../../adapters/clock'
import { useHomeStore } from '../../store/homeStore'
import { useGo } from '../../ui/routes'

type ReadyMode = 'cantStart' | 'oneKind' | 'reset' | 'panic'

const RESET_MINUTES = 5

export function draftRun(mode: ReadyMode, home: Home): Run {
  const now = moment()
  const { avoid } = preferencesOf(home)
  if (mode === 'panic') return newRun(mode, RESCUE_LIST.map(offerBuiltIn), null, now)
  if (mode === 'oneKind') return newRun(mode, ONE_KIND_PASS.map(offerBuiltIn), null, now)
  if (mode === 'reset') return newRun(mode, resetOffers(home, now.date, avoid), RESET_MINUTES, now)
  const offers = [cantStartOffer(home, now.date, { avoid, seated: false, seen: [] }) ?? []].flat()
  return newRun(mode, offers, totalMinutes(offers), now)
}

export function useOpenRun(): (mode: ReadyMode) => void {
  const go = useGo()
  const store = useHomeStore()
  return (mode) => {
    const { home, notes } = store.getState()
    go.navigate('Run', { run: notes.run?.mode === mode ? notes.run : draftRun(mode, home) })
  }
}
