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

const NAMES = Object.keys(PRODUCTS) as Product[]
const PRODUCT = new RegExp(NAMES.map((name) => `(${anyOf(PRODUCTS[name])})`).join('|'), 'g')
const NOT_PRODUCT = wordPattern(NOT_PRODUCTS, 'g')
const MIXES = wordPattern(MIXING)
const APPLIES = wordPattern(APPLYING)
const HANDLES = new RegExp(`^${anyOf(HANDLING)}`)
const RINSES = wordPattern(RINSING)
const OFFERS_CHOICE = wordPattern(ALTERNATIVES)
const DESCRIBES = wordPattern(DESCRIBING)
const SHOPPING = wordPattern(['(?:shopping|grocery) list'])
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

/** Each set holds products that meet, with no rinse or choice between them. */
export function findMixtures(text: string): Set<Product>[] {
  const advice = text.replace(NOT_PRODUCT, '')
  const mixes = MIXES.test(advice)
  if (SHOPPING.test(advice) || (HANDLES.test(advice) && !mixes && !APPLIES.test(advice))) return []

  let mixture = new Set<Product>()
  const mixtures = [mixture]
  let previous: Mention | undefined
  for (const mention of mentionsIn(advice)) {
    const between = advice.slice(previous?.end ?? mention.start, mention.start)
    if (previous && isOneProduct(previous.product, mention.product, between)) {
      previous = { ...previous, end: mention.end }
      continue
    }
    // Washing with soap and disinfecting afterward is the usual safe order.
    const washedFirst =
      previous?.product === 'soap' && !mixes && /\bthen\b|\bbefore\b|\./.test(between)
    if (washedFirst || RINSES.test(between) || OFFERS_CHOICE.test(between)) {
      mixture = new Set()
      mixtures.push(mixture)
    }
    mixture.add(mention.product)
    previous = mention
  }
  return mixtures
}
