/** Plan my day: the user's open steps and a few new ones, sized to their energy and time. */
import type { Candidate, ReplyOf, RequestOf, StepDraft } from '@sunpatch/core'
import { PLAN_SIZES, SHORTLIST_LIMIT, sizePlan } from '@sunpatch/core'
import { z } from 'zod/v3'
import type { Services } from '../services'
import {
  countFormat,
  listFormat,
  objectFormat,
  sameText,
  STEP_EXAMPLE,
  stepFormat,
  textsOf,
  writtenStep,
} from './answerParts'
import { runJob } from './runJob'

const MOST_STEPS = 15

const BRIEF = `Your job: plan today's cleaning for someone with this "energy" and this many "minutes".
- Build the plan from "openSteps", the reader's own list. Pick one by its "number", and do not write it out again.
- Add a new step only when their own run out or do not suit. Keep new steps to "rooms" when it names any.
- Begin with a short step that shows. Then finish one room before moving to the next.
- Steps with the same "task" belong together, the lowest "order" first.
- Use at most "mostSteps" steps, none longer than "longestStepMinutes". Their minutes add up to no more than "minutes".
- When "energy" is low, choose the lightest steps and leave time unused. When it is high, use most of the time.

Reply with JSON alone. Each entry is either a pick or a new step: {"steps": [{"number": 1}, ${STEP_EXAMPLE}]}`

const entry = z.object({ number: z.number().int() }).or(writtenStep)
const answer = z.object({ steps: z.array(entry) })

type PlannedStep = StepDraft & Partial<Candidate>

export function aiPlan(
  request: RequestOf<'aiPlan'>,
  services: Services,
): Promise<ReplyOf<'aiPlan'>> {
  const { energy, minutes, rooms, candidates } = request
  const longestStepMinutes = Math.min(PLAN_SIZES[energy].stepMinutes, minutes)
  const mostSteps = Math.min(PLAN_SIZES[energy].steps, MOST_STEPS)
  const openSteps = numbered(candidates).filter((step) => step.minutes <= longestStepMinutes)
  const entryFormat = {
    anyOf: [objectFormat({ number: countFormat(SHORTLIST_LIMIT) }), stepFormat(longestStepMinutes)],
  }
  return runJob(services, {
    name: 'aiPlan',
    request,
    brief: BRIEF,
    facts: { energy, minutes, longestStepMinutes, mostSteps, rooms, openSteps },
    answerFormat: objectFormat({ steps: listFormat(entryFormat, 1, mostSteps) }),
    answer: answer.transform(({ steps }) => resolveEntries(steps, candidates)),
    written: (steps) => textsOf(steps.filter((step) => step.id === undefined)),
    userNames: [...rooms, ...candidates.map((step) => step.roomName)],
    reply: (steps) => ({ ok: true, steps: sizePlan(steps, energy, minutes) }),
  })
}

interface NumberedStep extends StepDraft {
  number: number
  room: string
  task: number
  order: number
}

/** Small numbers stand for ids, which are long and which a model miscopies. */
function numbered(candidates: readonly Candidate[]): NumberedStep[] {
  const taskIds = [...new Set(candidates.map((step) => step.taskId))]
  return candidates.map(({ text, minutes, visualImpact, roomName, taskId, order }, place) => ({
    number: place + 1,
    text,
    minutes,
    visualImpact,
    room: roomName,
    task: taskIds.indexOf(taskId) + 1,
    order,
  }))
}

/** Each step once. One that the model wrote out instead of picking is still the user's own. */
function resolveEntries(
  entries: readonly z.infer<typeof entry>[],
  candidates: readonly Candidate[],
): PlannedStep[] {
  const planned = new Set<PlannedStep>()
  for (const chosen of entries) {
    const step =
      'number' in chosen
        ? candidates[chosen.number - 1]
        : ([...planned, ...candidates].find(({ text }) => sameText(text, chosen.text)) ?? chosen)
    if (step) planned.add(step)
  }
  return [...planned]
}
