import { grantPremium, makeUser } from '../support/accounts'
import { userDocumentOf } from '../support/firestore'
import { SMALL_HOME } from './support/homes'
import { expect, signInOn, test } from './support/test'

const DAY = 24 * 60

test('the Paywall states its terms, and buying leads to Today with premium on', async ({
  phone,
  arrive,
}) => {
  const user = await arrive({ home: SMALL_HOME })
  await phone.openRoom('Kitchen')
  await phone.tap('Break it down Premium')
  await phone.tap('Restore')
  await phone.sees(/no earlier purchase/)
  await phone.tap(/^Annual/, 'radio')
  await phone.sees(
    /Free for 7 days, then \$29.99 per year. Renews until you cancel/,
    'Terms',
    'Privacy',
  )
  await phone.tap('Start 7-day free trial')
  await phone.sees('Premium is on.', 'Your next small thing')
  await phone.tap('Settings')
  await phone.sees('Premium · Annual', /Free trial until/)
  expect(await userDocumentOf(user)).toMatchObject({ isPremium: true })
})

test('every premium action is marked, and opens the Paywall', async ({ phone, arrive }) => {
  await arrive({ home: SMALL_HOME })
  const actions = [
    ['Today', 'Plan my day'],
    ['Rooms', 'Scan my mess'],
    ['Momentum', "Today's receipt"],
    ['Momentum', 'Past weeks'],
  ] as const
  for (const [tab, label] of actions) {
    await phone.openTab(tab)
    await phone.tap(`${label} Premium`)
    await phone.sees('Sunpatch Premium')
    await phone.tap('Not now')
    await phone.sees('Your next small thing')
  }
})

test('a purchase that never reached the server is restored, and only for its own account', async ({
  phone,
  page,
  arrive,
}) => {
  await arrive()
  await phone.tap(/^Plan my day/)
  await page.route('**/recordPurchase', (route) => route.abort(), { times: 1 })
  await phone.tap(/free trial/)
  await phone.sees(/Couldn't connect/)
  await phone.tap('Restore')
  await phone.sees('Premium is on.')

  await phone.signOut()
  await phone.submitLogin(await makeUser(), 'Sign in')
  await phone.tap('Restore')
  await phone.sees(/belongs to another Sunpatch account/)
})

test('a store that is down is said to be, and backing out buys nothing', async ({
  phone,
  page,
  arrive,
}) => {
  await arrive({ address: '/?store=down' })
  await phone.tap(/^Plan my day/)
  await phone.sees(/Couldn't reach the store/)
  await page.goto('/?store=cancels')
  await phone.taps(/^Plan my day/, /free trial/, 'Not now')
  await expect(phone.control('Plan my day Premium')).toBeVisible()
})

test('without the server, premium is trusted for seven days and no clock extends it', async ({
  phone,
  page,
}) => {
  const user = await makeUser()
  await grantPremium(user, { productId: 'annual', purchasedAt: Date.now() - 30 * DAY * 60_000 })
  await signInOn(phone, user, { premium: true })
  await page.route('**/getEntitlement', (route) => route.abort())
  for (const [days, label] of [
    [6, 'Plan my day'],
    [2, 'Plan my day Premium'],
    [-7, 'Plan my day Premium'],
  ] as const) {
    await phone.skipAhead(days * DAY)
    await page.reload()
    await expect(phone.control(label)).toBeVisible()
  }
  await page.unrouteAll()
  await page.reload()
  await expect(phone.control('Plan my day')).toBeVisible()
})

test('premium Momentum charts the weeks and lists the past ones', async ({
  phone,
  page,
  arrive,
}) => {
  await phone.setClock('2027-01-03T19:00:00')
  await arrive({ premium: true, home: SMALL_HOME })
  await phone.tap('Done')
  await phone.skipAhead(DAY)
  await page.reload()
  await phone.openTab('Momentum')
  await expect(phone.control('Week of Dec 28: 1 day', 'img')).toBeVisible()
  await expect(phone.control('Week of Jan 4: 0 days', 'img')).toBeVisible()
  await phone.sees('Week of Dec 28, 2026')
  await expect(phone.control('Sunday: showed up', 'img')).toBeVisible()
})
