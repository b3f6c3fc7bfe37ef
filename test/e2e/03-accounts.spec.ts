import { makeUser, signIn } from '../support/accounts'
import { documentsMentioning, serverRecords } from '../support/firestore'
import { SMALL_HOME } from './support/homes'
import { expect, signInOn, test } from './support/test'

test('a refused form says why and keeps what was typed; case and spaces in an email do not matter', async ({
  phone,
  page,
}) => {
  const user = await makeUser()
  await page.goto('/')
  await phone.taps('I need to start now', 'Skip')
  await phone.submitLogin({ email: 'me at home', password: '123' }, 'Sign up')
  await phone.sees(/does not look like an email/, /at least 6 characters/)
  await expect(phone.field('Email')).toHaveValue('me at home')
  await phone.submitLogin(user, 'Sign up')
  await phone.sees(/already has an account/)

  await phone.tap('I have an account')
  await phone.submitLogin({ ...user, password: 'not-this-one' }, 'Sign in')
  await phone.sees(/do not match/)
  await phone.submitLogin({ ...user, email: `  ${user.email.toUpperCase()} ` }, 'Sign in')
  await phone.sees('Sunpatch Premium')
})

test('Forgot password asks for a link, and answers an unknown email the same way', async ({
  phone,
  page,
}) => {
  const user = await makeUser()
  await page.goto('/')
  await phone.tap('I have an account')
  for (const email of [user.email, 'nobody@sunpatch.test']) {
    await phone.tap('Forgot password')
    await phone.field('Email').fill(email)
    const sent = page.waitForRequest(/sendOobCode/)
    await phone.tap('Send the link')
    expect((await sent).postDataJSON()).toMatchObject({ email, requestType: 'PASSWORD_RESET' })
    await phone.sees('Check your email')
    await phone.tap('Back to sign in')
  }
})

test('Sign-out wipes work: a task added offline waits for its owner, then syncs', async ({
  phone,
  arrive,
}) => {
  const user = await arrive({ home: SMALL_HOME })
  await phone.setOffline(true)
  await phone.openRoom('Kitchen')
  await phone.add('Add task', 'Task name', 'Oil the hinge')
  await phone.tap('Back')
  await phone.signOut()
  await phone.setOffline(false)
  await phone.page.reload()
  await phone.submitLogin(user, 'Sign in')
  await expect
    .poll(() => serverRecords(user, 'task'))
    .toContainEqual(expect.objectContaining({ title: 'Oil the hinge' }))
})

test("Account leak: the next user gets none of the last one's rooms, queue or premium", async ({
  phone,
  page,
  arrive,
}) => {
  const [, next] = await Promise.all([arrive({ premium: true, home: SMALL_HOME }), makeUser()])
  await page.route('**/syncPush', () => undefined, { times: 1 })
  const pushing = page.waitForRequest('**/syncPush')
  await phone.openTab('Rooms')
  await phone.add('Add room', 'Room name', 'Secret attic')
  await pushing
  await phone.signOut()
  await phone.submitLogin(next, 'Sign in')
  await phone.tap('Not now')
  await phone.sees('Add your first room', 'Premium')
  await phone.sync()
  expect(await serverRecords(next, 'room')).toEqual([])
})

test('when Auth forgets the user, the app keeps the data and asks for a sign-in', async ({
  phone,
  page,
  arrive,
}) => {
  const user = await arrive({ home: SMALL_HOME })
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('firebase:')) localStorage.removeItem(key)
  })
  await page.reload()
  await phone.sees(/Please sign in again/, 'Rinse the mugs')
  await phone.taps('Done', 'Sign in')
  await phone.submitLogin(user, 'Sign in')
  await expect.poll(() => serverRecords(user, 'tick')).toMatchObject([{ text: 'Rinse the mugs' }])
})

test('deleting an account leaves nothing, even when a second device pushes afterwards', async ({
  phone,
  newPhone,
  arrive,
}) => {
  const user = await arrive({ premium: true, home: SMALL_HOME })
  const second = await newPhone()
  await signInOn(second, user, { premium: true })

  await phone.taps('Settings', 'Delete account')
  await phone.sees(/Cancel it in the store/)
  await phone.field('Password').fill('not-this-one')
  await phone.tap('Delete my account')
  await phone.sees(/do not match/)
  expect(await serverRecords(user, 'room')).toHaveLength(2)
  await phone.field('Password').fill(user.password)
  await phone.tap('Delete my account')
  await phone.sees(/has been erased/)
  expect(await phone.storedText()).not.toMatch(new RegExp(`${user.userId}|Rinse the mugs`))

  await second.tap('Done')
  await second.sees(/This account has been deleted/)
  expect(await documentsMentioning(user.userId)).toEqual([])
  await expect(signIn(user)).rejects.toThrow()
  await second.tap('Erase it here too')
  await second.sees(/has been erased/)
  expect(await second.storedText()).not.toContain('Rinse the mugs')
})

test('Sign out does not call a record backed up that the server refused', async ({
  phone,
  page,
  arrive,
}) => {
  await arrive()
  await phone.sync()
  await page.route('**/syncPush', async (route) => {
    const results = route
      .request()
      .postDataJSON()
      .data.rows.map(() => ({ outcome: 'refused' }))
    await route.fulfill({
      json: { result: { serverTime: Date.now(), results } },
      headers: { 'Access-Control-Allow-Origin': '*' },
    })
  })
  await phone.taps('Kitchen', 'Settings')
  await phone.sees(/The server would not take “Kitchen”/)
  await phone.tap('Sign out')
  await phone.sees(/only on this device/)
})
