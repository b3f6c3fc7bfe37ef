/** Break it down: one task becomes a few small steps. */
import type { ReplyOf, RequestOf } from '@sunpatch/core'
import { PLAN_SIZES } from '@sunpatch/core'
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

const FEWEST_STEPS = 3
const MOST_STEPS = 7

const BRIEF = `Your job: break "task", which happens in "room", into ${FEWEST_STEPS} to ${MOST_STEPS} steps, in the order they are done.
- Starting is the hard part. The first step takes 1 or 2 minutes and needs nothing fetched.
- No step takes longer than "longestStepMinutes". Split a longer one by place or kind, such as one shelf, or only the plates.
- When "energy" is low, write fewer steps and stop at good enough.
- "alreadyDone" is finished. Carry on from there and repeat none of it.
- Stay inside the task. Add no other chores.

Reply with JSON alone: {"steps": [${STEP_EXAMPLE}]}`

const answer = z.object({ steps: z.array(writtenStep) })

export function aiBreakdown(
  request: RequestOf<'aiBreakdown'>,
  services: Services,
): Promise<ReplyOf<'aiBreakdown'>> {
  const { title, roomName, energy, doneSteps } = request
  const longestStepMinutes = PLAN_SIZES[energy].stepMinutes
  return runJob(services, {
    name: 'aiBreakdown',
    request,
    brief: BRIEF,
    facts: { task: title, room: roomName, energy, longestStepMinutes, alreadyDone: doneSteps },
    answerFormat: objectFormat({
      steps: listFormat(stepFormat(longestStepMinutes), FEWEST_STEPS, MOST_STEPS),
    }),
    answer: answer.transform(({ steps }) => withoutRepeats(steps, doneSteps)),
    written: textsOf,
    userNames: [title, roomName],
    reply: (steps) => ({ ok: true, steps }),
  })
}
