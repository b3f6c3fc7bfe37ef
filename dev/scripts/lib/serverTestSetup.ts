// Points each server test at its stack, also when Vitest is run by hand beside `npm run emulators`.
import { emulatorClientEnv } from './emulatorSettings'
import { chosenStack, TEST_OFFSET } from './stack'

Object.assign(process.env, emulatorClientEnv(chosenStack(TEST_OFFSET)))
