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
const SCAN_STEPS = 4
const SPOTS = [
  'The flat surface nearest to you',
  'The seat that you use most',
  'The spot that you see first from the door',
]

const anyJob = z.object({ avoid: z.array(z.enum(DEMANDS)) })
const panicFacts = anyJob.extend({ rooms: z.array(z.string()) })
const planFacts = panicFacts.extend({
  openSteps: z.array(stepDraft.extend({ number: z.number() })),
})
const breakdownFacts = z.object({ task: z.string(), alreadyDone: z.array(z.string()) })

function allowed<T extends { demands: readonly Demand[] }>(
  items: readonly T[],
  avoid: readonly Demand[],
): T[] {
  return items.filter((item) => countConflicts(item, avoid) === 0)
}

/** The first step of an everyday task in each room, then steps that suit any room. */
function newSteps(rooms: readonly string[], avoid: readonly Demand[]): StepDraft[] {
  const everyday = allowed(LIBRARY, avoid).filter((task) => task.commonness === 3)
  const inRooms = rooms.flatMap(
    (name) => everyday.find((task) => task.rooms[0] === guessRoomKind(name))?.steps[0] ?? [],
  )
  return [...inRooms, ...allowed([...QUICK_WINS, ...MICRO_TASKS], avoid)]
}

const ANSWERS: Record<JobName, (question: Question) => unknown> = {
  aiBreakdown({ facts }) {
    const { task, alreadyDone } = breakdownFacts.parse(facts)
    const left = suggestSteps(task).filter((step) => !alreadyDone.includes(step.text))
    const closing = { text: 'Put away the things that you used', minutes: 2, visualImpact: 2 }
    return { steps: left.length > 0 ? left : [closing] }
  },

  aiPlan({ facts }) {
    const { openSteps, rooms, avoid } = planFacts.parse(facts)
    const picks = openSteps.sort(byImpact).map(({ number }) => ({ number }))
    return { steps: [...picks, ...newSteps(rooms, avoid)] }
  },

  aiPanic({ facts }) {
    const { rooms, avoid } = panicFacts.parse(facts)
    return { steps: newSteps(rooms, avoid) }
  },

  aiScan({ facts, photo }) {
    if (!photo || photo.bytes.length < BLANK_PHOTO_BYTES) return { found: null }
    // The same photo always gets the same answer, and another photo most likely another.
    const pick = createHash('sha256').update(photo.bytes).digest().readUInt16BE()
    const steps = allowed(MICRO_TASKS, anyJob.parse(facts).avoid)
    const first = pick % (steps.length - SCAN_STEPS + 1)
    const startHere = SPOTS[pick % SPOTS.length]
    return { found: { startHere, steps: steps.slice(first, first + SCAN_STEPS) } }
  },
}

export const standInModel: Model = { answer: async (question) => ANSWERS[question.job](question) }
