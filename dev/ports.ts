// Where the local stack listens. The dev app imports this file too, so it uses nothing of Node's.

/** The "demo-" prefix keeps the Firebase CLI and SDKs away from every real project. */
export const PROJECT_ID = 'demo-sunpatch'

export const LOOPBACK = '127.0.0.1'

export type Ports = {
  app: number
  /** The release entry's web build, served beside the dev entry's for end-to-end tests. */
  release: number
  auth: number
  firestore: number
  functions: number
  firestoreSocket: number
  hub: number
  logging: number
  eventarc: number
  tasks: number
}

/** Each port ends in its own two digits, so stacks a multiple of 100 apart never share one. */
export function portsFor(offset: number): Ports {
  return {
    app: 8081 + offset,
    release: 8082 + offset,
    auth: 9099 + offset,
    firestore: 8080 + offset,
    functions: 5001 + offset,
    firestoreSocket: 9150 + offset,
    hub: 4410 + offset,
    logging: 4411 + offset,
    eventarc: 4412 + offset,
    tasks: 4413 + offset,
  }
}
