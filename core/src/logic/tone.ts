/** Holds the product's own wording, and the model's answers, to the voice of a kind friend. */
import { ABOUT_THINGS, UNKIND_WORDING } from '../data/vocabulary/tone'
import { foldText } from '../domain/text'
import { anyOf, wordPattern } from './patterns'

const HARMLESS = wordPattern(ABOUT_THINGS, 'g')
const UNKIND = new RegExp(`${anyOf(UNKIND_WORDING)}|[!¡❗❕]`)

/** The first offending word or mark, in lower case. A user's own words are never checked. */
export function findUnkindWording(text: string): string | null {
  return UNKIND.exec(foldText(text).replace(HARMLESS, ''))?.[0] ?? null
}
