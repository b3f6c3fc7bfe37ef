// Child processes. Each leads a process group of its own, so Ctrl-C reaches only the script, which
// forwards a single SIGINT: a second one makes the Firebase CLI quit without saving its data.
import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process'
import { EventEmitter, once } from 'node:events'
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { setTimeout as delay } from 'node:timers/promises'
import { abortScript, beforeExit, PlainError } from './script'
import { fromRoot } from './stack'

const STOP_TIMEOUT_MS = 60_000

export type Command = {
  program: string
  args: string[]
  cwd?: string
  env?: Record<string, string>
}

export type Service = {
  /** Resolves with the next line of output that matches. */
  waitFor: (pattern: RegExp) => Promise<string>
  /** Shows the output in the terminal from now until the script ends. */
  echo: () => void
  stopped: Promise<unknown>
}

/** A program that one of the project's packages provides. */
export function packageProgram(name: string): string {
  return fromRoot('node_modules/.bin', name)
}

function signalGroup({ pid }: ChildProcess, signal: NodeJS.Signals): void {
  try {
    if (pid) process.kill(-pid, signal)
  } catch {
    // Every process of the group has already ended.
  }
}

function launch({ program, args, cwd, env }: Command, stdio: StdioOptions): ChildProcess {
  const child = spawn(program, args, {
    cwd: cwd ?? fromRoot(),
    env: { ...process.env, ...env },
    detached: true,
    stdio,
  })
  const ended = new Promise((resolve) => child.on('exit', resolve).on('error', resolve))
  child.on('error', abortScript)
  child.on('exit', () => signalGroup(child, 'SIGKILL'))
  beforeExit(async () => {
    child.kill('SIGINT')
    await Promise.race([ended, delay(STOP_TIMEOUT_MS).then(() => child.kill('SIGKILL'))])
    await ended
  })
  return child
}

/** Runs a command to its end with its output shown, and says whether it succeeded. */
export async function runCommand(command: Command): Promise<boolean> {
  const child = launch(command, ['ignore', 'inherit', 'inherit'])
  await once(child, 'exit')
  return child.exitCode === 0
}

/** Starts a server that lives as long as the script. If it stops by itself, so does the script. */
export function startService(name: string, command: Command, logFile: string): Service {
  mkdirSync(path.dirname(logFile), { recursive: true })
  writeFileSync(logFile, '')
  const output = new EventEmitter<{ line: [string] }>()
  output.on('line', (line) => appendFileSync(logFile, `${line}\n`))

  const child = launch(command, ['ignore', 'pipe', 'pipe'])
  for (const input of [child.stdout, child.stderr]) {
    if (input) createInterface({ input }).on('line', (line) => output.emit('line', line))
  }
  child.on('close', () => abortScript(new PlainError(`${name} stopped. See ${logFile}`)))

  return {
    stopped: new Promise((resolve) => child.on('close', resolve)),
    waitFor: (pattern) =>
      new Promise((resolve) => output.on('line', (line) => pattern.test(line) && resolve(line))),
    echo: () => {
      output.on('line', console.log)
      beforeExit(() => output.off('line', console.log))
    },
  }
}
