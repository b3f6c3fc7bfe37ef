/** Turns typed text into words that search knows, each with the part that it plays in a title. */
import { stemmer } from 'stemmer'
import { NOT_HOUSEWORK } from '../data/vocabulary/elsewhere'
import { ASIDES, FILLERS, LINKS, QUALITIES } from '../data/vocabulary/grammar'
import { BROAD_THINGS, CHORES, DETAILS, PLACES, THINGS } from '../data/vocabulary/household'
import { CLEANING_VERBS, NARROW_VERBS, OTHER_VERBS, TIDYING_VERBS } from '../data/vocabulary/verbs'
import { foldText } from '../domain/text'

/** The word lists say what each role means. */
export type Role =
  | 'cleaning'
  | 'tidying'
  | 'narrow'
  | 'chore'
  | 'place'
  | 'broad'
  | 'thing'
  | 'detail'
  | 'quality'
  | 'link'
  | 'aside'
  | 'filler'
  | 'elsewhere'
  | 'unknown'

export interface Word {
  /** As typed, without spaces, so that "bath room" and "livingroom" need no entries. */
  spelling: string
  /** Shared by every word that means the same. */
  term: string
  role: Role
}

function alone(entries: readonly string[]): string[][] {
  return entries.map((entry) => [entry])
}

/** Punctuation between words reads as "and". A possessive keeps its "'s". */
export function splitWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/\b(?:w\/|b4\b)/g, ' for ')
      .replace(/\ba\/c\b/g, 'ac')
      .replace(/[,;:&+/(–—]|\. | -|- /g, ' and ')
      .replace(/'(?!s\b)|\d+(?:st|nd|rd|th)\b/g, '')
      .match(/\p{L}+(?:'s)?/gu) ?? []
  )
}

/** Only verbs are stemmed: a bed is not bedding, and books are not bookings. */
const CONJUGATED: readonly Role[] = ['cleaning', 'tidying', 'narrow', 'chore']

const TAKES_ES = /(?:[sx]|[cs]h|to)$/
const HAS_VERB_ENDING = /(?:ing|ed)\b/

function stemOf(entry: string): string {
  return entry.split(' ').map(stemmer).join(' ')
}

/** What a spelling could be in the other number: its singulars, or its plurals. */
export function otherNumbers(spelling: string): string[] {
  if (spelling.length < 3) return []
  if (!spelling.endsWith('s')) return [spelling + (TAKES_ES.test(spelling) ? 'es' : 's')]
  if (spelling.endsWith('ss')) return [`${spelling}es`]
  const singular = spelling.slice(0, -1)
  if (spelling.endsWith('ies')) return [singular, `${spelling.slice(0, -3)}y`]
  const shorter = spelling.slice(0, -2)
  return spelling.endsWith('es') && TAKES_ES.test(shorter) ? [singular, shorter] : [singular]
}

/** Single letters, owners' names and adverbs say nothing about the job. */
function unlisted(spelling: string): Word {
  const role = /^[a-z]$|'s$|.{4}ly$/.test(spelling) ? 'filler' : 'unknown'
  return { spelling, term: spelling, role }
}

export class Lexicon {
  private readonly bySpelling = new Map<string, Word>()
  private readonly byStem = new Map<string, Word>()

  /** The middle words of three-word entries, which spare most words a third look-up. */
  private readonly middles = new Set<string | undefined>()

  constructor() {
    this.learn('cleaning', CLEANING_VERBS)
    this.learn('tidying', TIDYING_VERBS)
    this.learn('narrow', NARROW_VERBS)
    this.learn('chore', CHORES)
    this.learn('place', PLACES)
    this.learn('broad', BROAD_THINGS)
    this.learn('thing', THINGS)
    this.learn('detail', DETAILS)
    this.learn('quality', alone(QUALITIES))
    this.learn('link', alone(LINKS))
    this.learn('aside', alone(ASIDES))
    this.learn('filler', alone(FILLERS))
    this.learn('elsewhere', alone(NOT_HOUSEWORK))
    this.learn('unknown', alone(OTHER_VERBS.filter((verb) => !this.find(verb))))
  }

  /** The first meaning given to a spelling or a stem stays. */
  private learn(role: Role, groups: readonly (readonly string[])[]): void {
    const isConjugated = CONJUGATED.includes(role)
    groups.forEach((group) => {
      group.forEach((entry) => {
        const parts = entry.split(' ')
        if (parts.length === 3) this.middles.add(parts[1])
        const word: Word = { spelling: parts.join(''), term: group[0] ?? entry, role }
        if (!this.bySpelling.has(word.spelling)) this.bySpelling.set(word.spelling, word)
        const stem = isConjugated && stemOf(entry)
        if (stem && !this.byStem.has(stem)) this.byStem.set(stem, word)
      })
    })
  }

  /** Reads the library's phrases. A word that no list has is a thing if it ends one, else a detail. */
  adopt(phrases: readonly string[]): Word[][] {
    const read = phrases.map((phrase) => this.read(splitWords(phrase)))
    const known = (word: Word, role: Role): Word => {
      if (word.role !== 'unknown') return word
      if (!this.find(word.spelling)) this.learn(role, [[word.spelling]])
      return this.find(word.spelling) ?? word
    }
    read.flatMap((words) => words.slice(-1)).forEach((last) => known(last, 'thing'))
    return read.map((words) => words.map((word) => known(word, 'detail')))
  }

  words(): Word[] {
    return Array.from(this.bySpelling.values())
  }

  /** `typed` is one word, or a few with spaces between them. */
  find(typed: string): Word | undefined {
    const spelling = typed.replace(/'s$|[ ']/g, '')
    const listed = this.bySpelling.get(spelling)
    if (listed) return listed
    const other = otherNumbers(spelling).find((form) => this.bySpelling.has(form))
    const word = other
      ? this.bySpelling.get(other)
      : HAS_VERB_ENDING.test(typed) && this.byStem.get(stemOf(typed))
    return word ? { spelling, term: word.term, role: word.role } : undefined
  }

  /** Takes the longest entry at each point, and leaves out fillers. */
  read(typed: readonly string[]): Word[] {
    const words: Word[] = []
    let at = 0
    while (at < typed.length) {
      let end = Math.min(at + (this.middles.has(typed[at + 1]) ? 3 : 2), typed.length)
      let word = this.find(typed.slice(at, end).join(' '))
      while (!word && end > at + 1) {
        end -= 1
        word = this.find(typed.slice(at, end).join(' '))
      }
      word ??= unlisted(typed[at] ?? '')
      if (word.role !== 'filler') words.push(word)
      at = end
    }
    return words
  }
}
