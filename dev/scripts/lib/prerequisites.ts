// Checks that run before anything starts, so a missing program or a busy port costs one line.
import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import which from 'which'
import { PlainError } from './script'

export function requireEmulatorTools(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new PlainError('The Firebase CLI is not on PATH. Run: npm install -g firebase-tools@14')
  }
  // macOS has a `java` on PATH even without Java, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new PlainError('Java is not on PATH. The Firestore emulator needs Java 17 or newer.')
  }
}

export async function requireFreePorts(ports: number[], host: string): Promise<void> {
  for (const port of ports) {
    const probe = createServer().listen(port, host)
    await once(probe, 'listening').catch(() => {
      throw new PlainError(
        `Port ${port} is in use. Stop what is using it, or set SUNPATCH_PORT_OFFSET to another multiple of 100.`,
      )
    })
    probe.close()
  }
}
