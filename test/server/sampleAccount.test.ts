import { createHomeIndex, daysBetween, isInForce, openTasks } from '@sunpatch/core'
import { beforeAll, expect, test } from 'vitest'
import { readRecords } from '../../dev/functions/admin'
import { seedSampleAccount } from '../../dev/sample/seedSampleAccount'
import { chosenStack, TEST_OFFSET } from '../../dev/scripts/lib/stack'
import { call, signIn } from '../support/accounts'
import { documentsMentioning } from '../support/firestore'

const { ports } = chosenStack(TEST_OFFSET)

let user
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
  const days = [...new Set(home.all('tick').map(({ date }) => date))].sort()
  const begun = openTasks(home, days.at(-1)).map(
    (task) => task.openSteps.length < task.steps.length,
  )

  expect(home.all('room')).toHaveLength(5)
  expect(new Set(begun)).toEqual(new Set([true, false]))
  expect(daysBetween(days[0], days.at(-1))).toBe(42)
  expect(days.length).toBeLessThan(30)
})

test('seeding again changes nothing', async () => {
  const before = await documentsMentioning(user.userId)
  await seedSampleAccount(ports)
  expect(await documentsMentioning(user.userId)).toEqual(before)
})
