// npm run emulators: empty emulators alone, whose data is dropped at Ctrl-C.
import { runScript, untilInterrupted } from './lib/script'
import { chosenStack, TEST_OFFSET } from './lib/stack'
import { startEmulators } from './lib/startEmulators'

runScript(async () => {
  const stack = chosenStack(TEST_OFFSET)
  const { auth, firestore, functions } = stack.ports
  const emulators = await startEmulators(stack)
  console.log(`Emulators are ready: Auth ${auth}, Firestore ${firestore}, Functions ${functions}.`)
  emulators.echo()
  await untilInterrupted()
})
