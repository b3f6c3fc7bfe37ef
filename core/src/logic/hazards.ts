/** Spots cleaning advice that could hurt someone. A step that warns against it is safe. */
import { DISINFECTANTS } from '../data/vocabulary/cleaners'
import * as words from '../data/vocabulary/hazards'
import { plainWords, withoutWarnings } from './advice'
import { findMixtures } from './mixtures'
import { wordPattern } from './patterns'

export type Hazard =
  'mixedCleaners' | 'peroxideWithVinegar' | 'rodentDroppings' | 'brokenGlass' | 'looseNeedles'

const RODENT = wordPattern(words.RODENTS)
const RODENT_WASTE = wordPattern(words.RODENT_WASTE)
const OTHER_ANIMAL = wordPattern(words.OTHER_ANIMALS)
const RAISES_DUST = wordPattern(words.RAISING_DUST)
const WASTE_REMOVED = wordPattern(words.WASTE_REMOVED)
const BROKEN_GLASS = wordPattern(words.BROKEN_GLASS)
const BARE_HANDS = wordPattern(words.BARE_HANDS)
const TOUCHES = wordPattern(words.TOUCHING)
const HAND_PROTECTION = wordPattern(words.HAND_PROTECTION)
const NEEDLE = wordPattern(words.NEEDLES)
const HARMLESS_NEEDLE = wordPattern(words.HARMLESS_NEEDLES, 'g')
const DISCARDS = wordPattern(words.DISCARDING)
const SHARPS_CONTAINER = wordPattern(words.SHARPS_CONTAINERS)

/** The droppings may be named only in a warning: "Don't touch the droppings, vacuum them". */
function sweepsDroppings(step: string, advice: string): boolean {
  const fromRodents = RODENT.test(step)
    ? RODENT_WASTE.test(step)
    : /\bdroppings\b/.test(step) && !OTHER_ANIMAL.test(step)
  const sweepsAt = advice.search(RAISES_DUST)
  if (!fromRodents || sweepsAt < 0) return false
  return RODENT_WASTE.test(advice.slice(sweepsAt)) || !WASTE_REMOVED.test(advice.slice(0, sweepsAt))
}

/** Picking glass up means bare hands, unless the step names a tool or warns about them. */
function touchesBrokenGlass(step: string, advice: string): boolean {
  if (!BROKEN_GLASS.test(step)) return false
  if (BARE_HANDS.test(step)) return BARE_HANDS.test(advice)
  return BROKEN_GLASS.test(advice) && TOUCHES.test(advice) && !HAND_PROTECTION.test(advice)
}

function discardsLooseNeedles(step: string, advice: string): boolean {
  if (!NEEDLE.test(step.replace(HARMLESS_NEEDLE, '')) || !DISCARDS.test(advice)) return false
  if (!NEEDLE.test(advice) && !/\b(?:it|them)\b/.test(advice)) return false
  return !SHARPS_CONTAINER.test(advice)
}

export function findHazard(text: string): Hazard | null {
  const step = plainWords(text)
  const advice = withoutWarnings(step)
  for (const mixture of findMixtures(advice)) {
    if (mixture.size > 1 && DISINFECTANTS.some((product) => mixture.has(product)))
      return 'mixedCleaners'
    if (mixture.has('peroxide') && mixture.has('vinegar')) return 'peroxideWithVinegar'
  }
  if (sweepsDroppings(step, advice)) return 'rodentDroppings'
  if (touchesBrokenGlass(step, advice)) return 'brokenGlass'
  return discardsLooseNeedles(step, advice) ? 'looseNeedles' : null
}
