/** Scan my mess: a photo of a room becomes a place to start and a few steps. */
import type { ReplyOf, RequestOf } from '@sunpatch/core'
import { z } from 'zod/v3'
import type { Services } from '../services'
import {
  listFormat,
  objectFormat,
  STEP_EXAMPLE,
  stepFormat,
  TEXT_FORMAT,
  textsOf,
  withoutRepeats,
  writtenStep,
  writtenText,
} from './answerParts'
import { readPhoto } from './photo'
import { runJob } from './runJob'

const FEWEST_STEPS = 3
const MOST_STEPS = 5
const LONGEST_STEP_MINUTES = 5

const BRIEF = `Your job: look at the photo and say where to start.
- "startHere" names one small spot that is in the photo, such as "The near corner of the coffee table". Choose one that is easy to reach and will look different soon.
- Then write ${FEWEST_STEPS} to ${MOST_STEPS} steps of at most ${LONGEST_STEP_MINUTES} minutes each. The first happens at that spot and takes 1 or 2 minutes.
- Take one kind of thing at a time: trash, dishes, laundry, then things that have a home.
- Name only things that you can see. Call nothing trash unless it plainly is.
- Never describe people, medicine, or what papers and screens say.
- If the room is already tidy, offer light finishing touches.

Reply with JSON alone: {"found": {"startHere": "...", "steps": [${STEP_EXAMPLE}]}}
If the photo shows no part of a home, or is too dark or blurred to tell, reply {"found": null}`

const ANSWER_FORMAT = objectFormat({
  found: {
    anyOf: [
      objectFormat({
        startHere: TEXT_FORMAT,
        steps: listFormat(stepFormat(LONGEST_STEP_MINUTES), FEWEST_STEPS, MOST_STEPS),
      }),
      { type: 'null' },
    ],
  },
})

const answer = z.object({
  found: z
    .object({
      startHere: writtenText,
      steps: z.array(writtenStep).transform((steps) => withoutRepeats(steps).slice(0, MOST_STEPS)),
    })
    .nullable(),
})

export function aiScan(
  request: RequestOf<'aiScan'>,
  services: Services,
): Promise<ReplyOf<'aiScan'>> {
  return runJob(services, {
    name: 'aiScan',
    request,
    brief: BRIEF,
    facts: {},
    photo: readPhoto(request.photo),
    answerFormat: ANSWER_FORMAT,
    answer,
    written: ({ found }) => (found ? [found.startHere, ...textsOf(found.steps)] : []),
    userNames: [],
    reply: ({ found }) => ({ ok: true, found }),
  })
}
