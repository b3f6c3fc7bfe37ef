// What the Firebase CLI, and the programs that call its emulators, are told about a stack.
import { LOOPBACK, PROJECT_ID, type Ports } from '../../ports'
import type { Network } from './network'
import type { Stack } from './stack'

type Listener = { host: string; port: number; websocketPort?: number }

type FirebaseJson = {
  firestore: { rules: string }
  functions: { source: string }
  emulators: Record<string, Listener | { enabled: false } | false>
}

export function firebaseJsonFor(ports: Ports, network: Network): FirebaseJson {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      // The app calls only these two, so only they are ever opened to a phone.
      auth: { host: network.listenOn, port: ports.auth },
      functions: { host: network.listenOn, port: ports.functions },
      firestore: { host: LOOPBACK, port: ports.firestore, websocketPort: ports.firestoreSocket },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      // A test may keep its documents apart under a project id of its own.
      singleProjectMode: false,
    },
  }
}

/** Points firebase-admin and the rules test library at the stack. */
export function emulatorClientEnv({ offset, ports }: Stack): Record<string, string> {
  return {
    SUNPATCH_PORT_OFFSET: String(offset),
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_EMULATOR_HUB: `${LOOPBACK}:${ports.hub}`,
    METADATA_SERVER_DETECTION: 'none',
  }
}
