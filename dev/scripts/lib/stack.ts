// A stack is one set of emulators and app servers. Its offset gives it ports and folders of its own.
import path from 'node:path'
import { portsFor, type Ports } from '../../ports'
import { PlainError } from './script'

/** Tests run here unless told otherwise, so they can run beside `npm run dev`. */
export const TEST_OFFSET = 500

const MAX_OFFSET = 50_000

export type Stack = {
  offset: number
  ports: Ports
  /** Bundles, settings and logs. Safe to delete. */
  buildDir: string
  /** The accounts and documents that `npm run dev` keeps between runs. */
  dataDir: string
}

export function fromRoot(...segments: string[]): string {
  return path.resolve(__dirname, '../../..', ...segments)
}

export function stackAt(offset: number): Stack {
  return {
    offset,
    ports: portsFor(offset),
    buildDir: fromRoot('dev/.build', String(offset)),
    dataDir: fromRoot('dev/.data', String(offset)),
  }
}

/** The stack that SUNPATCH_PORT_OFFSET names. */
export function chosenStack(defaultOffset = 0): Stack {
  const offset = Number(process.env.SUNPATCH_PORT_OFFSET || defaultOffset)
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_OFFSET) {
    throw new PlainError(`SUNPATCH_PORT_OFFSET must be a whole number from 0 to ${MAX_OFFSET}.`)
  }
  return stackAt(offset)
}
