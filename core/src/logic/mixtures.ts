/** Finds the cleaning products that a piece of advice brings into contact. */
import type { Product } from '../data/vocabulary/cleaners'
import {
  ALTERNATIVES,
  APPLYING,
  DESCRIBING,
  GENERIC_PRODUCTS,
  HANDLING,
  MIXING,
  NOT_PRODUCTS,
  PRODUCTS,
  RINSING,
} from '../data/vocabulary/cleaners'
import { anyOf, wordPattern } from './patterns'

interface Mention {
  product: Product
  start: number
  end: number
}

const LOOK_BACK = 40
const NAMES = Object.keys(PRODUCTS) as Product[]
const PRODUCT = new RegExp(NAMES.map((name) => `(${anyOf(PRODUCTS[name])})`).join('|'), 'g')
const NOT_PRODUCT = wordPattern(NOT_PRODUCTS, 'g')
const MIXES = wordPattern(MIXING)
const APPLIES = wordPattern(APPLYING)
const HANDLES = new RegExp(`^${anyOf(HANDLING)}`)
const RINSES = wordPattern(RINSING)
const OFFERS_CHOICE = wordPattern(ALTERNATIVES)
const DESCRIBES = wordPattern(DESCRIBING)
const LIST_ENDING_IN_OR = /^(?:, [a-z]+(?: [a-z]+)?){0,4},? or /
const DILUTED_OR = /^ (?:with|and|into|to) (?:[a-z]+ )?water or $/
const LATER = /[.]|\b(?:then|before)\b/
const RINSED_OFF =
  /\b(?:(?:rinse|flush)(?: off| away| out)?|wash (?:off|away))(?: all| of| the| any| toilet)* $/
const ON_ANOTHER_THING = /^,? and the [a-z]+ with (?:a |the )?$|^ (?:on|for) the [a-z]+,? and $/
const JOINS = /[.]|\b(?:and|with|plus|then|in|into|to|on|onto|over|after|before|by)\b/

function mentionsIn(advice: string): Mention[] {
  return Array.from(advice.matchAll(PRODUCT)).flatMap((match) =>
    NAMES.filter((_, group) => match[group + 1] !== undefined).map((product) => ({
      product,
      start: match.index,
      end: match.index + match[0].length,
    })),
  )
}

function isOneProduct(first: Product, second: Product, between: string): boolean {
  if (![first, second].some((product) => GENERIC_PRODUCTS.includes(product))) return false
  return (
    DESCRIBES.test(between) ||
    (between !== ', ' && !JOINS.test(between) && !MIXES.test(between) && !APPLIES.test(between))
  )
}

/** "Bleach, vinegar or soap" is a choice. "Bleach with water or vinegar" is not. */
function isChoice(between: string, rest: string): boolean {
  if (between === ', ') return LIST_ENDING_IN_OR.test(rest)
  const sides = between.split(OFFERS_CHOICE)
  return (
    sides.length > 1 && !DILUTED_OR.test(between) && !/\b(?:and|then|add)\b/.test(sides.pop() ?? '')
  )
}

/** Whether the first of two products is gone, or somewhere else, when the second arrives. */
function staysApart(before: string, between: string): boolean {
  if (RINSES.test(between) || ON_ANOTHER_THING.test(between)) return true
  return RINSED_OFF.test(before) && LATER.test(between)
}

/** Each set holds products that meet, with no rinse or choice between them. */
export function findMixtures(text: string): Set<Product>[] {
  const advice = text.replace(NOT_PRODUCT, '')
  const mixes = MIXES.test(advice)
  if (HANDLES.test(advice) && !mixes && !APPLIES.test(advice)) return []

  const mixtures: Product[][] = []
  let mixture: Product[] = []
  let previous: Mention | undefined
  for (const mention of mentionsIn(advice)) {
    const between = advice.slice(previous?.end ?? mention.start, mention.start)
    if (previous && isOneProduct(previous.product, mention.product, between)) {
      // In "a cleaner like bleach" the name comes second, and is what counts.
      const product: Product = previous.product === 'cleaner' ? mention.product : previous.product
      mixture.splice(-1, 1, product)
      previous = { ...previous, product, end: mention.end }
      continue
    }
    // Washing with soap and disinfecting afterward is the usual safe order.
    const washedFirst = previous?.product === 'soap' && !mixes && LATER.test(between)
    const before = advice.slice(0, previous?.start ?? 0).slice(-LOOK_BACK)
    if (washedFirst || staysApart(before, between)) mixture = []
    else if (isChoice(between, advice.slice(mention.end))) mixture = mixture.slice(0, -1)
    mixture = [...mixture.filter((product) => product !== mention.product), mention.product]
    mixtures.push(mixture)
    previous = mention
  }
  return mixtures.map((products) => new Set(products))
}
