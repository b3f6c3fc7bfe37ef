/** The specification's twelve acceptance checks. */
import { QUESTION_KEYS, QUESTIONS } from '@sunpatch/core'
import { signIn } from '../support/accounts'
import { aiCallsOf, serverRecords, switchModelFor } from '../support/firestore'
import { SMALL_HOME } from './support/homes'
import { expect, newLogin, test } from './support/test'

test('check 1: onboarding and the first task lead to Sign Up and one first Session', async ({
  phone,
  page,
}) => {
  await page.goto('/')
  for (const key of QUESTION_KEYS) {
    const question = QUESTIONS[key]
    await phone.sees(question.asks)
    await phone.tap(Object.values(question.choices)[0], 'many' in question ? 'checkbox' : 'radio')
    if ('many' in question) await phone.tap('Next')
  }
  await expect(phone.timer).toHaveText('5:00')
  await phone.tap('Done')
  await phone.sees('Sign Up')

  const login = newLogin()
  await phone.submitLogin(login, 'Sign up')
  await phone.sees('Sunpatch Premium')
  const user = await signIn(login)
  await expect
    .poll(() => serverRecords(user, 'session'))
    .toMatchObject([{ kind: 'first', stepsDone: 1 }])
  expect(await serverRecords(user, 'answer')).toHaveLength(15)
})

test('check 2: an empty account is asked for its first room, with suggestions', async ({
  phone,
  arrive,
}) => {
  await arrive()
  await phone.sees('Add your first room')
  for (const name of ['Kitchen', 'Bedroom', 'Bathroom', 'Living room', 'Entry', 'Desk']) {
    await expect(phone.control(name)).toBeVisible()
  }
})

test(`check 3: of steps of 3, 8 and 12 minutes, "can't start?" shows the 3`, async ({
  phone,
  arrive,
}) => {
  await arrive({
    home: {
      Kitchen: {
        Oven: [
          ['Scrub the racks', 12],
          ['Wipe the door', 3],
          ['Soak the trays', 8],
        ],
      },
    },
  })
  await phone.tap("can't start?")
  await expect(phone.offered).toHaveText('Wipe the door')
  await phone.sees('3 min', 'Kitchen', 'Part of “Oven”')
})

test('check 4: Panic clean mode opens the Paywall, and the free Panic button has no timer', async ({
  phone,
  page,
  arrive,
}) => {
  await arrive()
  await phone.taps('Panic', /^Panic clean mode/)
  await phone.sees('Sunpatch Premium', 'Monthly', 'Annual')
  await phone.taps('Not now', 'Panic')
  await expect(page.getByRole('checkbox')).toContainText([
    'Clear surfaces',
    'Gather trash',
    'Stack dishes',
    'Straighten cushions',
    'Close doors',
  ])
  await expect(phone.timer).toHaveCount(0)
})

test('check 5: ten minutes of panic take the impact 5 and impact 2 steps, in that order', async ({
  phone,
  arrive,
}) => {
  const steps = [
    ['Wipe the shelf', 5, 2],
    ['Mop the floor', 10, 4],
    ['Clear the table', 5, 5],
  ] as const
  await arrive({ premium: true, home: { Kitchen: { Guests: steps } } })
  await phone.taps('Panic', 'Panic clean mode')
  await phone.tap('10 min', 'radio')
  await expect(phone.listed).toHaveText([/Clear the table/, /Wipe the shelf/])
  await phone.tap('Start')
  await expect(phone.offered).toHaveText('Clear the table')
  await expect(phone.page.getByRole('checkbox')).toHaveText([/Wipe the shelf/])
})

test('check 6: a low-energy plan for 30 minutes has at most 3 steps of at most 5', async ({
  phone,
  arrive,
}) => {
  const user = await arrive({ premium: true, home: SMALL_HOME })
  await phone.tap('Plan my day')
  await phone.tap('Low', 'radio')
  await phone.tap('30 min', 'radio')
  await phone.tap('Make my plan')
  await expect(phone.control('Start')).toBeVisible()
  const minutes = (await phone.listed.allInnerTexts()).map((row) =>
    Number(/(\d+) min$/.exec(row)?.[1]),
  )
  expect([1, 2, 3]).toContain(minutes.length)
  expect(Math.max(...minutes)).toBeLessThanOrEqual(5)
  expect(await aiCallsOf(user)).toBe(1)
})

test('check 7: ticking every step makes a task done, and unticking one opens it', async ({
  phone,
  arrive,
}) => {
  await arrive({ home: SMALL_HOME })
  await phone.openTask('Kitchen', 'Clear the sink')
  await phone.step('Rinse the mugs').click()
  await phone.sees('Open')
  await phone.step('Scrub the pan').click()
  await phone.sees('Done')
  await phone.step('Rinse the mugs').click()
  await phone.sees('Open')
  await phone.seesNo('Done')
})

test('check 8: one step on Monday gives Monday a heart, and no streak or missed label', async ({
  phone,
  page,
  arrive,
}) => {
  await phone.setClock('2026-09-14T10:00:00')
  await arrive({ home: SMALL_HOME })
  await phone.tap('Done')
  await phone.setClock('2026-09-18T10:00:00')
  await page.reload()
  await phone.openTab('Momentum')
  await expect(page.getByRole('img', { name: /showed up/ })).toHaveAccessibleName(
    'Monday: showed up',
  )
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/streak|missed/i)
})

test('check 9: a room and a task added offline show at once, and reach the server later', async ({
  phone,
  arrive,
}) => {
  const user = await arrive()
  await phone.setOffline(true)
  await phone.openTab('Rooms')
  await phone.add('Add room', 'Room name', 'Attic')
  await phone.tap(/^Attic/)
  await phone.add('Add task', 'Task name', 'Find the tent')
  await phone.sees('Find the tent')
  expect(await serverRecords(user, 'room')).toEqual([])

  await phone.setOffline(false)
  await expect.poll(() => serverRecords(user, 'task')).toMatchObject([{ title: 'Find the tent' }])
  expect(await serverRecords(user, 'room')).toMatchObject([{ name: 'Attic' }])
})

test('check 10: with the camera denied, Scan explains and offers a photo choice', async ({
  phone,
  arrive,
}) => {
  await arrive({ premium: true, address: '/?camera=denied' })
  await phone.openTab('Rooms')
  await phone.tap('Scan my mess')
  await phone.sees(/needs the camera only to see the room/, 'Choose a photo')
  await phone.seesNo('Take a photo')
})

test('check 11: when the AI errs, Break it down says so and gives editable generic steps', async ({
  phone,
  arrive,
}) => {
  const user = await arrive({ premium: true, home: { Desk: { 'Sort the stamp albums': [] } } })
  await switchModelFor(user, 'fail')
  await phone.openRoom('Desk')
  await phone.tap('Break it down')
  await phone.sees("Couldn't reach the helper — here's a simple start")
  await expect(phone.field('Step 3')).not.toHaveValue('')
  await phone.field('Step 1').fill('Open the green album')
  await phone.tap('Save')
  await phone.sees('Next: Open the green album')
  expect(await aiCallsOf(user)).toBe(0)
})

test('check 12: after 4 steps, the share sheet opens with "4 tiny things done"', async ({
  phone,
  page,
  arrive,
}) => {
  const shared: unknown[] = []
  await page.exposeFunction('noteShare', (share: unknown) => shared.push(share))
  await page.addInitScript(`navigator.share = ({ title, files: [file] }) =>
    noteShare({ title, type: file.type, drawn: file.size > 5000 })`)
  await arrive({ premium: true, home: SMALL_HOME })
  await phone.taps('Done', 'Done', 'Done', 'Done')
  await phone.openTab('Momentum')
  await phone.tap("Today's receipt")
  await phone.sees('4 tiny things done', '17 min')
  await phone.tap('Share')
  await expect
    .poll(() => shared)
    .toEqual([{ title: '4 tiny things done', type: 'image/png', drawn: true }])
})
