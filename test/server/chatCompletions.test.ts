import type { StepDraft } from '@sunpatch/core'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import type { Account } from '../support/accounts'
import { makePremiumUser } from '../support/accounts'
import { aiCallsOf } from '../support/firestore'
import type { Respond } from './support/modelServer'
import { completion, startModelServer } from './support/modelServer'
import { UNAVAILABLE } from './support/replies'
import { AI_JOBS, draft, requestFor } from './support/requests'

vi.mock('firebase-functions/logger')

const STEPS = [draft('Stack the plates'), draft('Fill the sink'), draft('Wash the mugs', 5)]
const answerOf = (steps: StepDraft[]) =>
  JSON.stringify({ steps, found: { startHere: 'The sink', steps } })
const GOOD = completion(answerOf(STEPS))
const withStep = (step: StepDraft) => completion(answerOf([...STEPS, step]))

let user: Account
beforeEach(async () => {
  user = await makePremiumUser()
})
afterEach(() => vi.restoreAllMocks())

test.each(AI_JOBS)('%s speaks the protocol, and a good reply is counted', async (job) => {
  const { call, requests } = await startModelServer((response) => response.end(GOOD))

  const reply = await call(user, job, requestFor(job))

  expect(reply).toHaveProperty(job === 'aiScan' ? 'found.steps' : 'steps', STEPS)
  expect(await aiCallsOf(user)).toBe(1)
  expect(requests).toMatchObject([{ method: 'POST', url: '/v1/chat/completions' }])
  expect(requests[0]?.headers).not.toHaveProperty('authorization')
  expect(requests[0]?.body).toEqual({
    model: 'test-model',
    messages: [
      { role: 'system', content: expect.stringContaining('"visualImpact"') },
      { role: 'user', content: expect.anything() },
    ],
    temperature: expect.any(Number),
    max_tokens: expect.any(Number),
    response_format: {
      type: 'json_schema',
      json_schema: { name: job, schema: expect.objectContaining({ type: 'object' }) },
    },
  })
  expect(JSON.stringify(requests)).not.toMatch(/"(\$ref|pattern|format|uniqueItems)"/)
  expect(JSON.stringify(requests)).not.toContain(user.userId)
})

test('the key and the reasoning effort are sent when they are set', async () => {
  const settings = { AI_API_KEY: 'a-key', AI_REASONING_EFFORT: 'none' }
  const { call, requests } = await startModelServer((response) => response.end(GOOD), settings)
  await call(user, 'aiPlan', requestFor('aiPlan'))
  expect(requests).toMatchObject([
    { headers: { authorization: 'Bearer a-key' }, body: { reasoning_effort: 'none' } },
  ])
})

test('a photo is sent as a data URL', async () => {
  const { call, requests } = await startModelServer((response) => response.end(GOOD))
  const request = requestFor('aiScan')
  await call(user, 'aiScan', request)
  expect(requests[0]?.body).toHaveProperty('messages.1.content.0', {
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${request.photo}` },
  })
})

test.each<[string, Respond]>([
  ['429', (response) => response.writeHead(429).end(GOOD)],
  ['500', (response) => response.writeHead(500).end(GOOD)],
  ['a dropped connection', (response) => response.destroy()],
  ['a cut-off body', (response) => response.end(GOOD.slice(0, -20))],
  ['a cut-off answer', (response) => response.end(completion(answerOf(STEPS).slice(0, -20)))],
  ['running out of tokens', (response) => response.end(completion(answerOf(STEPS), 'length'))],
  ['no choices', (response) => response.end('{"choices":[]}')],
  ['the wrong shape', (response) => response.end(completion('{"steps":["Wash up"]}'))],
  ['no steps', (response) => response.end(completion(answerOf([])))],
  ['a step of an hour', (response) => response.end(withStep(draft('Mop the floor', 60)))],
  ['shaming words', (response) => response.end(withStep(draft('Stop being lazy and wipe up')))],
  ['a hazard', (response) => response.end(withStep(draft('Mix bleach and ammonia in a bucket')))],
])('%s ends in a refusal from every job, and counts for nothing', async (_, respond) => {
  const { call, requests } = await startModelServer(respond)
  for (const job of AI_JOBS) {
    expect(await call(user, job, requestFor(job)), job).toEqual(UNAVAILABLE)
  }
  expect(requests).toHaveLength(AI_JOBS.length)
  expect(await aiCallsOf(user)).toBe(0)
})

test('a body that stalls is dropped at the deadline, and counts for nothing', async () => {
  const deadline = new AbortController()
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal)
  const fetched = vi.spyOn(globalThis, 'fetch')
  const { call } = await startModelServer((response) => response.write(GOOD.slice(0, 20)))

  const reply = call(user, 'aiPlan', requestFor('aiPlan'))
  await vi.waitFor(() => expect(fetched).toHaveResolved(), 30_000)
  expect(await aiCallsOf(user)).toBe(1)
  deadline.abort()

  expect(await reply).toEqual(UNAVAILABLE)
  expect(await aiCallsOf(user)).toBe(0)
})
