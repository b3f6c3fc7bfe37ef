// The life of a command-line script: however it ends, what it started is stopped first.

/** A problem that the person at the terminal can mend. It is printed without a stack trace. */
export class PlainError extends Error {}

type Cleanup = () => unknown

const cleanups: Cleanup[] = []
let isEnding = false
let interruptedExitCode = 130

/** Cleanups run one at a time, newest first. */
export function beforeExit(cleanup: Cleanup): void {
  cleanups.push(cleanup)
}

async function end(exitCode: number): Promise<void> {
  if (isEnding) return
  isEnding = true
  while (cleanups.length > 0) await cleanups.pop()?.()
  process.exit(exitCode)
}

export function abortScript(error: unknown): void {
  if (isEnding) return
  console.error(error instanceof PlainError ? error.message : error)
  void end(1)
}

/** Keeps a server script running. From here on, Ctrl-C is its ordinary end. */
export function untilInterrupted(): Promise<never> {
  interruptedExitCode = 0
  return new Promise(() => undefined)
}

export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      if (!isEnding) console.log('\nStopping. This takes a few seconds.')
      void end(interruptedExitCode)
    })
  }
  // Writing to a closed terminal must not end the script before its children.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => void end(1))
  process.on('uncaughtException', abortScript)
  main().then(() => end(Number(process.exitCode ?? 0)), abortScript)
}
