import { AI_WAIT_MS } from '@sunpatch/core'
import { userDocument } from '@sunpatch/functions/documents'
import { afterEach, expect, test, vi } from 'vitest'
import { standInModel } from '../../dev/functions/standInModel'
import { call, makePremiumUser } from '../support/accounts'
import { aiCallsOf, switchModelFor } from '../support/firestore'
import { serverWith } from './support/inProcess'
import { AI_JOBS, DAY_MS, requestFor, UNAVAILABLE } from './support/requests'

vi.mock('firebase-functions/logger')
afterEach(() => vi.restoreAllMocks())

async function makeUserWhoCalled(times, at = Date.now()) {
  const user = await makePremiumUser()
  const day = new Date(at).toISOString().slice(0, 10)
  await userDocument(user.userId).update({ aiCalls: { [day]: times } })
  return user
}

const plan = (user) => call(user, 'aiPlan', requestFor('aiPlan'))

test('of 100 concurrent calls exactly 60 are answered', async () => {
  const user = await makePremiumUser()
  // With no deadline, the result does not depend on how fast this computer is.
  vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => new AbortController().signal)
  const model = { answer: vi.fn(standInModel.answer) }
  const server = serverWith({ model })
  const jobs = Array(25).fill(AI_JOBS).flat()

  const replies = await Promise.all(jobs.map((job) => server(user, job, requestFor(job))))

  expect(replies.filter(({ ok }) => ok)).toHaveLength(60)
  expect(replies.filter(({ reason }) => reason === 'quota')).toHaveLength(40)
  expect(model.answer).toHaveBeenCalledTimes(60)
  expect(await aiCallsOf(user)).toBe(60)
}, 180_000)

test("yesterday's calls do not count today", async () => {
  const user = await makeUserWhoCalled(60, Date.now() - DAY_MS)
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
  expect(await plan(user)).toEqual(UNAVAILABLE)
  expect(await aiCallsOf(user)).toBe(5)
})

test("an answer after the deadline, which is inside the app's wait, counts for nothing", async () => {
  const user = await makeUserWhoCalled(5)
  const deadline = new AbortController()
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal)
  const model = {
    answer(question) {
      deadline.abort()
      return standInModel.answer(question)
    },
  }

  expect(await serverWith({ model })(user, 'aiPlan', requestFor('aiPlan'))).toEqual(UNAVAILABLE)
  expect(await aiCallsOf(user)).toBe(5)
  expect(timeout.mock.calls[0][0]).toBeLessThan(AI_WAIT_MS)
})
