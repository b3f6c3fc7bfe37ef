/** Opens the runs that need no choosing first. One of the same kind that is under way is resumed. */
import {
  canResume,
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
  type RunMode,
} from '@sunpatch/core'
import { moment } from '../../adapters/clock'
import { useHomeStore } from '../../store/homeStore'
import { useGo } from '../../ui/routes'

type ReadyMode = 'cantStart' | 'oneKind' | 'reset' | 'panic'

const RESET_MINUTES = 5
const REACHED_THROUGH: Partial<Record<RunMode, ReadyMode>> = {
  panicTimed: 'panic',
  oneKind: 'cantStart',
}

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
    const { run } = notes
    const resumes =
      run && (REACHED_THROUGH[run.mode] ?? run.mode) === mode && canResume(home, run, moment())
    go.navigate('Run', { run: resumes ? run : draftRun(mode, home) })
  }
}
