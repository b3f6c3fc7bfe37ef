import { aiCallsOf, documentsMentioning, serverRecords, switchModelFor } from '../support/firestore'
import { SMALL_HOME } from './support/homes'
import { drawPhoto, PHOTO_LOCATION } from './support/photos'
import { expect, test } from './support/test'

const FALLBACK = "Couldn't reach the helper — here's a simple start"
const PREMIUM_HOME = { premium: true, home: SMALL_HOME }

test('Break it down changes nothing before Save, and ticked steps stay', async ({
  phone,
  page,
  arrive,
}) => {
  await arrive(PREMIUM_HOME)
  await phone.taps('Done', /^Part of/)
  await phone.sees(/Photos are never kept/)
  await phone.tap('Break it down')
  await phone.taps('Remove step 1', 'Close', 'Discard')
  await expect(page.getByRole('checkbox')).toHaveText([/Rinse/, /Scrub/])

  await phone.taps('Break it down', 'Remove step 3')
  while (await phone.field('Step 2').count()) await phone.tap('Remove step 2')
  await phone.field('Step 1').fill('Fill the sink')
  await phone.taps('Add a step', 'Save')
  await phone.sees('Type a word or two first.')
  await phone.field('Step 2').pressSequentially('Put on some music')
  await phone.tap('Save')
  await expect(page.getByRole('checkbox')).toHaveText([
    /Rinse/,
    /Fill the sink/,
    /Put on some music/,
  ])
  await expect(phone.step('Rinse the mugs')).toBeChecked()
})

test("a plan runs in sequence, and Today's card follows it", async ({ phone, arrive }) => {
  const user = await arrive(PREMIUM_HOME)
  await phone.taps('Plan my day', 'Make my plan')
  await expect(phone.control('Start')).toBeVisible()
  const [first, second] = (await phone.listed.allInnerTexts()).map((row) => row.split('\n')[1]!)
  await phone.tap('Start')
  await expect(phone.offered).toHaveText(first!)
  await phone.tap('Done')
  await expect(phone.offered).toHaveText(second!)
  await phone.taps('Finish', 'Back to Today')
  await expect(phone.offered).toHaveText(second!)
  await expect
    .poll(() => serverRecords(user, 'plan'))
    .toMatchObject([{ energy: 'medium', minutes: 15 }])
})

test('waiting can be left for the simple list, and ends by itself after 20 seconds', async ({
  phone,
  page,
  arrive,
}) => {
  await page.clock.install()
  await arrive(PREMIUM_HOME)
  await page.route('**/aiPlan', () => undefined)
  await phone.taps('Plan my day', 'Make my plan', 'Use a simple list instead')
  await expect(phone.listed.first()).toContainText('Rinse the mugs')
  await phone.seesNo(FALLBACK)

  await phone.tap('Make another')
  await phone.sees('Making your plan')
  await page.clock.fastForward(20_000)
  await phone.sees(FALLBACK)
  await expect(phone.listed.first()).toContainText('Rinse the mugs')
})

test('Panic clean mode fills an hour on an empty account, with or without the helper', async ({
  phone,
  arrive,
}) => {
  const user = await arrive({ premium: true })
  await phone.taps('Panic', 'Panic clean mode')
  await phone.tap('20 min', 'radio')
  await expect.poll(() => aiCallsOf(user)).toBe(1)
  await phone.seesNo(/Looking for more ideas/)
  await phone.sees(/steps · 20 minutes/)
  await switchModelFor(user, 'fail')
  await phone.tap('60 min', 'radio')
  await phone.sees(FALLBACK, /steps · 60 minutes/)
})

test('offline, the AI actions are disabled and say why, and Panic clean mode runs on rules', async ({
  phone,
  arrive,
}) => {
  await arrive(PREMIUM_HOME)
  await phone.setOffline(true)
  await expect(phone.control('Plan my day Needs internet')).toBeDisabled()
  await phone.openRoom('Kitchen')
  await expect(phone.control('Break it down Needs internet')).toBeDisabled()
  await expect(phone.control('Scan my mess Needs internet')).toBeDisabled()
  await phone.openTab('Today')
  await phone.taps('Panic', 'Panic clean mode')
  await phone.tap('10 min', 'radio')
  await phone.tap('Start')
  await expect(phone.timer).toBeVisible()
})

test('a scan sends a small photo without EXIF, saves steps to a new room, and keeps no byte of it', async ({
  phone,
  page,
  arrive,
}) => {
  const user = await arrive({ premium: true })
  await phone.openTab('Rooms')
  await phone.tap('Scan my mess')
  const request = page.waitForRequest('**/aiScan')
  await phone.choosePhoto(await drawPhoto(page))
  const { photo } = (await request).postDataJSON().data
  const size = await page.evaluate(async (base64) => {
    const { width, height } = await createImageBitmap(
      await (await fetch(`data:image/jpeg;base64,${base64}`)).blob(),
    )
    return [width, height]
  }, photo)
  expect(size).toEqual([1024, 768])
  expect(Buffer.from(photo, 'base64').includes(PHOTO_LOCATION)).toBe(false)

  await phone.sees('Start here')
  const count = await phone.listed.count()
  expect([3, 4, 5]).toContain(count)
  await phone.taps('Save to a room', 'Living room')
  await expect(page.getByRole('checkbox')).toHaveCount(count)
  await expect.poll(() => serverRecords(user, 'scan')).toHaveLength(1)
  expect(await serverRecords(user, 'task')).toMatchObject([{ source: 'scan' }])

  const piece = photo.slice(2000, 2040)
  expect(await documentsMentioning(piece)).toEqual([])
  expect(await phone.storedText()).not.toContain(piece)
})

test('a broken photo, one without a room, and a silent helper each get a kind answer', async ({
  phone,
  page,
  arrive,
}) => {
  const user = await arrive(PREMIUM_HOME)
  await phone.openRoom('Kitchen')
  await phone.tap('Scan my mess')
  await phone.choosePhoto(Buffer.from('not a picture'))
  await phone.sees(/would not open/)
  await phone.choosePhoto(await drawPhoto(page, { width: 64, height: 64, things: 0 }))
  await phone.sees(/couldn't find a room/)
  await switchModelFor(user, 'fail')
  await phone.choosePhoto(await drawPhoto(page))
  await phone.sees(FALLBACK, 'Save to Kitchen')
  await expect(phone.listed).toHaveText([/trash/, /dishes/, /laundry/, /have a home/])
})
