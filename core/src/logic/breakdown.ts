/** Steps for any title without the model, for when Break it down cannot reach it. */
import { stemmer } from 'stemmer'
import { GENERAL_STEPS, STEPS_BY_VERB } from '../data/genericSteps'
import { FILLERS } from '../data/vocabulary/grammar'
import type { RoomKind, StepDraft } from '../domain/values'
import { splitWords } from './lexicon'
import { isAboutElsewhere, taskMeantBy } from './search'
import { draftOf } from './steps'

function stemsOf(text: string): string[] {
  return splitWords(text).map(stemmer)
}

/** The opening verb decides: "call someone to fix the tap" is a call, and "read a book" is none. */
function stepsForVerb(title: string): readonly StepDraft[] | undefined {
  const leadIns = new Set(FILLERS.flatMap((filler) => filler.split(' ')))
  const words = splitWords(title)
  const start = words.findIndex((word) => !leadIns.has(word))
  const opening = words.slice(start, start + 2).map(stemmer)
  const kind = STEPS_BY_VERB.find(({ verbs }) =>
    verbs.some((verb) => stemsOf(verb).every((stem, at) => stem === opening[at])),
  )
  return kind?.needsCloth && isAboutElsewhere(title) ? undefined : kind?.steps
}

/** It leaves out what is `done`, and always has something to offer. */
export function suggestSteps(
  title: string,
  { done = [], room }: { done?: readonly string[]; room?: RoomKind } = {},
): StepDraft[] {
  const steps = [taskMeantBy(title, room)?.steps, stepsForVerb(title), GENERAL_STEPS]
    .map((list = []) => list.filter(({ text }) => !done.includes(text)))
    .find((list) => list.length > 0)
  return (steps ?? GENERAL_STEPS).map(draftOf)
}
