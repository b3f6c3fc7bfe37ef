import { createHomeIndex, dayOf, daysBetween, isInForce, openTasks } from '@sunpatch/core'
import { beforeAll, expect, test } from 'vitest'
import { readRecords } from '../../dev/functions/admin'
import { seedSampleAccount } from '../../dev/sample/seedSampleAccount'
import { chosenStack, TEST_OFFSET } from '../../dev/scripts/lib/stack'
import type { Account } from '../support/accounts'
import { call, signIn } from '../support/accounts'
import { documentsMentioning } from '../support/firestore'

const { ports } = chosenStack(TEST_OFFSET)

let user: Account
beforeAll(async () => {
  user = await signIn(await seedSampleAccount(ports))
})

test('the sample account is premium', async () => {
  const { entitlement, serverTime } = await call(user, 'getEntitlement', {})
  expect(isInForce(entitlement, serverTime)).toBe(true)
})

test('its home has tasks under way, tasks not begun and six uneven weeks', async () => {
  const index = createHomeIndex()
  for (const row of await readRecords(user.userId)) index.put(row)
  const home = index.view()
  const today = dayOf(Date.now())
  const daysAgo = new Set(home.all('tick').map(({ date }) => daysBetween(date, today)))
  const begun = openTasks(home, today).map((task) => task.openSteps.length < task.steps.length)

  expect(home.all('room')).toHaveLength(5)
  expect(new Set(home.all('task').map(({ title }) => title)).size).toBe(14)
  expect(new Set(begun)).toEqual(new Set([true, false]))
  expect(Math.max(...daysAgo) - Math.min(...daysAgo)).toBe(42)
  expect(daysAgo.size).toBeLessThan(30)
})

test('seeding again changes nothing', async () => {
  const before = await documentsMentioning(user.userId)
  await seedSampleAccount(ports)
  expect(await documentsMentioning(user.userId)).toEqual(before)
})
