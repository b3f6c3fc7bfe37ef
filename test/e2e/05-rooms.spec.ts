import { serverRecords } from '../support/firestore'
import { SMALL_HOME } from './support/homes'
import type { Phone } from './support/phone'
import { expect, test } from './support/test'

async function swipeLeft({ page }: Phone, name: string) {
  const row = (await page.getByRole('button', { name: new RegExp(`^${name}`) }).boundingBox())!
  await page.mouse.move(row.x + 260, row.y + row.height / 2)
  await page.mouse.down()
  await page.mouse.move(row.x + 40, row.y + row.height / 2, { steps: 12 })
  await page.mouse.up()
}

test('a swipe renames a room; a blank or long name is refused and kept', async ({
  phone,
  arrive,
}) => {
  const user = await arrive({ home: SMALL_HOME })
  await phone.openTab('Rooms')
  await swipeLeft(phone, 'Kitchen')
  await phone.tap('Rename')
  for (const [typed, problem] of [
    [' \u200b ', 'Type a word or two first.'],
    ['x'.repeat(41), /That is 1 too many/],
  ] as const) {
    await phone.field('Room name').fill(typed)
    await phone.tap('Save')
    await phone.sees(problem)
    await expect(phone.field('Room name')).toHaveValue(typed)
  }
  await phone.field('Room name').fill('  <b>Café</b> 🧹 ')
  await phone.tap('Save')
  await phone.sees('<b>Café</b> 🧹')
  await expect
    .poll(() => serverRecords(user, 'room'))
    .toMatchObject([{ name: 'Bedroom' }, { name: '<b>Café</b> 🧹' }])
})

test('a swipe deletes a room after asking, and Undo brings back its tasks too', async ({
  phone,
  arrive,
}) => {
  await arrive({ home: SMALL_HOME })
  await phone.openTab('Rooms')
  await swipeLeft(phone, 'Kitchen')
  await phone.taps('Delete', 'Delete room')
  await phone.seesNo('Kitchen')
  await phone.taps('Undo', /^Kitchen/)
  await phone.sees('Clear the sink')
})

test('Undo lasts ten seconds, and Recently removed thirty days', async ({
  phone,
  page,
  arrive,
}) => {
  await page.clock.install()
  await arrive({ home: SMALL_HOME })
  for (const name of ['Kitchen', 'Bedroom']) {
    await phone.openRoom(name)
    await phone.taps('Room options', 'Delete', 'Delete room')
    await phone.sees(`Deleted ${name}`)
  }
  await page.clock.fastForward(10_000)
  expect(await phone.control('Undo').count()).toBe(0)
  await phone.taps('Recently removed', 'Bring back Kitchen', 'Back')
  await phone.sees('Kitchen', '1 open task')

  await phone.skipAhead(31 * 24 * 60)
  await page.reload()
  await phone.taps('Settings', 'Recently removed')
  await phone.sees('Nothing here')
})

test("a room's tasks are put away and brought back", async ({ phone, arrive }) => {
  await arrive({ home: SMALL_HOME })
  await phone.openRoom('Kitchen')
  await phone.taps('Room options', /^Put away for now/)
  await phone.sees('No open tasks')
  await phone.openTab('Today')
  await expect(phone.offered).toHaveText('Gather the socks')
  await phone.openTab('Rooms')
  await phone.tap('Bring back: Clear the sink')
  await phone.openTab('Today')
  await expect(phone.offered).toHaveText('Rinse the mugs')
})

test('closing a sheet with typed text asks first', async ({ phone, page, arrive }) => {
  await arrive()
  await phone.tap('Name my own')
  await phone.field('Room name').pressSequentially('Garden shed')
  await page.keyboard.press('Escape')
  await phone.tap('Keep editing')
  await expect(phone.field('Room name')).toHaveValue('Garden shed')
  await phone.taps('Close', 'Discard')
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

test('a room of 300 tasks draws only those near the screen, and scrolls to the last', async ({
  phone,
  arrive,
}) => {
  const tasks = Object.fromEntries(
    Array.from({ length: 300 }, (_, place) => [`Box ${place + 1}`, []]),
  )
  await arrive({ home: { Garage: tasks } })
  await phone.openRoom('Garage')
  await phone.sees('300 open tasks', 'Box 1')
  expect(await phone.text(/^Box \d+$/).count()).toBeLessThan(60)
  await expect(async () => {
    await phone
      .text(/^Box \d+$/)
      .last()
      .scrollIntoViewIfNeeded()
    expect(await phone.text('Box 300').count()).toBe(1)
  }).toPass({ intervals: [100] })
})
