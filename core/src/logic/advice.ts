/** Separates what a step tells someone to do from what it warns them against. */
import {
  EMPTY_NEGATIONS,
  INSTRUCTIONS,
  NO_GLOVES,
  PROHIBITIONS,
  VERDICTS,
} from '../data/vocabulary/warnings'
import { foldText } from '../domain/text'
import { anyOf, wordPattern } from './patterns'

const INSTRUCTION = anyOf(INSTRUCTIONS)
const GLOVELESS = wordPattern(NO_GLOVES, 'g')
const EMPTY_NEGATION = wordPattern(EMPTY_NEGATIONS, 'g')
const VERDICT = wordPattern(VERDICTS)

/** "Sweep, vacuum or brush" is one instruction. */
const VERB_LIST_COMMA = new RegExp(`(${INSTRUCTION}),(?= (?:[a-z]+,? ){0,2}n?or )`, 'g')

/** Any other comma is part of a list, which a warning covers to its end. */
const CLAUSE_BREAK = new RegExp(
  `[.;]|\\b(?:but|because|since|so)\\b|,(?= (?:and )?(?:${INSTRUCTION}|${anyOf(['then', 'just', 'simply', 'now', 'instead', 'it', 'they', 'you', 'which'])}))`,
)

const NEXT_INSTRUCTION = [
  `\\b(?:and|then|just|simply) ${INSTRUCTION}`,
  anyOf([
    'when',
    'while',
    'whilst',
    'as you',
    'by [a-z]+ing',
    '(?:after|before|until) (?:you )?(?:mix|combin|sweep|vacuum|hoover)[a-z]*',
  ]),
].join('|')

const WARNING = new RegExp(
  `${anyOf(PROHIBITIONS)}(?: (?:just|simply|try and|go and))?.*?(?=${NEXT_INSTRUCTION}|$)`,
  'g',
)

/** Lower-case words, with commas and periods as the only punctuation. */
export function plainWords(text: string): string {
  return foldText(text.replace(/\n/g, '. '))
    .replace(/\be\.g\./g, 'eg')
    .replace(/\bmr\./g, 'mr')
    .replace(/\bnever, ever,?/g, 'never')
    .replace(/\? (?:never|no|nope|don't)\b[.!]?$/, ' is unsafe')
    .replace(/\+/g, ' plus ')
    .replace(/[&/]/g, ' and ')
    .replace(/[!?)]| - |[–—]/g, '. ')
    .replace(/[:(]/g, ', ')
    .replace(/[^a-z0-9',.;]+/g, ' ')
}

/** The clauses of `plainWords` text, without the parts that warn. */
export function withoutWarnings(words: string): string {
  return words
    .replace(GLOVELESS, 'bare hands')
    .replace(EMPTY_NEGATION, '')
    .replace(VERB_LIST_COMMA, '$1')
    .split(CLAUSE_BREAK)
    .filter((clause) => !VERDICT.test(clause))
    .map((clause) => clause.replace(WARNING, '').trim())
    .join('. ')
    .replace(/ +/g, ' ')
}
