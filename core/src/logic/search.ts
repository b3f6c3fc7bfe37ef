/** Finds library tasks for a title as someone would type it, and none for what is no chore. */
import { LIBRARY } from '../data/library'
import type { LibraryTask } from '../domain/library'
import { foldText } from '../domain/text'
import type { RoomKind } from '../domain/values'
import { Catalog } from './catalog'
import { splitWords } from './lexicon'
import type { Match } from './matching'
import { bearsOutGuess, matchPhrases, termsOf } from './matching'
import type { Title } from './titles'
import { is, parseTitle } from './titles'

const MAX_RESULTS = 4
const MAX_LENGTH = 200

/** A result has to score this share of the best one. */
const MIN_SHARE = 0.6

/** Each way to finish a word is worth this much of the likelier one before it. */
const COMPLETION_DECAY = 0.95

/** A task stands in for a title only if it explains this much of it. */
const GOOD_COVERAGE = 0.55

let built: Catalog | undefined

function catalog(): Catalog {
  return (built ??= new Catalog(LIBRARY))
}

function matchesOf(title: Title): Match[] {
  const keywords = title.objects.length > 0 ? title.objects.flat() : title.verbs
  return matchPhrases(title, catalog().phrasesWith(termsOf(keywords)))
}

function rank(text: string, isFinished: boolean): Match[] {
  if (text.length > MAX_LENGTH) return []
  const typed = splitWords(text)
  if (typed.length === 0) return []
  const { lexicon, speller } = catalog()
  const read = (words: readonly string[]): Title => parseTitle(lexicon.read(words))
  const guesses = (isFinished ? [] : speller.complete(typed)).map(read).flatMap((title, at) =>
    matchesOf(title)
      .filter(({ phrase }) => bearsOutGuess(title, phrase))
      .map((match) => ({ ...match, points: match.points * COMPLETION_DECAY ** at })),
  )
  return [...matchesOf(read(speller.correct(typed))), ...guesses].sort(
    (a, b) => b.points - a.points,
  )
}

/** A few tasks, best first. Until a space follows it, the last word may be half typed. */
export function searchLibrary(text: string): LibraryTask[] {
  const matches = rank(text, text.endsWith(' '))
  const cutoff = (matches[0]?.points ?? 0) * MIN_SHARE
  const tasks = matches.filter(({ points }) => points >= cutoff).map(({ phrase }) => phrase.task)
  return [...new Set(tasks)].slice(0, MAX_RESULTS)
}

/** The task that a finished title means, when the match is good enough to use unasked. */
export function taskMeantBy(title: string, room?: RoomKind): LibraryTask | undefined {
  const ranked = rank(title, true)
  const [best] = ranked
  if (!best || best.coverage < GOOD_COVERAGE) return undefined
  if (foldText(best.phrase.task.title) === foldText(title)) return best.phrase.task
  // "Clean the sink" means one thing in a kitchen, and another in a bathroom.
  const asGood = ranked
    .filter(({ coverage }) => coverage >= best.coverage)
    .map(({ phrase }) => phrase.task)
  return asGood.find(({ rooms }) => room && rooms.includes(room)) ?? best.phrase.task
}

/** Whether a title names something that is known to be no housework, such as an inbox. */
export function isAboutElsewhere(title: string): boolean {
  return catalog().lexicon.read(splitWords(title)).some(is('elsewhere'))
}

/** Builds the index, which the first search would otherwise wait for. Call it when idle. */
export function warmSearch(): void {
  catalog()
}
