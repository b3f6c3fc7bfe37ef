/** Works out what a to-do title is about, and whether that can be housework. */
import { BOUGHT, PLAIN_CHORES, TWO_SENSES } from '../data/vocabulary/household'
import { OTHER_VERBS } from '../data/vocabulary/verbs'
import type { Role, Word } from './lexicon'

export interface Title {
  /** Without the reason or time at its end. */
  words: Word[]
  verbs: Word[]
  /** Runs of nouns: "dog hair" and "sofa" in "get the dog hair off the sofa". */
  objects: Word[][]
  /** The main noun of each object, and any word that is a chore by itself. */
  subjects: Word[]
  /** The word that opened the reason or time. */
  aside: Word | undefined
}

export function is(...roles: Role[]): (word: Word | undefined) => boolean {
  return (word) => word !== undefined && roles.includes(word.role)
}

export const isVerb = is('cleaning', 'tidying', 'narrow')
export const isHousehold = is('chore', 'place', 'broad', 'thing', 'detail')
const isUnfamiliar = is('elsewhere', 'unknown')
const isNoun = (word: Word): boolean => isHousehold(word) || isUnfamiliar(word)

const OTHER_VERB_SPELLINGS = new Set(OTHER_VERBS.map((verb) => verb.replaceAll(' ', '')))

/** English puts the main noun last: a "car door" is a door. */
function mainNoun(object: readonly Word[]): Word | undefined {
  const last = object[object.length - 1]
  return is('broad')(last)
    ? (object.filter(is('chore', 'place', 'thing', 'detail')).pop() ?? last)
    : last
}

export function parseTitle(all: readonly Word[]): Title {
  // An aside that comes before any noun is the job itself: "clean up after dinner".
  const aside = all.findIndex((word, at) => word.role === 'aside' && all.slice(0, at).some(isNoun))
  const words = all.slice(0, aside < 0 ? undefined : aside)
  const runs: Word[][] = [[]]
  for (const word of words) {
    if (isNoun(word)) runs[runs.length - 1]?.push(word)
    else if (word.role === 'link') runs.push([])
  }
  const objects = runs.filter((run) => run.length > 0)
  const mainNouns = objects.map(mainNoun)
  const subjects = words.filter((word) => word.role === 'chore' || mainNouns.includes(word))
  return { words, verbs: words.filter(isVerb), objects, subjects, aside: all[aside] }
}

/** Whether the title opens with work for the hands, which vouches for words that we do not know. */
export function isHandsOn({ words }: Title): boolean {
  const [first, second] = words
  if (first?.role !== 'chore') return first?.role === 'cleaning'
  return PLAIN_CHORES.includes(first.term) || is('place', 'thing')(second)
}

function isHouseholdObject(object: readonly Word[], title: Title): boolean {
  const noun = mainNoun(object)
  if (!noun || noun.role === 'elsewhere') return false
  if (!object.some(isUnfamiliar)) return true
  const hasTwoSenses = TWO_SENSES.includes(noun.term)
  const hasVerb = title.verbs.length > 0 || title.subjects.some(is('chore'))
  if (object.some(is('elsewhere')))
    return isHousehold(noun) && isVerb(title.words[0]) && !hasTwoSenses
  if (isHandsOn(title)) return object.some(isHousehold)
  return isHousehold(noun) && hasVerb && !hasTwoSenses
}

/** With no verb to go by, "curtains for the den" and "light bulbs" are things to buy. */
function isBareAndDoubtful({ words, verbs, aside }: Title): boolean {
  if (words.length === 1 && BOUGHT.includes(words[0]?.spelling ?? '')) return true
  if (verbs.length > 0 || words.some(is('chore'))) return false
  return (
    aside?.term === 'for' ||
    words.some(isUnfamiliar) ||
    BOUGHT.includes(words[words.length - 1]?.term ?? '')
  )
}

export function canBeHousework(title: Title): boolean {
  const [first, second] = title.words.filter((word) => word.role !== 'link')
  // Alone, "mail" or "grill" is a noun.
  if (!first || (second && OTHER_VERB_SPELLINGS.has(first.spelling))) return false
  if (isBareAndDoubtful(title)) return false
  const [object, ...others] = title.objects
  if (!object) return title.verbs.length > 0 && !title.verbs.some(is('narrow'))
  if (isHouseholdObject(object, title)) {
    // "Tables in the database" are no furniture.
    const isVague = TWO_SENSES.includes(mainNoun(object)?.term ?? '')
    return !isVague || !others.flat().some(is('elsewhere'))
  }
  // "Gunk off the stove" is about the stove.
  return (
    object.every(is('unknown')) &&
    isVerb(first) &&
    others.some((other) => isHouseholdObject(other, title))
  )
}
