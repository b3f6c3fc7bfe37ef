// The tests run against the stack that `npm test` or `npm run preview` has started.
import { defineConfig } from '@playwright/test'
import { chromiumLaunchOptions, PHONE_VIEWPORT } from './dev/scripts/lib/chromium'
import { emulatorClientEnv } from './dev/scripts/lib/emulatorSettings'
import { appAddress, THIS_COMPUTER } from './dev/scripts/lib/network'
import { chosenStack, TEST_OFFSET } from './dev/scripts/lib/stack'

const stack = chosenStack(TEST_OFFSET)
Object.assign(process.env, emulatorClientEnv(stack))

// Tests run in a zone where it is about noon, so that none meets midnight by chance.
const hoursWest = new Date().getUTCHours() - 12
process.env.TZ = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: `test-results/${stack.offset}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Browsers share the processor with the emulators, and a function's first call takes seconds.
  workers: '50%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: appAddress(THIS_COMPUTER, stack.ports.app),
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: process.env.TZ,
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
})
