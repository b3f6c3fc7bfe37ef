/** Starts a timed run over a list that the user has already looked at. Closing it leads to Today. */
import { newRun, newTimer, startTimer, type Offer } from '@sunpatch/core'
import { moment } from '../../adapters/clock'
import { useActions } from '../../store/homeStore'
import { goToToday, useGo } from '../../ui/routes'

export function useStartRun(
  mode: 'plan' | 'panicTimed',
): (offers: Offer[], minutes: number) => void {
  const go = useGo()
  const { keepRun } = useActions()
  return (offers, minutes) => {
    const now = moment()
    const run = { ...newRun(mode, offers, null, now), timer: startTimer(newTimer(minutes), now.at) }
    goToToday(go)
    keepRun(run)
    go.navigate('Run', { run })
  }
}
