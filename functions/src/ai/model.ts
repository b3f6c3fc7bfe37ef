/** What a language model has to offer for the four AI jobs to run on it. */
import type { FunctionName } from '@sunpatch/core'
import type { Photo } from './photo'

export type JobName = Extract<FunctionName, `ai${string}`>

export type JsonSchema = Record<string, unknown>

export interface Question {
  job: JobName
  /** Whose question it is. It is no part of the prompt. */
  userId: string
  /** Our words alone. */
  instructions: string
  /** Everything that came from the user. A model gets it as JSON, apart from the instructions. */
  facts: Record<string, unknown>
  photo?: Photo
  answerFormat: JsonSchema
}

export interface Model {
  /** Resolves with the answer's JSON value, unchecked. Rejects as soon as `deadline` aborts. */
  answer(question: Question, deadline: AbortSignal): Promise<unknown>
}

/** A failure whose message quotes neither the user nor the model, and so may be logged. */
export class UnusableAnswer extends Error {}
