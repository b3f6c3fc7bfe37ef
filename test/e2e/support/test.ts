/** Gives each test its own phones and accounts, and fails it on any uncaught error in the app. */
import { randomUUID } from 'node:crypto'
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test'
import { grantPremium, makeUser, pushAll, type Account } from '../../support/accounts'
import { rowsOf, type HomeSketch } from './homes'
import { Phone } from './phone'

interface Arrival {
  home?: HomeSketch
  premium?: boolean
  /** A dev switch, such as `?camera=denied`. */
  address?: string
}

interface Fixtures {
  phone: Phone
  newPhone(): Promise<Phone>
  /** Makes an account and signs `phone` in to it, as far as Today. */
  arrive(arrival?: Arrival): Promise<Account>
}

export function newLogin() {
  return { email: `${randomUUID()}@sunpatch.test`, password: 'a-test-password' }
}

export async function signInOn(
  phone: Phone,
  user: Account,
  { premium, address = '/' }: Arrival = {},
) {
  await phone.page.goto(address)
  await phone.tap('I have an account')
  await phone.submitLogin(user, 'Sign in')
  if (!premium) await phone.tap('Not now')
  await phone.sees("can't start?")
  await phone.seesNo('Fetching your rooms')
}

function watched(page: Page, errors: string[]) {
  page.on('pageerror', (error) => errors.push(error.message))
  return new Phone(page)
}

export const test = base.extend<Fixtures>({
  async phone({ page }, provide) {
    const errors: string[] = []
    await provide(watched(page, errors))
    expect(errors).toEqual([])
  },
  async newPhone({ browser }, provide) {
    const errors: string[] = []
    const contexts: BrowserContext[] = []
    await provide(async () => {
      const context = await browser.newContext()
      contexts.push(context)
      return watched(await context.newPage(), errors)
    })
    await Promise.all(contexts.map((context) => context.close()))
    expect(errors).toEqual([])
  },
  async arrive({ phone }, provide) {
    await provide(async (arrival = {}) => {
      const user = await makeUser()
      await pushAll(user, rowsOf(arrival.home ?? {}))
      if (arrival.premium) await grantPremium(user)
      await signInOn(phone, user, arrival)
      return user
    })
  },
})

export { expect }
