/** "Too big": swaps a step for a smaller move, twice over, then offers the whole step again. */
import { smallerMoves, type Offer } from '@sunpatch/core'
import { useMemo, useState } from 'react'

export interface Smaller {
  /** The step itself, or the move that stands in for it. */
  shown: Offer
  isSmaller: boolean
  /** A small move leans on its step for its meaning, so this goes beside it. */
  toward?: string
  /** Spread this on a `Button`. */
  link: { label: string; onPress(): void }
  reset(): void
}

export function useSmaller(offer: Offer): Smaller {
  const [{ offerId, size }, setChoice] = useState({ offerId: offer.id, size: 0 })
  const moves = useMemo(() => [offer, ...smallerMoves(offer)], [offer])
  const place = offerId === offer.id ? size : 0
  const next = (place + 1) % moves.length
  return {
    shown: moves[place] ?? offer,
    isSmaller: place > 0,
    toward: place > 0 ? `A small start on “${offer.text}”` : undefined,
    link: {
      label: next === 0 ? 'Whole step' : 'Too big',
      onPress: () => setChoice({ offerId: offer.id, size: next }),
    },
    reset: () => setChoice({ offerId: offer.id, size: 0 }),
  }
}
