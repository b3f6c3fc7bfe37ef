/** Steps for any title without the model, for when Break it down cannot reach it. */
import { stemmer } from 'stemmer'
import { GENERAL_STEPS, STEPS_BY_VERB } from '../data/genericSteps'
import { foldText } from '../domain/text'
import type { StepDraft } from '../domain/values'
import { taskMeantBy } from './search'

function stemmed(text: string): string {
  return ` ${foldText(text)
    .split(/[^a-z]+/)
    .map(stemmer)
    .join(' ')} `
}

/** The first verb decides: "call someone to fix the tap" is a call. */
function stepsForVerb(title: string): readonly StepDraft[] | undefined {
  const words = stemmed(title)
  return STEPS_BY_VERB.flatMap(({ verbs, steps }) =>
    verbs.map((verb) => ({ steps, at: words.indexOf(stemmed(verb)) })),
  )
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)[0]?.steps
}

export function suggestSteps(title: string): StepDraft[] {
  const steps = taskMeantBy(title)?.steps ?? stepsForVerb(title) ?? GENERAL_STEPS
  return steps.map(({ text, minutes, visualImpact }) => ({ text, minutes, visualImpact }))
}
