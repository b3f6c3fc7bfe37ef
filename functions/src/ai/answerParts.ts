/** The parts that answers are made of: how a model is asked for each, and how it is read back. */
import type { StepDraft } from '@sunpatch/core'
import { checkText, foldText, MAX_IMPACT, stepDraft, TEXT_LIMITS } from '@sunpatch/core'
import { z } from 'zod/v3'
import type { JsonSchema } from './model'

export const STEP_EXAMPLE = '{"text": "...", "minutes": 2, "visualImpact": 4}'

export const TEXT_FORMAT: JsonSchema = { type: 'string', minLength: 1, maxLength: TEXT_LIMITS.step }

export function objectFormat(properties: Record<string, JsonSchema>): JsonSchema {
  const required = Object.keys(properties)
  return { type: 'object', properties, required, additionalProperties: false }
}

export function listFormat(items: JsonSchema, minItems: number, maxItems: number): JsonSchema {
  return { type: 'array', items, minItems, maxItems }
}

export function countFormat(maximum: number): JsonSchema {
  return { type: 'integer', minimum: 1, maximum }
}

export function stepFormat(longestMinutes: number): JsonSchema {
  return objectFormat({
    text: TEXT_FORMAT,
    minutes: countFormat(longestMinutes),
    visualImpact: countFormat(MAX_IMPACT),
  })
}

/** Stray spaces and line breaks are tidied, as they are for a person. */
export const writtenText = z.string().transform((written, context) => {
  const checked = checkText(written, TEXT_LIMITS.step)
  if (checked.ok) return checked.text
  context.addIssue({ code: 'custom', message: checked.problem })
  return z.NEVER
})

export const writtenStep = stepDraft.extend({ text: writtenText })

export function textsOf(steps: readonly StepDraft[]): string[] {
  return steps.map((step) => step.text)
}

export function sameText(one: string, other: string): boolean {
  return foldText(one) === foldText(other)
}

/** Drops each step that repeats an earlier one, or one of the `known` texts. */
export function withoutRepeats(steps: StepDraft[], known: readonly string[] = []): StepDraft[] {
  return steps.filter((step, place) => {
    const earlier = [...known, ...textsOf(steps.slice(0, place))]
    return !earlier.some((text) => sameText(text, step.text))
  })
}
