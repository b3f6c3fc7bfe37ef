/** Whether a phrase of the library fits a typed title, and how well. */
import type { LibraryTask } from '../domain/library'
import type { Word } from './lexicon'
import type { Title } from './titles'
import { canBeHousework, is, isHandsOn, isHousehold, isVerb } from './titles'

/** A task's title, or another way to say it. */
export interface Phrase extends Title {
  task: LibraryTask
  /** The terms of all of its task's phrases. */
  taskTerms: ReadonlySet<string>
}

const WEIGHTS = { chore: 8, subject: 6, thing: 5, noun: 4, verb: 3, other: 1 }

/** What a word earns, of its weight, when only another phrase of the task has it. */
const SIBLING_SHARE = 0.6

/** A phrase's score halves when this much of its weight was not typed. */
const HALVING_WEIGHT = 14

/** Small enough to do little more than break ties. */
const COMMONNESS_WEIGHT = 0.25

export function termsOf(words: readonly Word[]): string[] {
  return words.map((word) => word.term)
}

function has(words: readonly Word[], { term }: Word): boolean {
  return words.some((word) => word.term === term)
}

function sharesSubject(title: Title, phrase: Phrase): boolean {
  const nouns = title.words.filter(isHousehold)
  if (nouns.length === 0) return true
  const shared = title.words.filter(
    (word) => !isVerb(word) && word.role !== 'link' && has(phrase.words, word),
  )
  // "Wipe the oven light" may fall back on the oven, but "organize the office party" is no office.
  const mayFallBack =
    isHandsOn(title) || (title.verbs.some(is('tidying')) && !is('detail')(nouns[nouns.length - 1]))
  const isAbout = (word: Word): boolean =>
    word.role === 'detail'
      ? has(phrase.words, word) && shared.length > 1
      : has(phrase.subjects, word)
  return (mayFallBack ? nouns : title.subjects).some(isAbout)
}

/** "Pick up the kitchen" and "get gum off the rug" are cleaning. "Get a rug" is not. */
function suitsAnyTask({ words, verbs, subjects }: Title): boolean {
  if (words.some(is('cleaning', 'tidying', 'chore'))) return true
  const verb = verbs[0]?.term
  if (verb === 'pick up')
    return subjects.some((word) => is('place', 'broad')(word) && word.term !== 'car')
  return (
    (verb === 'get' || verb === 'remove') &&
    words.some(
      ({ term }) => term === 'off' || term === 'out of' || (term === 'from' && verb === 'remove'),
    )
  )
}

function sharesAction(title: Title, { taskTerms }: Phrase): boolean {
  const inTask = (word: Word): boolean => taskTerms.has(word.term)
  if (suitsAnyTask(title)) return true
  if (title.verbs.length > 0) return title.verbs.some(inTask)
  // With no verb at all, only a place may be left unexplained: "bedroom windows".
  return title.objects.some((object) =>
    object.every((word) => is('place', 'broad')(word) || inTask(word)),
  )
}

/** The library's own wording counts as a chore, even with a word like "games" or "delivery". */
function saysTheSame(title: Title, phrase: Phrase): boolean {
  const withoutVerbs = ({ words }: Title): string[] =>
    termsOf(words.filter((word) => !isVerb(word)))
  const said = withoutVerbs(title)
  if (said.join() !== withoutVerbs(phrase).join()) return false
  return said.length > 1 || termsOf(title.words).join() === termsOf(phrase.words).join()
}

export function fittingPhrases(title: Title, candidates: readonly Phrase[]): Phrase[] {
  const isHousework = canBeHousework(title)
  return candidates
    .filter((phrase) => (isHousework && sharesSubject(title, phrase)) || saysTheSame(title, phrase))
    .filter((phrase) => sharesAction(title, phrase))
}

function weightOf(word: Word, { subjects }: Title): number {
  if (word.role === 'chore') return WEIGHTS.chore
  if (subjects.includes(word) && word.role !== 'broad') return WEIGHTS.subject
  if (word.role === 'thing') return WEIGHTS.thing
  if (isHousehold(word)) return WEIGHTS.noun
  return isVerb(word) || word.role === 'quality' ? WEIGHTS.verb : WEIGHTS.other
}

function weigh(title: Title, shareOf: (word: Word) => number): number {
  return title.words.reduce((sum, word) => sum + weightOf(word, title) * shareOf(word), 0)
}

/** Rewards what the phrase explains of the title, less what it adds that nobody typed. */
export function score(title: Title, phrase: Phrase): number {
  const explained = weigh(title, (word) => {
    if (has(phrase.words, word)) return 1
    return phrase.taskTerms.has(word.term) ? SIBLING_SHARE : 0
  })
  const added = weigh(phrase, (word) => (has(title.words, word) ? 0 : 1))
  return explained / (1 + added / HALVING_WEIGHT) + phrase.task.commonness * COMMONNESS_WEIGHT
}
