/** Panic clean mode: the new steps that change the look of a home most before the timer ends. */
import type { ReplyOf, RequestOf } from '@sunpatch/core'
import { fitPanic } from '@sunpatch/core'
import { z } from 'zod/v3'
import type { Services } from '../services'
import {
  listFormat,
  objectFormat,
  STEP_EXAMPLE,
  stepFormat,
  textsOf,
  withoutRepeats,
  writtenStep,
} from './answerParts'
import { runJob } from './runJob'

const MOST_STEPS = 15
const LONGEST_STEP_MINUTES = 8

const BRIEF = `Your job: the reader has "minutes" to make their home look calmer, perhaps for a visitor. Suggest the steps that show the most.
- "alreadyListed" is on their list. Repeat none of it, even in other words.
- Think of what a visitor sees: the way in, the place to sit, the kitchen counter, the bathroom sink. Keep to "rooms" when it names any.
- Gathering beats cleaning: trash into a bag, dishes into the sink, loose things into one basket. No deep cleaning, no sorting, nothing inside a drawer or closet.
- Each step takes at most ${LONGEST_STEP_MINUTES} minutes. Write at most ${MOST_STEPS}, which together come close to "minutes" without going over.
- Put the highest "visualImpact" first. Never mention the visitor or the clock.

Reply with JSON alone: {"steps": [${STEP_EXAMPLE}]}`

const answer = z.object({ steps: z.array(writtenStep) })

export function aiPanic(
  request: RequestOf<'aiPanic'>,
  services: Services,
): Promise<ReplyOf<'aiPanic'>> {
  const { minutes, rooms, candidates } = request
  const alreadyListed = textsOf(candidates)
  return runJob(services, {
    name: 'aiPanic',
    request,
    brief: BRIEF,
    facts: { minutes, rooms, alreadyListed },
    answerFormat: objectFormat({
      steps: listFormat(stepFormat(LONGEST_STEP_MINUTES), 1, MOST_STEPS),
    }),
    answer: answer.transform(({ steps }) => withoutRepeats(steps, alreadyListed)),
    written: textsOf,
    userNames: rooms,
    reply: (steps) => ({ ok: true, steps: fitPanic(steps, minutes) }),
  })
}
