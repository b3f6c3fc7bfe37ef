/** Finds library tasks for a title as someone would type it, and none for what is no chore. */
import MiniSearch from 'minisearch'
import { LIBRARY } from '../data/library'
import type { LibraryTask } from '../domain/library'
import { Lexicon, splitWords } from './lexicon'
import type { Phrase } from './matching'
import { fittingPhrases, score, termsOf } from './matching'
import { Speller } from './spelling'
import { parseTitle } from './titles'

const MAX_RESULTS = 4
const MAX_LENGTH = 200

/** A result has to score this share of the best one. */
const MIN_SHARE = 0.5

interface Catalog {
  phrases: Phrase[]
  index: MiniSearch<{ id: number; terms: string }>
  speller: Speller
}

let catalog: Catalog | undefined

function wordingsOf(task: LibraryTask): string[] {
  return [task.title, ...task.alsoCalled]
}

function buildCatalog(): Catalog {
  const lexicon = new Lexicon(LIBRARY.flatMap(wordingsOf))
  const phrases = LIBRARY.flatMap((task): Phrase[] => {
    const titles = wordingsOf(task).map((text) => parseTitle(lexicon.read(splitWords(text))))
    const taskTerms = new Set(titles.flatMap((title) => termsOf(title.words)))
    return titles.map((title) => ({ ...title, task, taskTerms }))
  })

  const index: Catalog['index'] = new MiniSearch({
    fields: ['terms'],
    tokenize: (terms) => terms.split(','),
  })
  index.addAll(phrases.map(({ words }, id) => ({ id, terms: termsOf(words).join() })))

  const uses = new Map<string, number>()
  for (const { term } of phrases.flatMap(({ words }) => words)) {
    uses.set(term, (uses.get(term) ?? 0) + 1)
  }
  return { phrases, index, speller: new Speller(lexicon, (term) => uses.get(term) ?? 0) }
}

/** A few tasks, best first. The index is built on first use. */
export function searchLibrary(text: string): LibraryTask[] {
  if (text.length > MAX_LENGTH || text.trim() === '') return []
  const { phrases, index, speller } = (catalog ??= buildCatalog())
  const matches = speller
    .readings(splitWords(text))
    .map(parseTitle)
    .flatMap((title) => {
      const keywords = title.objects.length > 0 ? title.objects.flat() : title.verbs
      const candidates = index
        .search(termsOf(keywords).join())
        .flatMap(({ id }) => phrases[Number(id)] ?? [])
      return fittingPhrases(title, candidates).map((phrase) => ({
        task: phrase.task,
        points: score(title, phrase),
      }))
    })
    .sort((a, b) => b.points - a.points)
  const cutoff = (matches[0]?.points ?? 0) * MIN_SHARE
  const tasks = matches.filter(({ points }) => points >= cutoff).map(({ task }) => task)
  return [...new Set(tasks)].slice(0, MAX_RESULTS)
}
