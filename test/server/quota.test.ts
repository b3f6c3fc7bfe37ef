import { setMaxListeners } from 'node:events'
import { AI_WAIT_MS } from '@sunpatch/core'
import type { Model } from '@sunpatch/functions/ai/model'
import { userDocument } from '@sunpatch/functions/documents'
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest'
import { standInModel } from '../../dev/functions/standInModel'
import type { Account } from '../support/accounts'
import { makePremiumUser } from '../support/accounts'
import { aiCallsOf, switchModelFor } from '../support/firestore'
import { serverWith } from './support/inProcess'
import { UNAVAILABLE } from './support/replies'
import { AI_JOBS, DAY_MS, requestFor } from './support/requests'

vi.mock('firebase-functions/logger')
afterEach(() => vi.restoreAllMocks())

// The clock stands still, so that no test meets midnight by chance.
const NOW = Date.now()
beforeEach(() => void vi.setSystemTime(NOW))
afterAll(() => vi.useRealTimers())

const call = serverWith()

/** Takes the place of the jobs' deadline, so that nothing depends on this computer's speed. */
function holdDeadline() {
  const deadline = new AbortController()
  setMaxListeners(0, deadline.signal)
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal)
  return deadline
}

function setCalls({ userId }: Account, times: number, at: number) {
  const day = new Date(at).toISOString().slice(0, 10)
  return userDocument(userId).update({ aiCalls: { [day]: times } })
}

async function makeUserWhoCalled(times: number, at = NOW) {
  const user = await makePremiumUser()
  await setCalls(user, times, at)
  return user
}

const plan = (user: Account) => call(user, 'aiPlan', requestFor('aiPlan'))

test('of 100 concurrent calls exactly 60 are answered', async () => {
  const user = await makePremiumUser()
  holdDeadline()
  const model = { answer: vi.fn(standInModel.answer) }
  const server = serverWith({ model })
  const jobs = Array.from({ length: 25 }, () => AI_JOBS).flat()

  const replies = await Promise.all(jobs.map((job) => server(user, job, requestFor(job))))

  expect(replies.filter(({ ok }) => ok)).toHaveLength(60)
  expect(replies.filter((reply) => !reply.ok && reply.reason === 'quota')).toHaveLength(40)
  expect(model.answer).toHaveBeenCalledTimes(60)
  expect(await aiCallsOf(user)).toBe(60)
}, 180_000)

test("yesterday's calls do not count today", async () => {
  const user = await makeUserWhoCalled(60, NOW - DAY_MS)
  expect(await plan(user)).toMatchObject({ ok: true })
  expect(await aiCallsOf(user)).toBe(1)
})

test("errors count for nothing, so the day's last call is still there", async () => {
  const user = await makeUserWhoCalled(59)
  await switchModelFor(user, 'fail')
  for (const job of AI_JOBS) expect(await call(user, job, requestFor(job))).toEqual(UNAVAILABLE)
  expect(await plan(await makePremiumUser())).toMatchObject({ ok: true })

  await switchModelFor(user, 'ok')
  expect(await plan(user)).toMatchObject({ ok: true })
  expect(await plan(user)).toEqual({ ok: false, reason: 'quota' })
})

test('a model that stalls is given up on, and counts for nothing', async () => {
  const user = await makeUserWhoCalled(5)
  await switchModelFor(user, 'stall')
  const deadline = holdDeadline()

  const reply = plan(user)
  await expect.poll(() => aiCallsOf(user), { timeout: 30_000 }).toBe(6)
  deadline.abort()

  expect(await reply).toEqual(UNAVAILABLE)
  expect(await aiCallsOf(user)).toBe(5)
})

test("an answer after the deadline, which is inside the app's wait, counts for nothing", async () => {
  const user = await makeUserWhoCalled(5)
  const deadline = holdDeadline()
  const model: Model = {
    answer(question, signal) {
      deadline.abort()
      return standInModel.answer(question, signal)
    },
  }

  expect(await serverWith({ model })(user, 'aiPlan', requestFor('aiPlan'))).toEqual(UNAVAILABLE)
  expect(await aiCallsOf(user)).toBe(5)
  expect(vi.mocked(AbortSignal.timeout).mock.lastCall?.[0]).toBeLessThan(AI_WAIT_MS)
})

test('a call that fails after midnight gives the new day no extra call', async () => {
  const user = await makeUserWhoCalled(5)
  const model: Model = {
    async answer() {
      vi.setSystemTime(NOW + DAY_MS)
      await setCalls(user, 60, NOW + DAY_MS)
      throw new Error('No answer')
    },
  }

  expect(await serverWith({ model })(user, 'aiPlan', requestFor('aiPlan'))).toEqual(UNAVAILABLE)
  expect(await plan(user)).toEqual({ ok: false, reason: 'quota' })
})
