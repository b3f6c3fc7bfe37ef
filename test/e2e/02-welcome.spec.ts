import { FIRST_TASKS } from '@sunpatch/core'
import { signIn } from '../support/accounts'
import { serverRecords } from '../support/firestore'
import { expect, newLogin, test } from './support/test'

test.beforeEach(({ page }) => page.goto('/'))

test('onboarding picks up after a restart, with its answers', async ({ phone, page }) => {
  await phone.tap('Guests are coming', 'radio')
  await phone.tap('Skip')
  await page.reload()
  await phone.sees('3 of 15')
  await phone.taps('Back', 'Back')
  await expect(phone.control('Guests are coming', 'radio')).toBeChecked()
})

test('a double tap on a chip answers one question', async ({ phone }) => {
  await phone.control('Guests are coming', 'radio').dblclick()
  await phone.tap('Skip')
  await phone.sees('3 of 15')
})

test('the answers pick the first task, its digits and its coaching line', async ({ phone }) => {
  await phone.tap('Guests are coming', 'radio')
  await phone.tap('Choosing', 'radio')
  for (let skipped = 0; skipped < 10; skipped++) await phone.tap('Skip')
  await phone.tap('Stressful', 'radio')
  await phone.tap('Skip')
  await phone.tap('In bed', 'radio')
  await expect(phone.offered).toHaveText(FIRST_TASKS.bed.guests.text)
  await expect(phone.text('5:00')).toHaveCSS('font-size', '17px')
  await phone.tap('Start')
  await phone.sees('Nothing to decide. Just this one.')
})

test('Skip leads on to Sign Up and records nothing', async ({ phone }) => {
  const login = newLogin()
  await phone.taps('I need to start now', 'Skip')
  await phone.submitLogin(login, 'Sign up')
  await phone.taps('Not now', 'Kitchen')
  const user = await signIn(login)
  await expect.poll(() => serverRecords(user, 'room')).toHaveLength(1)
  expect(await serverRecords(user, 'session')).toEqual([])
  expect(await serverRecords(user, 'answer')).toEqual([])
})

test('a second device adds only the answers that the account lacks, and no second first Session', async ({
  phone,
  newPhone,
}) => {
  const login = newLogin()
  await phone.tap("I'm stuck", 'radio')
  await phone.taps('I need to start now', 'Done')
  await phone.submitLogin(login, 'Sign up')
  await phone.sees('Sunpatch Premium')
  const user = await signIn(login)
  await expect.poll(() => serverRecords(user, 'session')).toHaveLength(1)

  const second = await newPhone()
  await second.page.goto('/')
  await second.tap('Keeping up', 'radio')
  await second.tap('Choosing', 'radio')
  await second.taps('I need to start now', 'Done', 'I have an account')
  await second.submitLogin(login, 'Sign in')
  await expect
    .poll(() => serverRecords(user, 'answer'))
    .toEqual([
      { id: 'reason', value: 'stuck' },
      { id: 'obstacle', value: 'choosing' },
    ])
  expect(await serverRecords(user, 'session')).toHaveLength(1)
})

test('"Carry on for now" shows only offline, and its work uploads at the later sign-up', async ({
  phone,
  page,
}) => {
  await phone.taps('I need to start now', 'Done')
  await phone.sees('Sign Up')
  await phone.seesNo('Carry on for now')
  await phone.setOffline(true)
  await phone.taps('Carry on for now', 'Bathroom')
  await phone.setOffline(false)
  await page.reload()

  const login = newLogin()
  await phone.taps('Five-minute reset', 'Start', 'Close', 'Settings', /^Create an account/)
  await phone.submitLogin(login, 'Sign up')
  await phone.tap('Not now')
  const user = await signIn(login)
  await expect.poll(() => serverRecords(user, 'room')).toMatchObject([{ name: 'Bathroom' }])
  const sessions = await serverRecords(user, 'session')
  expect(sessions.map(({ kind }) => kind).sort()).toEqual(['first', 'reset'])
  await phone.sees('Pick up where you were')
})

test('a double tap on "I need to start now" does not finish the task that it opens', async ({
  phone,
}) => {
  await phone.tap('Skip')
  await phone.control('I need to start now').dblclick({ delay: 40 })
  await phone.tap('Start')
  await phone.sees('Pause')
})
