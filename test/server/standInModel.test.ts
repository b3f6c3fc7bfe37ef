import type { Demand, StepDraft } from '@sunpatch/core'
import { DEMANDS, LIBRARY, MICRO_TASKS, QUICK_WINS, totalMinutes } from '@sunpatch/core'
import type { JobName } from '@sunpatch/functions/ai/model'
import { assert, beforeAll, expect, test } from 'vitest'
import type { Fields } from '../../dev/functions/client'
import type { Account } from '../support/accounts'
import { call, makePremiumUser } from '../support/accounts'
import { stepsOf } from './support/replies'
import { AI_JOBS, photoOf, requestFor } from './support/requests'

let user: Account
beforeAll(async () => {
  user = await makePremiumUser()
})

function ask<N extends JobName>(job: N, fields: Partial<Fields<N>>) {
  return call(user, job, requestFor(job, fields))
}

const textsOf = (steps: readonly StepDraft[]) => steps.map(({ text }) => text)

test('a known chore is broken into the steps that are left of it', async () => {
  const [chore] = LIBRARY
  assert(chore)
  const texts = textsOf(chore.steps)
  const leftAfter = async (doneSteps: string[]) =>
    textsOf(stepsOf(await ask('aiBreakdown', { title: chore.title, doneSteps })))

  expect(await leftAfter(texts.slice(0, 1))).toEqual(texts.slice(1))
  expect((await leftAfter(texts))[0]).toBe('Go to where it happens')
})

test("a plan begins with the user's step and adds new ones", async () => {
  const { candidates } = requestFor('aiPlan')
  const steps = stepsOf(await ask('aiPlan', { energy: 'low', candidates }))
  expect(steps.map(({ id }) => id)).toEqual([candidates[0]?.id, undefined, undefined])
})

test('the new steps of a plan follow the rooms', async () => {
  const planFor = async (room: string) =>
    stepsOf(await ask('aiPlan', { rooms: [room], candidates: [] }))
  expect(await planFor('Kitchen')).not.toEqual(await planFor('Bathroom'))
})

test('a panic list for an empty account fills most of an hour', async () => {
  const steps = stepsOf(await ask('aiPanic', { minutes: 60, rooms: [], candidates: [] }))
  expect(totalMinutes(steps)).toBeGreaterThan(50)
})

test('what the user avoids is left out', async () => {
  const bending = [...QUICK_WINS, ...MICRO_TASKS].filter((step) => step.demands.includes('bending'))
  const bendsIn = async (avoid: Demand[]) => {
    const steps = stepsOf(await ask('aiPanic', { minutes: 60, avoid }))
    return steps.some(({ text }) => textsOf(bending).includes(text))
  }
  expect(await bendsIn([])).toBe(true)
  expect(await bendsIn(['bending'])).toBe(false)
})

test.each(AI_JOBS)('%s has an answer for someone who avoids everything', async (job) => {
  expect(await ask(job, { avoid: [...DEMANDS] })).toMatchObject({ ok: true })
})

test('a near-blank photo shows no room', async () => {
  expect(await ask('aiScan', { photo: photoOf(600) })).toEqual({ ok: true, found: null })
})
