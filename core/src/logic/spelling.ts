/** Guesses the words behind typos, and behind a last word that is still being typed. */
import SearchableMap from 'minisearch/SearchableMap'
import type { Lexicon, Word } from './lexicon'
import { otherNumbers } from './lexicon'
import { is } from './titles'

const MIN_TYPO_LENGTH = 3
const MAX_TYPO_LENGTH = 24
const MIN_PREFIX_LENGTH = 2
const MAX_COMPLETIONS = 6

/**
 * One wrong or extra letter often makes another real word: "planner" is no "planter". It is
 * forgiven in a long word, or in a medium one that the library uses often.
 */
const MEDIUM_LENGTH = 6
const LONG_LENGTH = 8
const OFTEN = 3
const TWO_EDITS_LENGTH = 9

function lettersOf(spelling: string): string {
  return Array.from(spelling.replace(/(.)\1/g, '$1')).sort().join('')
}

export class Speller {
  /** A typo is taken to keep its first letter, so each letter's tree is built when it is needed. */
  private readonly trees = new Map<string, SearchableMap<Word>>()
  private readonly spellingUses = new Map<string, number>()
  private readonly usedTerms = new Set<string>()

  /** The words that the library uses most are the likeliest guesses. */
  constructor(
    private readonly lexicon: Lexicon,
    libraryWords: readonly Word[],
  ) {
    libraryWords.forEach(({ spelling, term }) => {
      this.spellingUses.set(spelling, (this.spellingUses.get(spelling) ?? 0) + 1)
      this.usedTerms.add(term)
    })
  }

  private treeFor(typed: string): SearchableMap<Word> {
    const letter = typed.charAt(0)
    const built = this.trees.get(letter)
    if (built) return built
    const tree = new SearchableMap<Word>()
    for (const word of this.lexicon.words()) {
      if (word.spelling.startsWith(letter)) tree.set(word.spelling, word)
    }
    this.trees.set(letter, tree)
    return tree
  }

  private likeliestFirst(words: Word[]): Word[] {
    const usesOf = ({ spelling, term }: Word): number =>
      (this.spellingUses.get(spelling) ?? 0) + Number(this.usedTerms.has(term))
    return words.sort((a, b) => usesOf(b) - usesOf(a))
  }

  private nearestTo(typed: string, length: number): string | undefined {
    const found = this.treeFor(typed).fuzzyGet(typed, 2)
    const near = this.likeliestFirst(Array.from(found.values(), ([word]) => word)).map(
      (word) => word.spelling,
    )
    const letters = lettersOf(typed)
    const isSwappedOrDoubled = (word: string): boolean => lettersOf(word) === letters
    const isOneSlip = (word: string): boolean => {
      if (found.get(word)?.[1] !== 1) return false
      const lacksLetter = word.length > Math.max(typed.length, 4)
      const isCommon = (this.spellingUses.get(word) ?? 0) >= OFTEN
      return lacksLetter || length >= (isCommon ? MEDIUM_LENGTH : LONG_LENGTH)
    }
    return (
      near.find(isSwappedOrDoubled) ??
      near.find(isOneSlip) ??
      (length >= TWO_EDITS_LENGTH ? near[0] : undefined)
    )
  }

  /** Lists hold a word in the singular or the plural, so both are tried. */
  private respell(typed: string): string | undefined {
    const forms = typed.length > 4 ? [typed, ...otherNumbers(typed)] : [typed]
    return forms.map((form) => this.nearestTo(form, typed.length)).find(Boolean)
  }

  /** "Yardwork" is two words that we know. */
  private unjoin(typed: string): string[] | undefined {
    for (let at = MIN_TYPO_LENGTH; at <= typed.length - MIN_TYPO_LENGTH; at++) {
      const halves = [typed.slice(0, at), typed.slice(at)]
      const words = halves.map((half) => this.lexicon.find(half))
      if (words.every((word) => word && word.role !== 'filler')) return halves
    }
    return undefined
  }

  /** The typed words, with the typos mended that can be. */
  correct(typed: readonly string[]): string[] {
    const unknown = this.lexicon.read(typed).filter(is('unknown'))
    return typed.flatMap((word) => {
      const mayBeTypo =
        word.length >= MIN_TYPO_LENGTH &&
        word.length <= MAX_TYPO_LENGTH &&
        unknown.some(({ spelling }) => spelling === word) &&
        !this.lexicon.find(word)
      return mayBeTypo ? (this.unjoin(word) ?? this.respell(word) ?? word) : word
    })
  }

  /** A whole word may be on its way to another: "make be", "water plan". "Wash hair" is not. */
  private mayGoOn(before: readonly string[], last: string): boolean {
    if ('the'.startsWith(last)) return false
    if (before.length > 0 && this.lexicon.find([...before.slice(-1), last].join(' '))) return false
    const word = this.lexicon.find(last)
    if (!word || is('filler', 'link', 'aside', 'unknown')(word)) return true
    return word.role === 'elsewhere' && is('cleaning', 'narrow')(this.lexicon.read(before)[0])
  }

  /** Ways to finish the last word, likeliest first. "Living r" is finished as one entry. */
  complete(typed: readonly string[]): string[][] {
    const last = typed[typed.length - 1] ?? ''
    const before = this.correct(typed.slice(0, -1))
    if (!this.mayGoOn(before, last)) return []
    const finish = (kept: readonly string[], start: string): string[][] => {
      if (start.length < MIN_PREFIX_LENGTH) return []
      return this.likeliestFirst(Array.from(this.treeFor(start).atPrefix(start).values()))
        .filter(({ spelling, term }) => spelling !== start && this.usedTerms.has(term))
        .filter(({ term }, at, all) => all.findIndex((word) => word.term === term) === at)
        .map(({ spelling }) => [...kept, spelling])
    }
    const joined = typed.length > 1 ? finish(before.slice(0, -1), typed.slice(-2).join('')) : []
    return [...joined, ...finish(before, last)].slice(0, MAX_COMPLETIONS)
  }
}
