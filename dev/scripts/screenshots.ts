// npm run screenshots: takes the README's pictures from the running app and the sample account.
import { chromium } from '@playwright/test'
import { seedSampleAccount } from '../sample/seedSampleAccount'
import { chromiumLaunchOptions, PHONE_VIEWPORT } from './lib/chromium'
import { appAddress, THIS_COMPUTER } from './lib/network'
import { runScript } from './lib/script'
import { chosenStack, fromRoot, TEST_OFFSET } from './lib/stack'
import { startEmulators } from './lib/startEmulators'
import { startWebBuilds } from './lib/webBuilds'

const SETTLE_MS = 1_000

runScript(async () => {
  const stack = chosenStack(TEST_OFFSET)
  await startEmulators(stack)
  await startWebBuilds(stack, ['app'])
  const { email, password } = await seedSampleAccount(stack.ports)
  const browser = await chromium.launch(chromiumLaunchOptions())
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, deviceScaleFactor: 1.5 })

  const tap = (name: string | RegExp, role: 'button' | 'tab' = 'button'): Promise<void> =>
    page.getByRole(role, { name, exact: true }).click()

  async function shoot(name: string, colorScheme: 'light' | 'dark' = 'light'): Promise<void> {
    await page.emulateMedia({ colorScheme })
    await page.mouse.move(0, 0)
    await page.waitForTimeout(SETTLE_MS)
    await page.screenshot({ path: fromRoot('docs/screenshots', `${name}.png`) })
  }

  await page.goto(appAddress(THIS_COMPUTER, stack.ports.app))
  await tap('I have an account')
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password').fill(password)
  await tap('Sign in')
  await page.getByText('Your next small thing').waitFor()
  await tap('Not this one')
  await shoot('today')
  await tap('Rooms', 'tab')
  await tap(/^Kitchen/)
  await shoot('room')
  await tap('Momentum', 'tab')
  await shoot('momentum')
  await tap('Today', 'tab')
  await tap('Five-minute reset')
  await tap('Start')
  await shoot('reset', 'dark')
  await browser.close()
})
