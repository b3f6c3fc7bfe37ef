/** The entry that ships. Its page may reach no other host, so there is never a server. */
import { appAddress, THIS_COMPUTER } from '../../dev/scripts/lib/network'
import { chosenStack, TEST_OFFSET } from '../../dev/scripts/lib/stack'
import { expect, newLogin, test } from './support/test'

test.use({ baseURL: appAddress(THIS_COMPUTER, chosenStack(TEST_OFFSET).ports.release) })

test('the release entry offers the free features, and says what it lacks', async ({
  phone,
  page,
}) => {
  await page.goto('/')
  await phone.taps('I need to start now', 'Done')
  await phone.submitLogin(newLogin(), 'Sign up')
  await phone.sees(/Couldn't connect/)
  await phone.taps('Carry on for now', 'Kitchen', 'Do the dishes', 'Done')
  await expect(phone.offered).toHaveText('Scrape the plates into the trash')

  await phone.tap(/^Plan my day/)
  await phone.sees(/Purchases are not available/)
  await phone.taps('Not now', 'Settings')
  await phone.sees('Off', /cannot send reminders/)
  await phone.seesNo('Restore')
})
