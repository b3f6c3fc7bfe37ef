import type { ReplyOf } from '@sunpatch/core'
import { ENERGIES, PANIC_MINUTES, PLAN_MINUTES, totalMinutes } from '@sunpatch/core'
import type { JobName } from '@sunpatch/functions/ai/model'
import { userDocument } from '@sunpatch/functions/documents'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import type { Fields } from '../../dev/functions/client'
import { makePremiumUser } from '../support/accounts'
import { serverAnswering } from './support/inProcess'
import { stepsOf, UNAVAILABLE } from './support/replies'
import { candidate, requestFor } from './support/requests'

vi.mock('firebase-functions/logger')

const RUNS = 120
const TASK_IDS = fc.sample(fc.uuid({ version: 4 }), { seed: 1, numRuns: 3 })
const LONGEST_STEP = { low: 5, medium: 10, high: 15 }

const step = fc.record({
  text: fc.nat(60).map((shelf) => `Dust shelf ${shelf}`),
  minutes: fc.integer({ min: 1, max: 15 }),
  visualImpact: fc.integer({ min: 1, max: 5 }),
})
const pick = fc.record({ number: fc.integer({ min: -1, max: 27 }) })
const placed = fc.record({ taskId: fc.constantFrom(...TASK_IDS), order: fc.nat(1000) })
const candidates = fc.array(
  fc.tuple(step, placed).map(([draft, place]) => candidate(draft, place)),
  { maxLength: 25, size: 'max' },
)

const answersOf = (entry: fc.Arbitrary<unknown>) =>
  fc.oneof(
    { weight: 9, arbitrary: fc.record({ steps: fc.array(entry, { maxLength: 40, size: 'max' }) }) },
    { weight: 1, arbitrary: fc.jsonValue() },
  )

/** Every reply is a refusal or passes `check`, and most are not refusals. */
async function holdsForAnyAnswer<N extends JobName, Asked extends Partial<Fields<N>>>(
  job: N,
  requests: fc.Arbitrary<Asked>,
  answers: fc.Arbitrary<unknown>,
  check: (reply: ReplyOf<N>, asked: Asked) => void,
) {
  const user = await makePremiumUser()
  let answered = 0
  const property = fc.asyncProperty(requests, answers, async (fields, answer) => {
    const reply = await serverAnswering(answer)(user, job, requestFor(job, fields))
    if (!reply.ok) return void expect(reply).toEqual(UNAVAILABLE)
    if (++answered % 50 === 0) await userDocument(user.userId).update({ aiCalls: {} })
    check(reply, fields)
  })
  await fc.assert(property, { seed: 2027, numRuns: RUNS })
  expect(answered).toBeGreaterThan(RUNS / 2)
}

test('a plan fits the energy and the time, whatever the model answers', async () => {
  const requests = fc.record({
    energy: fc.constantFrom(...ENERGIES),
    minutes: fc.constantFrom(...PLAN_MINUTES),
    candidates,
  })
  await holdsForAnyAnswer('aiPlan', requests, answersOf(fc.oneof(pick, step)), (reply, asked) => {
    const steps = stepsOf(reply)
    expect(totalMinutes(steps)).toBeLessThanOrEqual(asked.minutes)
    for (const { minutes } of steps) expect(minutes).toBeLessThanOrEqual(LONGEST_STEP[asked.energy])
    if (asked.energy === 'low') expect(steps.length).toBeLessThanOrEqual(3)

    const picked = steps.filter(({ id }) => id)
    const own = picked.flatMap(({ id }) => asked.candidates.filter((offered) => offered.id === id))
    expect(own).toMatchObject(picked)
    expect(new Set(own).size).toBe(own.length)
    for (const taskId of TASK_IDS) {
      const orders = own.filter((one) => one.taskId === taskId).map(({ order }) => order)
      expect(orders).toEqual(orders.toSorted((a, b) => a - b))
    }
  })
})

test('a panic list fits the timer in impact order, whatever the model answers', async () => {
  const requests = fc.record({ minutes: fc.constantFrom(...PANIC_MINUTES), candidates })
  await holdsForAnyAnswer('aiPanic', requests, answersOf(step), (reply, asked) => {
    const steps = stepsOf(reply)
    expect(totalMinutes(steps)).toBeLessThanOrEqual(asked.minutes)
    expect(steps).toEqual(
      steps.toSorted((a, b) => b.visualImpact - a.visualImpact || a.minutes - b.minutes),
    )
  })
})
