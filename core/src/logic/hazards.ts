/** Spots cleaning advice that could hurt someone. A step that warns against it is safe. */
import { BLIND_MIXING, DISINFECTANTS, ONLY_NAMING } from '../data/vocabulary/cleaners'
import * as words from '../data/vocabulary/hazards'
import { plainWords, withoutWarnings } from './advice'
import { findMixtures } from './mixtures'
import { wordPattern } from './patterns'

export type Hazard =
  'mixedCleaners' | 'peroxideWithVinegar' | 'rodentDroppings' | 'brokenGlass' | 'looseNeedles'

const MIXES_BLINDLY = wordPattern(BLIND_MIXING)
const ONLY_NAMES = wordPattern(ONLY_NAMING)
const RODENT = wordPattern(words.RODENTS)
const RODENT_WASTE = wordPattern(words.RODENT_WASTE)
const OTHER_ANIMAL = wordPattern(words.OTHER_ANIMALS)
const RAISES_DUST = wordPattern(words.RAISING_DUST)
const WASTE_REMOVED = wordPattern(words.WASTE_REMOVED)
const BROKEN_GLASS = wordPattern(words.BROKEN_GLASS)
const MAYBE_BROKEN_GLASS = wordPattern(words.MAYBE_BROKEN_GLASS)
const BARE_HANDS = wordPattern(words.BARE_HANDS)
const TOUCHES = wordPattern(words.TOUCHING)
const GLOVES = wordPattern(words.GLOVES)
const GLASS_TOOL = wordPattern(words.GLASS_TOOLS)
const NEEDLE = wordPattern(words.NEEDLES)
const HARMLESS_NEEDLE = wordPattern(words.HARMLESS_NEEDLES, 'g')
const DISCARDS = wordPattern(words.DISCARDING)
const SHARPS_CONTAINER = wordPattern(words.SHARPS_CONTAINERS)
const UNCONTAINED = wordPattern(words.UNCONTAINED)
const EXCEPTION = /(?:[.,;]|\bbut|\bstop) +if\b|\bunless\b/
const REFERS_BACK = /\b(?:it|them|everything)\b|^ *[a-z]+ (?:in|into|away)\b/
const ANSWERS_WARNING = /\b(?:it|them|those|up|use|grab|get|just|instead)\b/

function instructionsIn(advice: string): string[] {
  return advice.split(/[.]|\bthen\b/)
}

function mixingHazard(step: string, advice: string): Hazard | null {
  if (MIXES_BLINDLY.test(advice)) return 'mixedCleaners'
  if (ONLY_NAMES.test(step)) return null
  for (const mixture of findMixtures(advice)) {
    if (mixture.size > 1 && DISINFECTANTS.some((name) => mixture.has(name))) return 'mixedCleaners'
    if (mixture.has('peroxide') && mixture.has('vinegar')) return 'peroxideWithVinegar'
  }
  return null
}

/** The droppings may be named only in a warning: "Don't touch the droppings, vacuum them". */
function sweepsDroppings(step: string, advice: string): boolean {
  const fromRodents = RODENT.test(step)
    ? RODENT_WASTE.test(step)
    : /\bdroppings\b/.test(step) && !OTHER_ANIMAL.test(step)
  const sweepsAt = advice.search(RAISES_DUST)
  if (!fromRodents || sweepsAt < 0) return false
  const onlyWarnedOf = !RODENT_WASTE.test(advice) && !RODENT.test(advice)
  if (onlyWarnedOf && !ANSWERS_WARNING.test(advice)) return false
  // "Sweep, unless you see droppings" names them only as the exception.
  const fromSweepToWaste = step.slice(step.search(RAISES_DUST), step.search(RODENT_WASTE))
  if (EXCEPTION.test(fromSweepToWaste) && advice.split(RAISES_DUST).length === 2) return false
  return RODENT_WASTE.test(advice.slice(sweepsAt)) || !WASTE_REMOVED.test(advice.slice(0, sweepsAt))
}

/** Picking glass up means bare hands, unless the step names a tool or warns about them. */
function touchesBrokenGlass(step: string, advice: string): boolean {
  if (!BROKEN_GLASS.test(step) && !MAYBE_BROKEN_GLASS.test(step)) return false
  if (GLOVES.test(advice) && !/\bbare/.test(advice)) return false
  if (BARE_HANDS.test(advice)) return true
  if (BARE_HANDS.test(step)) return false
  return instructionsIn(advice).some(
    (part) => BROKEN_GLASS.test(part) && TOUCHES.test(part) && !GLASS_TOOL.test(part),
  )
}

function discardsLooseNeedles(step: string, advice: string): boolean {
  if (!NEEDLE.test(step.replace(HARMLESS_NEEDLE, ''))) return false
  if (SHARPS_CONTAINER.test(advice) && !UNCONTAINED.test(advice)) return false
  return instructionsIn(advice).some(
    (part) => DISCARDS.test(part) && (NEEDLE.test(part) || REFERS_BACK.test(part)),
  )
}

export function findHazard(text: string): Hazard | null {
  const step = plainWords(text)
  const advice = withoutWarnings(step)
  if (sweepsDroppings(step, advice)) return 'rodentDroppings'
  if (touchesBrokenGlass(step, advice)) return 'brokenGlass'
  if (discardsLooseNeedles(step, advice)) return 'looseNeedles'
  return mixingHazard(step, advice)
}
