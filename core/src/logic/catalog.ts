/** The library, indexed by the words of each task's title and other names. */
import MiniSearch from 'minisearch'
import type { LibraryTask } from '../domain/library'
import type { Word } from './lexicon'
import { Lexicon } from './lexicon'
import type { Phrase } from './matching'
import { termsOf } from './matching'
import { Speller } from './spelling'
import { parseTitle } from './titles'

interface Entry {
  task: LibraryTask
  /** The title, then the other names. */
  wordings: Word[][]
  taskTerms: Set<string>
  /** Each is parsed when a search first reaches it. */
  phrases: (Phrase | undefined)[]
}

function phrasesOf(
  { task, wordings, taskTerms, phrases }: Entry,
  terms: readonly string[],
): Phrase[] {
  return wordings.flatMap((words, at) => {
    if (!words.some(({ term }) => terms.includes(term))) return []
    return (phrases[at] ??= { ...parseTitle(words), task, taskTerms, isTitle: at === 0 })
  })
}

export class Catalog {
  readonly lexicon = new Lexicon()
  readonly speller: Speller
  private readonly entries: Entry[]
  private readonly index = new MiniSearch<{ id: number; terms: string }>({
    fields: ['terms'],
    tokenize: (terms) => terms.split(','),
  })

  constructor(tasks: readonly LibraryTask[]) {
    const read = this.lexicon.adopt(tasks.flatMap((task) => [task.title, ...task.alsoCalled]))
    this.speller = new Speller(this.lexicon, read.flat())
    this.entries = tasks.map((task) => {
      const wordings = read.splice(0, 1 + task.alsoCalled.length)
      return { task, wordings, taskTerms: new Set(wordings.flatMap(termsOf)), phrases: [] }
    })
    this.index.addAll(
      this.entries.map(({ taskTerms }, id) => ({ id, terms: [...taskTerms].join() })),
    )
  }

  /** The phrases that have any of the terms, those of the most relevant task first. */
  phrasesWith(terms: readonly string[]): Phrase[] {
    return this.index
      .search(terms.join())
      .flatMap(({ id }) => this.entries[Number(id)] ?? [])
      .flatMap((entry) => phrasesOf(entry, terms))
  }
}
