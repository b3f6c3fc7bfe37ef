import { FUNCTIONS, RECORD_SCHEMAS, roomName } from '@sunpatch/core'
import fc from 'fast-check'
import { afterEach, beforeAll, expect, test } from 'vitest'
import type { ZodType } from 'zod/v3'
import type { Account } from '../support/accounts'
import { call, makePremiumUser, proofOf, pushAll, send } from '../support/accounts'
import { documentsMentioning } from '../support/firestore'
import { roomRow, stepRow, taskRow } from '../support/rows'
import { candidate, draft, FUNCTION_NAMES, requestFor } from './support/requests'

const SEEDED = { seed: 2027, numRuns: 40 }

const AWKWARD = ['', ' ', '\u200b', '\ud83e', 'a/b/c', '__proto__', 'x'.repeat(150_000)]
const oddValue = fc.oneof(
  fc.constantFrom<unknown>(
    ...AWKWARD,
    null,
    true,
    -1,
    0.5,
    1e308,
    [],
    {},
    Array(300).fill('bending'),
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 3 }),
)

/** A valid value with one part, at any depth, replaced, left out or added. */
function damaged(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return oddValue
  const withPart = (key: string | number) => (part: unknown) =>
    Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part })
  const changed = Object.entries(value).map(([key, part]) =>
    fc.option(damaged(part), { nil: undefined }).map(withPart(key)),
  )
  const added = oddValue.map(withPart(Array.isArray(value) ? value.length : 'isPremium'))
  return fc.oneof(oddValue, added, ...changed).map((sent) => JSON.parse(JSON.stringify(sent)))
}

const invalid = (schema: ZodType, value: unknown) =>
  damaged(value).filter((sent) => !schema.safeParse(sent).success)

const room = roomRow()
const task = taskRow(room.data.id)
const stored = [room, task, stepRow(task.data.id)]

let user: Account
let before: unknown[]
beforeAll(async () => {
  user = await makePremiumUser()
  await pushAll(user, stored)
  before = await documentsMentioning(user.userId)
})
afterEach(async () => {
  expect(await documentsMentioning(user.userId)).toEqual(before)
})

test.each(FUNCTION_NAMES)('%s says what is wrong with a damaged request', async (name) => {
  const requests = invalid(FUNCTIONS[name].request, { ...requestFor(name), userId: user.userId })
  const property = fc.asyncProperty(requests, async (request) => {
    await expect(send(name, request, user.token)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      message: expect.stringMatching(/^The request is malformed: .{1,200}$/),
    })
  })
  await fc.assert(property, SEEDED)
})

test('syncPush refuses each damaged row with a reason', async () => {
  const edits = stored.map((row) =>
    invalid(RECORD_SCHEMAS[row.kind], row.data).map((data) => ({ ...row, data, stamp: 2 })),
  )
  const stamps = fc.constantFrom(-1, 0.5, 1e308, '2', null).map((stamp) => ({ ...room, stamp }))
  const ties = fc.constantFrom('\ud83e', 'x'.repeat(2000), 7, null).map((tie) => ({ ...room, tie }))
  const pushes = fc.array(fc.oneof(oddValue, stamps, ties, ...edits), { minLength: 1 })
  const refusal = { outcome: 'refused', reason: expect.stringMatching(/\w/) }

  const property = fc.asyncProperty(pushes, async (rows) => {
    expect((await call(user, 'syncPush', { rows })).results).toEqual(rows.map(() => refusal))
  })
  await fc.assert(property, SEEDED)
})

test('recordPurchase believes no text that is not a whole proof', async () => {
  const proof = proofOf()
  const cutShort = fc.nat(proof.length - 1).map((length) => proof.slice(0, length))
  const texts = fc.oneof(fc.constantFrom(...AWKWARD), fc.json(), cutShort)

  const property = fc.asyncProperty(texts, async (text) => {
    const result = await call(user, 'recordPurchase', { proof: text }).then(
      (reply) => reply.outcome,
      (error: { code: string }) => error.code,
    )
    expect(result).toBeOneOf(['unverified', 'functions/invalid-argument'])
  })
  await fc.assert(property, SEEDED)
})

test('aiScan takes no text that is not a photo', async () => {
  const texts = fc.oneof(fc.constantFrom(...AWKWARD), fc.base64String({ minLength: 4 }))
  const property = fc.asyncProperty(texts, async (photo) => {
    await expect(call(user, 'aiScan', { avoid: [], photo })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    })
  })
  await fc.assert(property, SEEDED)
})

test('any odd text that is allowed as a name is stored, returned and planned whole', async () => {
  const writer = await makePremiumUser()
  const names = fc
    .oneof(
      fc.constantFrom(
        'a\u0000b',
        '__proto__',
        '__name__',
        '../..',
        '{"@type":1}',
        '$&\\',
        'ק\u202e',
      ),
      fc.string({ unit: 'binary', maxLength: 40 }),
    )
    .filter((name) => roomName.safeParse(name).success)
  let cursor = 0

  const property = fc.asyncProperty(names, async (name) => {
    const row = roomRow({ name })
    await pushAll(writer, [row])
    expect((await call(writer, 'syncPull', { cursor: cursor++ })).rows).toEqual([row])

    const candidates = [candidate(draft(name), { roomName: name })]
    const plan = await call(writer, 'aiPlan', requestFor('aiPlan', { rooms: [name], candidates }))
    expect(plan).toHaveProperty('steps.0.text', name)
  })
  await fc.assert(property, { ...SEEDED, numRuns: 20 })
})
