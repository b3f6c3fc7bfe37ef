import { MICRO_TASKS, ONE_KIND_PASS } from '@sunpatch/core'
import { serverRecords } from '../support/firestore'
import { SMALL_HOME } from './support/homes'
import { expect, test } from './support/test'

const NOON = new Date('2026-09-15T12:00:00').getTime()
const minutesLater = (minutes: number) => NOON + minutes * 60_000

test('the reset runs 5:00 over the three quickest steps, and ends with what got done', async ({
  phone,
  page,
  arrive,
}) => {
  const user = await arrive({ home: SMALL_HOME })
  await phone.tap('Five-minute reset')
  await expect(phone.timer).toHaveText('5:00')
  await expect(page.getByRole('checkbox')).toHaveText([/Rinse/, /Gather/, /Hang/])
  await phone.taps('Start', 'Done', 'I did something else', 'Done', 'Done')
  await phone.sees('4 tiny things done')
  await phone.tap('Back to Today')
  await expect
    .poll(() => serverRecords(user, 'session'))
    .toMatchObject([{ kind: 'reset', stepsDone: 4, timerMinutes: 5, endedAt: expect.any(Number) }])
})

test('Background timer: three minutes closed leave 2:00, with what was ticked', async ({
  phone,
  page,
  arrive,
}) => {
  await page.clock.setFixedTime(NOON)
  await arrive({ home: SMALL_HOME })
  await phone.taps('Five-minute reset', 'Start', 'Done')
  await page.clock.setFixedTime(minutesLater(3))
  await page.reload()
  await expect(phone.timer).toHaveText('2:00')
  await expect(phone.step('Rinse the mugs')).toBeChecked()

  await phone.tap('Pause')
  await page.clock.setFixedTime(minutesLater(30))
  await phone.taps('5 more minutes', 'Resume')
  await expect(phone.timer).toHaveText('7:00')
})

test('a timer that ends with nothing done is kind, and a tick still counts', async ({
  phone,
  page,
  arrive,
}) => {
  await arrive({ home: SMALL_HOME })
  await phone.taps('Five-minute reset', 'Start')
  await phone.skipAhead(6)
  await expect(page.getByRole('alert')).toContainText('You showed up')
  await phone.step('Rinse the mugs').click()
  await phone.sees('1 tiny thing done')
  await phone.tap('5 more minutes')
  await expect(phone.timer).toHaveText(/5:00|4:\d\d/)
})

test('Forgotten timer: nine hours later the run is closed, with five minutes recorded', async ({
  phone,
  page,
  arrive,
}) => {
  await phone.setClock(NOON)
  const user = await arrive({ home: SMALL_HOME })
  await phone.taps('Five-minute reset', 'Start')
  await phone.skipAhead(9 * 60)
  await page.reload()
  await phone.sees('Your next small thing')
  await phone.seesNo('Pick up where you were')
  await expect
    .poll(() => serverRecords(user, 'session'))
    .toMatchObject([{ minutesSpent: 5, endedAt: expect.any(Number) }])
})

test('opening a run records nothing; closing a started one leaves a way back', async ({
  phone,
  arrive,
}) => {
  await arrive({ home: SMALL_HOME })
  await phone.taps('Five-minute reset', 'Close', 'Panic', 'Close')
  await phone.openTab('Momentum')
  await phone.sees('Any small thing earns a heart.')

  await phone.openTab('Today')
  await phone.tap('Panic')
  await phone.step('Gather trash').click()
  await phone.taps('Close', /^Pick up where you were/)
  await expect(phone.step('Gather trash')).toBeChecked()
  await phone.taps('Finish', 'Close')
  await phone.sees('Your next small thing')
  await phone.seesNo('Pick up where you were')
})

test('"Another one" walks the quick steps, then all 30 built-ins, without repeats', async ({
  phone,
  arrive,
}) => {
  await arrive({ home: SMALL_HOME })
  await phone.tap("can't start?")
  const shown: string[] = []
  for (let turn = 0; turn < 33; turn++) {
    shown.push(await phone.offered.innerText())
    await phone.tap('Another one')
  }
  expect(shown.slice(0, 3)).toEqual(['Rinse the mugs', 'Gather the socks', 'Hang the coats'])
  expect(shown.slice(3).sort()).toEqual(MICRO_TASKS.map(({ text }) => text).sort())
  await phone.taps('Start timer', 'Done', 'One more')
  await expect(phone.offered).toHaveText('Gather the socks')
})

test(`"From where I'm sitting" offers only what needs no getting up`, async ({ phone, arrive }) => {
  await arrive({ home: SMALL_HOME })
  await phone.taps("can't start?", "From where I'm sitting")
  const seated = MICRO_TASKS.filter(({ demands }) => demands.length === 0).map(({ text }) => text)
  for (let turn = 0; turn < 4; turn++) {
    expect(seated).toContain(await phone.offered.innerText())
    await phone.tap('Another one')
  }
})

test(`"It's all too much" passes through a room one kind of thing at a time`, async ({
  phone,
  arrive,
}) => {
  await arrive()
  await phone.taps("can't start?", "It's all too much")
  for (const { text } of ONE_KIND_PASS) {
    await expect(phone.offered).toHaveText(text)
    await phone.tap('Done')
  }
  await phone.sees('5 tiny things done')
})

test('"Too big" works in a run, and leaves the step to do', async ({ phone, arrive }) => {
  await arrive()
  await phone.taps('Panic', 'Too big', 'Too big')
  await expect(phone.offered).toHaveText('Take one thing off a table')
  await phone.tap('Done')
  await expect(phone.step('Clear surfaces')).not.toBeChecked()
  await phone.tap('Finish')
  await phone.sees('1 tiny thing done')
})

test('a run of 30 minutes offers a break, which pauses it', async ({ phone, arrive }) => {
  await arrive({ premium: true })
  await phone.taps('Panic', 'Panic clean mode')
  await phone.tap('30 min', 'radio')
  await phone.tap('Start')
  await phone.skipAhead(16)
  await phone.tap('Take a break')
  await phone.sees('Resume')
  await phone.seesNo('Take a break')
})

test(`"can't start?" gives a fresh step when its last run has no step or no time left`, async ({
  phone,
  arrive,
}) => {
  await arrive({ home: SMALL_HOME })
  await phone.taps("can't start?", 'Start timer', 'Close', 'Done')
  await phone.seesNo('Pick up where you were')
  await phone.taps("can't start?", 'Start timer', 'Close')
  await phone.skipAhead(30)
  await phone.tap("can't start?")
  await phone.sees('Gather the socks', 'Start timer')
})

test('a long run outlasts a slip on Finish, and Panic leads back to it', async ({
  phone,
  arrive,
}) => {
  await arrive({ premium: true })
  await phone.taps('Panic', 'Panic clean mode')
  await phone.tap('60 min', 'radio')
  await phone.taps('Start', 'Finish', 'Keep going', 'Close', 'Panic')
  await expect(phone.timer).toHaveText(/60:00|5\d:\d\d/)
  await phone.sees('Pause')
})
