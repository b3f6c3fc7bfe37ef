/** Whether a phrase of the library fits a typed title, and how well. */
import type { LibraryTask } from '../domain/library'
import type { Word } from './lexicon'
import type { Title } from './titles'
import { canBeHousework, is, isHandsOn, isHousehold, isVerb } from './titles'

type Wording = Pick<Title, 'words' | 'subjects'>

/** A task's title, or another way to say it. */
export interface Phrase extends Wording {
  task: LibraryTask
  /** The terms of all of its task's phrases. */
  taskTerms: ReadonlySet<string>
  isTitle: boolean
}

export interface Match {
  phrase: Phrase
  /** How much of the typed title the phrase explains, from 0 to 1. */
  coverage: number
  points: number
}

const WEIGHTS = { chore: 8, subject: 6, thing: 5, noun: 4, verb: 3, other: 1 }

/** What a word earns, of its weight, when only another phrase of the task has it. */
const SIBLING_SHARE = 0.6

/** What a verb earns from another of its kind: "scrub" from "wash". */
const SIMILAR_VERB_SHARE = 0.5

/** A phrase's score halves when this much of its weight was not typed. */
const HALVING_WEIGHT = 14

/** Both are small enough to do little more than break ties. */
const COMMONNESS_BONUS = 0.025
const TITLE_BONUS = 0.04

const isBroadVerb = is('cleaning', 'tidying')

export function termsOf(words: readonly Word[]): string[] {
  return words.map((word) => word.term)
}

function has(words: readonly Word[], { term }: Word): boolean {
  return words.some((word) => word.term === term)
}

function sharesSubject(title: Title, phrase: Phrase): boolean {
  const nouns = title.words.filter(isHousehold)
  if (nouns.length === 0) return phrase.task.commonness > 1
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
  if (title.verbs.length > 0) return title.verbs.some(inTask)
  // With no verb at all, only a place may be left unexplained: "bedroom windows".
  return title.objects.some((object) =>
    object.every((word) => is('place', 'broad')(word) || inTask(word)),
  )
}

/** The library's own wording counts as a chore, even with a word like "games" or "delivery". */
function saysTheSame(title: Title, phrase: Phrase): boolean {
  const withoutVerbs = ({ words }: Wording): string[] =>
    termsOf(words.filter((word) => !isVerb(word)))
  const said = withoutVerbs(title)
  if (said.join() !== withoutVerbs(phrase).join()) return false
  return said.length > 1 || termsOf(title.words).join() === termsOf(phrase.words).join()
}

function weightOf(word: Word, { subjects }: Wording): number {
  if (word.role === 'chore') return WEIGHTS.chore
  if (subjects.includes(word) && word.role !== 'broad') return WEIGHTS.subject
  if (word.role === 'thing') return WEIGHTS.thing
  // Under the sink is another job than the sink.
  if (isHousehold(word) || word.term === 'under') return WEIGHTS.noun
  return isVerb(word) || word.role === 'quality' ? WEIGHTS.verb : WEIGHTS.other
}

function weigh(wording: Wording, shareOf: (word: Word) => number): number {
  return wording.words.reduce((sum, word) => sum + weightOf(word, wording) * shareOf(word), 0)
}

/** People say "clean" for both scrubbing and tidying. */
function areAlike(verb: Word, other: Word): boolean {
  return (
    other.role === verb.role || (isBroadVerb(other) && termsOf([verb, other]).includes('clean'))
  )
}

function shareIn({ words }: Wording, word: Word): number {
  if (has(words, word)) return 1
  return isBroadVerb(word) && words.some((other) => areAlike(word, other)) ? SIMILAR_VERB_SHARE : 0
}

/** Rewards what the phrase explains of the title, less what it adds that nobody typed. */
function score(title: Title, phrase: Phrase): Match {
  const explained = weigh(title, (word) =>
    Math.max(shareIn(phrase, word), phrase.taskTerms.has(word.term) ? SIBLING_SHARE : 0),
  )
  const coverage = explained / weigh(title, () => 1)
  const added = weigh(phrase, (word) => (1 - shareIn(title, word)) / (isVerb(word) ? 2 : 1))
  const bonus = phrase.task.commonness * COMMONNESS_BONUS + (phrase.isTitle ? TITLE_BONUS : 0)
  return { phrase, coverage, points: (coverage / (1 + added / HALVING_WEIGHT)) * (1 + bonus) }
}

export function matchPhrases(title: Title, candidates: readonly Phrase[]): Match[] {
  const isHousework = canBeHousework(title)
  const suitsAny = suitsAnyTask(title)
  return candidates
    .filter((phrase) => suitsAny || sharesAction(title, phrase))
    .filter((phrase) => (isHousework && sharesSubject(title, phrase)) || saysTheSame(title, phrase))
    .map((phrase) => score(title, phrase))
}

/** A guessed ending has to earn its place: "mow la" is no laundry. */
export function bearsOutGuess({ words, verbs }: Title, phrase: Phrase): boolean {
  const needed = verbs.length > 0 ? [...words.filter(is('chore')), ...words.slice(-1)] : words
  return needed.every((word) => has(phrase.words, word))
}
