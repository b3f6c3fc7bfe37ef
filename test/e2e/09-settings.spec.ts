import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { NUDGE_PHRASES, type Nudge } from '@sunpatch/core'
import { SMALL_HOME } from './support/homes'
import { expect, test } from './support/test'

const scheduled = (page: Page) => page.evaluate<Nudge[]>('scheduledNudges()')

test('reminders show the next nudge, never give two in a day, and end at sign-out', async ({
  phone,
  page,
  arrive,
}) => {
  await phone.setClock('2026-09-15T12:00:00')
  await arrive()
  await phone.tap('Settings')
  await phone.tap(/^A kind nudge/, 'switch')
  await phone.sees(/Next: today at 6:00 PM/)
  const [next] = await scheduled(page)
  expect(NUDGE_PHRASES.soft).toContain(next?.words)
  await expect(page.getByRole('switch')).toContainText(next!.words)

  await phone.setClock('2026-09-15T18:30:00')
  await phone.tap(/^Nudge me at/)
  await phone.tap('8', 'radio')
  await phone.tap('Set to 8:00 PM')
  await phone.sees(/Next: tomorrow at 8:00 PM/)

  await phone.tap('Back')
  await phone.signOut()
  await expect.poll(() => scheduled(page)).toEqual([])
})

test('when every time is quiet, Settings says so and nothing is scheduled', async ({
  phone,
  page,
  arrive,
}) => {
  await arrive()
  await phone.tap('Settings')
  await phone.tap(/^A kind nudge/, 'switch')
  await phone.tap(/^Quiet hours start/)
  await phone.tap('5', 'radio')
  await phone.tap('Set to 5:00 PM')
  await phone.sees(/Every time you picked is in quiet hours/)
  expect(await scheduled(page)).toEqual([])
  await phone.taps(/^Add a time/, 'Set to 12:00 PM')
  await phone.sees(/Next: \w+ at 12:00 PM/)
})

test('with notifications denied, reminders show "Off"', async ({ phone, page, arrive }) => {
  await arrive({ address: '/?notifications=denied' })
  await phone.tap('Settings')
  await phone.sees('Off', /Notifications are switched off/)
  await expect(page.getByRole('switch')).toHaveCount(0)
})

test('a free user exports everything as one JSON file, offline too', async ({
  phone,
  page,
  arrive,
}) => {
  const user = await arrive({ home: SMALL_HOME })
  await phone.setOffline(true)
  await phone.taps('Done', 'Settings')
  await phone.sees('Saved on this device')
  const download = page.waitForEvent('download')
  await phone.tap(/^Export my data/)
  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'))
  expect(exported).toMatchObject({
    user: { email: user.email },
    ticks: [{ text: 'Rinse the mugs' }],
  })
  expect([exported.rooms.length, exported.tasks.length, exported.steps.length]).toEqual([2, 2, 4])
})
