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

const LONGEST_ENTRY = 3

/** Only verbs are stemmed: a bed is not bedding, and books are not bookings. */
const CONJUGATED: readonly Role[] = ['cleaning', 'tidying', 'narrow', 'chore']

function stemOf(words: readonly string[]): string {
  return words.map(stemmer).join(' ')
}

/** A spelling, then what its singular or plural could be. */
export function numbersOf(spelling: string): string[] {
  if (spelling.length < 3) return [spelling]
  if (!/[^s]s$/.test(spelling))
    return [spelling, spelling + (/(?:[sx]|[cs]h|to)$/.test(spelling) ? 'es' : 's')]
  return [
    spelling,
    spelling.slice(0, -1),
    spelling.replace(/ies$/, 'y').replace(/([sxh])es$/, '$1'),
  ]
}

export class Lexicon {
  private readonly bySpelling = new Map<string, Word>()
  private readonly byStem = new Map<string, Word>()

  /** Words of `phrases` that no list has are things if a phrase ends in them, else details. */
  constructor(phrases: readonly string[]) {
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
    const read = phrases.map((phrase) => this.read(splitWords(phrase)))
    this.learnUnknown(
      'thing',
      read.flatMap((words) => words.slice(-1)),
    )
    this.learnUnknown('detail', read.flat())
    this.learn('unknown', alone(OTHER_VERBS.filter((verb) => !this.find(verb))))
  }

  /** The first meaning given to a spelling or a stem stays. */
  private learn(role: Role, groups: readonly (readonly string[])[]): void {
    for (const group of groups) {
      for (const entry of group) {
        const spelling = entry.replaceAll(' ', '')
        const word: Word = { spelling, term: group[0] ?? entry, role }
        if (!this.bySpelling.has(spelling)) this.bySpelling.set(spelling, word)
        const stem = CONJUGATED.includes(role) ? stemOf(entry.split(' ')) : null
        if (stem && !this.byStem.has(stem)) this.byStem.set(stem, word)
      }
    }
  }

  private learnUnknown(role: Role, words: readonly Word[]): void {
    for (const word of words) {
      if (word.role === 'unknown' && !this.find(word.spelling)) this.learn(role, [[word.spelling]])
    }
  }

  words(): Word[] {
    return Array.from(this.bySpelling.values())
  }

  find(...typed: string[]): Word | undefined {
    const spelling = typed.join('').replace(/'s$/, '')
    const word =
      numbersOf(spelling)
        .map((form) => this.bySpelling.get(form))
        .find(Boolean) ?? this.byStem.get(stemOf(typed))
    return word && { ...word, spelling }
  }

  /** Takes the longest entry at each point, and leaves out fillers, owners' names and adverbs. */
  read(typed: readonly string[]): Word[] {
    const words: Word[] = []
    for (let at = 0, length = 1; at < typed.length; at += length) {
      let word: Word | undefined
      length = Math.min(LONGEST_ENTRY, typed.length - at) + 1
      while (!word && length > 1) word = this.find(...typed.slice(at, at + --length))
      const spelling = typed[at] ?? ''
      words.push(
        word ?? {
          spelling,
          term: spelling,
          role: /^.$|'s$|.{4}ly$/.test(spelling) ? 'filler' : 'unknown',
        },
      )
    }
    return words.filter((word) => word.role !== 'filler')
  }
}
