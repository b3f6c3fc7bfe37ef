/** Answers the four jobs from the task library, with no model. It cannot see photos. */
import { createHash } from 'node:crypto'
import type { Demand, StepDraft } from '@sunpatch/core'
import {
  byImpact,
  countConflicts,
  DEMANDS,
  guessRoomKind,
  LIBRARY,
  MICRO_TASKS,
  QUICK_WINS,
  stepDraft,
  suggestSteps,
} from '@sunpatch/core'
import type { JobName, Model, Question } from '@sunpatch/functions/ai/model'
import { z } from 'zod/v3'

/** A photo of one flat color, shrunk to 1,024 px, compresses to less than this. */
const BLANK_PHOTO_BYTES = 8000
const SPOTS = [
  { startHere: 'The table or counter nearest to you', name: 'the nearest surface' },
  { startHere: 'The seat that you use most', name: 'your usual seat' },
  { startHere: 'The first surface inside the door', name: 'the surface by the door' },
] as const

const panicFacts = z.object({ avoid: z.array(z.enum(DEMANDS)), rooms: z.array(z.string()) })
const planFacts = panicFacts.extend({
  openSteps: z.array(stepDraft.extend({ number: z.number() })),
})
const breakdownFacts = z.object({
  task: z.string(),
  room: z.string(),
  alreadyDone: z.array(z.string()),
})

function allowed<T extends { demands: readonly Demand[] }>(
  items: readonly T[],
  avoid: readonly Demand[],
): T[] {
  return items.filter((item) => countConflicts(item, avoid) === 0)
}

/** The first steps of one everyday task in each room. */
function stepsIn(rooms: readonly string[], avoid: readonly Demand[], perRoom: number): StepDraft[] {
  const everyday = allowed(LIBRARY, avoid).filter((task) => task.commonness === 3)
  return rooms
    .flatMap((name) => everyday.find((task) => task.rooms[0] === guessRoomKind(name)) ?? [])
    .flatMap((task) => task.steps.slice(0, perRoom))
}

/** All of these can be done seated and dry, so they suit whatever the user avoids. */
function stepsAt(spot: string): StepDraft[] {
  return [
    { text: `Bag any wrappers and tissues on ${spot}`, minutes: 1, visualImpact: 4 },
    { text: `Stack any cups and plates on ${spot}`, minutes: 2, visualImpact: 4 },
    { text: `Make one pile of any clothes on ${spot}`, minutes: 2, visualImpact: 3 },
    { text: `Box whatever else is loose on ${spot}`, minutes: 3, visualImpact: 5 },
  ]
}

const ANSWERS: Record<JobName, (question: Question) => unknown> = {
  aiBreakdown({ facts }) {
    const { task, room, alreadyDone } = breakdownFacts.parse(facts)
    return { steps: suggestSteps(task, { done: alreadyDone, room: guessRoomKind(room) }) }
  },

  aiPlan({ facts }) {
    const { openSteps, rooms, avoid } = planFacts.parse(facts)
    const picks = openSteps.sort(byImpact).map(({ number }) => ({ number }))
    return { steps: [...picks, ...stepsIn(rooms, avoid, 3), ...allowed(MICRO_TASKS, avoid)] }
  },

  aiPanic({ facts }) {
    const { rooms, avoid } = panicFacts.parse(facts)
    const anyRoom = allowed([...QUICK_WINS, ...MICRO_TASKS], avoid)
    return { steps: [...stepsIn(rooms, avoid, 1), ...anyRoom] }
  },

  aiScan({ photo }) {
    if (!photo || photo.bytes.length < BLANK_PHOTO_BYTES) return { found: null }
    // The same photo always gets the same answer, and another photo most likely another.
    const pick = createHash('sha256').update(photo.bytes).digest().readUInt16BE()
    const { startHere, name } = SPOTS[pick % SPOTS.length] ?? SPOTS[0]
    return { found: { startHere, steps: stepsAt(name) } }
  },
}

export const standInModel: Model = { answer: async (question) => ANSWERS[question.job](question) }
