// npm run preview: what the end-to-end tests need, kept running for `npx playwright test`.
import { seedSampleAccount } from '../sample/seedSampleAccount'
import { appAddress, THIS_COMPUTER } from './lib/network'
import { runScript, untilInterrupted } from './lib/script'
import { chosenStack, TEST_OFFSET } from './lib/stack'
import { startEmulators } from './lib/startEmulators'
import { startWebBuilds } from './lib/webBuilds'

runScript(async () => {
  const stack = chosenStack(TEST_OFFSET)
  await startEmulators(stack)
  await Promise.all([startWebBuilds(stack), seedSampleAccount(stack.ports)])
  console.log(`\nThe preview is ready at ${appAddress(THIS_COMPUTER, stack.ports.app)}`)
  console.log(`The release entry is at ${appAddress(THIS_COMPUTER, stack.ports.release)}`)
  console.log('After changing the app, run `npm run preview:export` in another terminal.')
  await untilInterrupted()
})
