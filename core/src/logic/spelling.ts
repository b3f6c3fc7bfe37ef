/** Guesses the words behind typos, and behind a last word that is still being typed. */
import MiniSearch from 'minisearch'
import type { Lexicon, Word } from './lexicon'
import { numbersOf } from './lexicon'

const MIN_TYPO_LENGTH = 3
const MIN_PREFIX_LENGTH = 2
const MAX_COMPLETIONS = 8

/** In a shorter word, one wrong or extra letter usually makes another real word. */
const ONE_EDIT_LENGTH = 6
const TWO_EDITS_LENGTH = 9

function lettersOf(spelling: string): string {
  return Array.from(spelling.replace(/(.)\1/g, '$1')).sort().join('')
}

export class Speller {
  private readonly index = new MiniSearch<Word>({
    idField: 'spelling',
    fields: ['spelling'],
    storeFields: ['term'],
  })

  /** `usesOf` counts a term's uses in the library, which makes it the likelier guess. */
  constructor(
    private readonly lexicon: Lexicon,
    private readonly usesOf: (term: string) => number,
  ) {
    this.index.addAll(lexicon.words())
  }

  private similarTo(typed: string, how: { fuzzy: number } | { prefix: true }): string[] {
    return this.index
      .search(typed, how)
      .sort((a, b) => this.usesOf(String(b.term)) - this.usesOf(String(a.term)))
      .map(({ id }) => String(id))
      .filter((spelling) => spelling[0] === typed[0])
  }

  private correct(typed: string): string | undefined {
    const oneEdit = this.similarTo(typed, { fuzzy: 1 })
    const twoEdits = this.similarTo(typed, { fuzzy: 2 })
    const swappedOrDoubled = twoEdits.find((word) => lettersOf(word) === lettersOf(typed))
    return (
      swappedOrDoubled ??
      oneEdit.find(
        (word) => typed.length >= ONE_EDIT_LENGTH || word.length > Math.max(typed.length, 4),
      ) ??
      (typed.length >= TWO_EDITS_LENGTH ? twoEdits[0] : undefined)
    )
  }

  /** Lists hold a word in the singular or the plural, so both are tried. */
  private respell(typed: string): string {
    if (typed.length < MIN_TYPO_LENGTH || typed.endsWith("'s")) return typed
    const forms = typed.length > 4 ? numbersOf(typed) : [typed]
    return forms.map((form) => this.correct(form)).find(Boolean) ?? typed
  }

  /** "Yardwork" is two words that we know. */
  private unjoin(typed: string): string[] {
    for (let at = MIN_TYPO_LENGTH; at <= typed.length - MIN_TYPO_LENGTH; at++) {
      const halves = [typed.slice(0, at), typed.slice(at)]
      if (halves.every((half) => this.lexicon.find(half))) return halves
    }
    return [typed]
  }

  /** Each way to read what was typed. */
  readings(typed: readonly string[]): Word[][] {
    const asTyped = this.lexicon.read(typed)
    const isNew = (word: string): boolean =>
      !this.lexicon.find(word) && asTyped.some(({ spelling }) => spelling === word)
    const respelled = typed.map((word) => (isNew(word) ? this.respell(word) : word))
    const separated = respelled.flatMap((word) => (isNew(word) ? this.unjoin(word) : word))
    const last = typed[typed.length - 1] ?? ''
    const completed = [1, 2].flatMap((count) => {
      const start = [...respelled.slice(-count, -1), last].join('')
      const unfinished = isNew(last) || (last.length < 3 && count > 1 && typed.length > 1)
      if (!unfinished || start.length < MIN_PREFIX_LENGTH) return []
      return this.similarTo(start, { prefix: true })
        .filter((word) => this.usesOf(this.lexicon.find(word)?.term ?? '') > 0)
        .slice(0, MAX_COMPLETIONS)
        .map((word) => [...respelled.slice(0, -count), word])
    })
    return [separated, ...completed].map((words) => this.lexicon.read(words))
  }
}
