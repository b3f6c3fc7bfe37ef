/** Points the Firebase SDK at the local emulators. */
import type { FirebaseSetup } from '@sunpatch/mobile/src/adapters/backend'
import { connectAuthEmulator } from 'firebase/auth'
import { connectFunctionsEmulator } from 'firebase/functions'
import { LOOPBACK, portsFor, PROJECT_ID } from '../ports'

const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK
const ports = portsFor(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0))

export const EMULATORS: FirebaseSetup = {
  options: { apiKey: 'any-key-will-do', projectId: PROJECT_ID },
  prepare({ auth, functions }) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true })
    connectFunctionsEmulator(functions, host, ports.functions)
  },
}
