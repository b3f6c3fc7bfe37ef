import { serverRecords } from '../support/firestore'
import { SMALL_HOME } from './support/homes'
import { Phone } from './support/phone'
import { expect, signInOn, test } from './support/test'

test('a tick sends only its step, its record and its Session', async ({ phone, page, arrive }) => {
  await arrive({ home: SMALL_HOME })
  await phone.sync()
  const pushed = page.waitForRequest('**/syncPush')
  await phone.tap('Done')
  const { rows } = (await pushed).postDataJSON().data
  expect(rows.map(({ kind }: { kind: string }) => kind).sort()).toEqual(['session', 'step', 'tick'])
})

test('Today opens and works while Firebase never answers', async ({
  phone,
  page,
  baseURL,
  arrive,
}) => {
  await arrive({ home: SMALL_HOME })
  await page.route(
    (url) => url.origin !== baseURL,
    () => undefined,
  )
  await page.reload()
  await phone.tap('Done')
  await expect(phone.offered).toHaveText('Scrub the pan')
})

test('two offline browsers on one account keep both their edits', async ({
  phone,
  newPhone,
  arrive,
}) => {
  const user = await arrive({ home: SMALL_HOME })
  const second = await newPhone()
  await signInOn(second, user)
  await Promise.all([phone.setOffline(true), second.setOffline(true)])
  await phone.tap('Done')
  await second.taps(/^Part of/, 'Edit Scrub the pan')
  await second.field('Step').fill('Scrub the big pan')
  await second.taps('Save', 'Back')
  await Promise.all([phone.setOffline(false), second.setOffline(false)])

  for (const device of [phone, second, phone]) await device.sync()
  for (const device of [phone, second]) await expect(device.offered).toHaveText('Scrub the big pan')
})

test("a sync never swaps Today's card for a shorter step", async ({ phone, newPhone, arrive }) => {
  const user = await arrive({ home: { Kitchen: { Oven: [['Scrub the racks', 12]] } } })
  const second = await newPhone()
  await signInOn(second, user)
  await second.openRoom('Kitchen')
  await second.taps('Do the dishes', 'Back')
  await second.sync()
  await phone.sync()
  await expect(phone.offered).toHaveText('Scrub the racks')
  await phone.tap('Not this one')
  await expect(phone.offered).toHaveText('Carry the mugs to the sink')
})

test('a second tab takes over, and the first takes back with nothing lost', async ({
  phone,
  context,
  arrive,
}) => {
  await arrive({ home: SMALL_HOME })
  await context.route('**/syncPush', (route) => route.abort())
  await phone.tap('Done')
  const tab = new Phone(await context.newPage())
  await tab.page.goto('/')
  await phone.sees('Sunpatch is open in another tab')
  await expect(tab.offered).toHaveText('Scrub the pan')
  await tab.tap('Done')

  await phone.tap('Use it here instead')
  await phone.openTab('Momentum')
  await phone.sees('Rinse the mugs', 'Scrub the pan')
})

test('a server that dies in mid-push costs nothing and doubles nothing', async ({
  phone,
  page,
  arrive,
}) => {
  const user = await arrive({ home: SMALL_HOME })
  await phone.sync()
  await page.route('**/syncPush', (route) => route.fetch().then(() => route.abort()))
  await phone.taps('Done', 'Settings')
  await phone.sees(/can't reach the server/)
  await page.unrouteAll({ behavior: 'wait' })
  await page.reload()
  await phone.sync()
  expect(await serverRecords(user, 'tick')).toHaveLength(1)
  expect(await serverRecords(user, 'session')).toMatchObject([{ stepsDone: 1 }])
})

test('a full device says so, and saves once there is room', async ({ phone, page, arrive }) => {
  await arrive({ home: SMALL_HOME })
  await page.route('**/syncPush', (route) => route.abort())
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size))
      } catch {
        // Too much at once: half as much is tried next.
      }
    }
  })
  await phone.tap('Done')
  await phone.sees(/out of room to save/, 'Scrub the pan')
  await page.evaluate(() => localStorage.removeItem('filler'))
  await phone.seesNo(/out of room to save/)
  await page.reload()
  await expect(phone.offered).toHaveText('Scrub the pan')
})

test('a step being typed is kept when another device deletes its task', async ({
  phone,
  page,
  newPhone,
  arrive,
}) => {
  const user = await arrive({ home: SMALL_HOME })
  await phone.taps(/^Part of/, 'Add step')
  await phone.field('Step').fill('Dry the rack')
  await phone.setOffline(true)
  const second = await newPhone()
  await signInOn(second, user)
  await second.taps(/^Part of/, 'Delete task')
  await second.sync()

  await phone.setOffline(false)
  await expect.poll(() => phone.storedText()).toContain('removalId')
  await phone.tap('Save')
  await phone.sees(/deleted on another device/)
  await phone.taps(
    'Settings',
    'Recently removed',
    'Bring back Clear the sink',
    'Back',
    'Back',
    /^Part of/,
  )
  await expect(page.getByRole('checkbox')).toHaveText([/Rinse/, /Scrub/, /Dry the rack/])
})
