/** The small value types that records and requests are made of. */
import { isExists } from 'date-fns/isExists'
import { z } from 'zod/v3'
import { storedText, TEXT_LIMITS } from './text'

export const ROOM_KINDS = [
  'kitchen',
  'bedroom',
  'bathroom',
  'living',
  'entry',
  'desk',
  'other',
] as const
export type RoomKind = (typeof ROOM_KINDS)[number]

export const ENERGIES = ['low', 'medium', 'high'] as const
export type Energy = (typeof ENERGIES)[number]

export type Voice = 'soft' | 'plain' | 'playful'

/** What a step asks of the body or the senses. */
export const DEMANDS = [
  'standing',
  'bending',
  'reaching',
  'lifting',
  'wetHands',
  'smells',
  'noise',
] as const
export type Demand = (typeof DEMANDS)[number]

export const PLAN_MINUTES = [5, 15, 30, 60] as const
export const PANIC_MINUTES = [10, 20, 30, 60] as const
export const MAX_STEP_MINUTES = 15
export const MAX_IMPACT = 5

const LAST_INSTANT = 8.64e15

export const uuid = z.string().uuid()

/** Milliseconds since 1970. */
export const instant = z.number().int().min(0).max(LAST_INSTANT)

/** A calendar day where the user was, as YYYY-MM-DD. */
export type Day = string
export const day = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d$/)
  .refine(
    (text) => isExists(+text.slice(0, 4), +text.slice(5, 7) - 1, +text.slice(8)),
    'No such day',
  )

/** HH:MM on the local clock. */
export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/)

export function oneOf(choices: readonly number[]): z.ZodType<number> {
  return z.number().refine((value) => choices.includes(value), `Needs one of ${choices.join(', ')}`)
}

export const roomName = storedText(TEXT_LIMITS.room)
export const taskTitle = storedText(TEXT_LIMITS.task)
export const stepText = storedText(TEXT_LIMITS.step)

/** A step before it belongs anywhere. */
export const stepDraft = z.object({
  text: stepText,
  minutes: z.number().int().min(1).max(MAX_STEP_MINUTES),
  visualImpact: z.number().int().min(1).max(MAX_IMPACT),
})
export type StepDraft = z.infer<typeof stepDraft>
