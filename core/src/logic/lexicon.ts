/** Turns typed text into words that search knows, each with the part that it plays in a title. */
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

/** Most of the library is like this, and folding it would only slow the index down. */
const PLAIN_WORDS = /^[A-Za-z]+(?: [A-Za-z]+)*$/

/** Punctuation between words reads as "and". A possessive keeps its "'s". */
export function splitWords(text: string): string[] {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase().split(' ')
  return (
    foldText(text)
      .replace(/\b(?:w\/|b4\b)/g, ' for ')
      .replace(/\ba\/c\b/g, 'ac')
      .replace(/[,;:&+/(–—]|\. | -|- /g, ' and ')
      .replace(/'(?!s\b)|\d+(?:st|nd|rd|th)\b/g, '')
      .match(/\p{L}+(?:'s)?/gu) ?? []
  )
}

/** Only verbs lose an ending: a bed is not bedding, and books are not bookings. */
const CONJUGATED: readonly Role[] = ['cleaning', 'tidying', 'narrow', 'chore']

const OPENING_LENGTH = 6
const TAKES_ES = /(?:[sx]|[cs]h|to)$/
const VERB_ENDING = /(?:ing|ed)\b/

/** What a verb could be without its ending: "cleaning", "wiping down", "mopped", "emptied". */
function baseForms(typed: string): string[] {
  return [
    typed.replace(VERB_ENDING, ''),
    typed.replace(VERB_ENDING, 'e'),
    typed.replace(/(.)\1(?:ing|ed)\b/, '$1').replace(/ied\b/, 'y'),
  ].map((form) => form.replaceAll(' ', ''))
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

  /** How entries start, which rules out most pairs of words with one look-up. */
  private readonly openings = new Set<string>()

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

  /** The first meaning given to a spelling stays. */
  private learn(role: Role, groups: readonly (readonly string[])[]): void {
    groups.forEach((group) => {
      group.forEach((entry) => {
        const word: Word = { spelling: entry.replaceAll(' ', ''), term: group[0] ?? entry, role }
        this.openings.add(word.spelling.slice(0, OPENING_LENGTH))
        if (!this.bySpelling.has(word.spelling)) this.bySpelling.set(word.spelling, word)
      })
    })
  }

  /** Reads the library's phrases. A word that no list has is a thing if it ends one, else a detail. */
  adopt(phrases: readonly string[]): Word[][] {
    const read = phrases.map((phrase) => this.read(splitWords(phrase)))
    const known = (word: Word, role: Role): Word => {
      if (word.role !== 'unknown') return word
      const learned = this.find(word.spelling)
      if (!learned) this.learn(role, [[word.spelling]])
      return learned ?? { spelling: word.spelling, term: word.term, role }
    }
    read.forEach((words) => words.slice(-1).forEach((last) => known(last, 'thing')))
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
    let word: Word | undefined
    for (const form of otherNumbers(spelling)) word ??= this.bySpelling.get(form)
    if (!word && VERB_ENDING.test(typed)) {
      word = baseForms(typed)
        .map((form) => this.bySpelling.get(form))
        .find((verb) => verb && CONJUGATED.includes(verb.role))
    }
    return word ? { spelling, term: word.term, role: word.role } : undefined
  }

  private mayJoin(first: string, second: string | undefined): boolean {
    if (second === undefined) return false
    const joined = first + second
    if (joined.length <= OPENING_LENGTH || /(?:ing|ed|'s)$/.test(first)) return true
    return this.openings.has(joined.slice(0, OPENING_LENGTH))
  }

  /** Takes the longest entry at each point, of up to three words, and leaves out fillers. */
  read(typed: readonly string[]): Word[] {
    const words: Word[] = []
    let at = 0
    while (at < typed.length) {
      const first = typed[at] ?? ''
      let end = this.mayJoin(first, typed[at + 1]) ? Math.min(at + 3, typed.length) : at + 1
      let word: Word | undefined
      for (; end > at + 1; end--) {
        word = this.find(typed.slice(at, end).join(' '))
        if (word) break
      }
      word ??= this.bySpelling.get(first) ?? this.find(first) ?? unlisted(first)
      if (word.role !== 'filler') words.push(word)
      at = end
    }
    return words
  }
}
