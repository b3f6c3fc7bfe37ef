/** A signed-in device's whole storage in format 1. Never edit the fixture: every release must open it. */
import stored from '../formats/signed-in-app-1.json'
import { expect, test } from './support/test'

test.use({ timezoneId: 'UTC' })

test('format 1 opens with its account, run, passes, premium, reminder and unsynced tick', async ({
  phone,
  page,
}) => {
  await page.clock.setFixedTime('2027-01-07T12:02:00Z')
  await page.addInitScript((values) => Object.assign(localStorage, values), stored)
  await page.goto('/')
  await expect(phone.timer).toHaveText('3:00')
  await expect(phone.step('Rinse the mugs')).toBeChecked()

  await phone.tap('Close')
  await expect(phone.offered).toHaveText('Gather the socks')
  await phone.tap('Plan my day')
  await expect(phone.listed.first()).toBeVisible()
  await phone.seesNo(/Photos are never kept/)
  await phone.taps('Close', 'Settings')
  await phone.sees(JSON.parse(stored['sunpatch-account-v1']).email, 'Premium · Monthly')
  await expect(page.getByRole('switch')).toBeChecked()
  await phone.seesNo(/could not be read/)
})
