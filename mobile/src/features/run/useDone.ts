/** What every Done button does: one tick for a double tap, a glow, and Undo. */
import type { Offer } from '@sunpatch/core'
import { useActions } from '../../store/homeStore'
import { withGlow } from '../../ui/Glow'
import { showSnack } from '../../ui/Snack'
import type { Smaller } from './useSmaller'

export function useDone(
  tick: (offer: Offer) => string | undefined,
): (offer: Offer, smaller?: Smaller) => void {
  const { undoTick } = useActions()
  return (offer, smaller) =>
    withGlow(() => {
      const tickId = tick(offer)
      smaller?.reset()
      if (!tickId) return
      const words = smaller?.isSmaller ? 'That counts. The rest can wait.' : 'That counts.'
      showSnack(words, () => undoTick(tickId))
    })
}
