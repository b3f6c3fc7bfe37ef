// The one launcher of the Auth, Firestore and Functions emulators.
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout as delay } from 'node:timers/promises'
import { PROJECT_ID } from '../../ports'
import { bundleFunctions } from './bundleFunctions'
import { emulatorClientEnv, firebaseJsonFor } from './emulatorSettings'
import { THIS_COMPUTER, type Network } from './network'
import { requireEmulatorTools, requireFreePorts } from './prerequisites'
import { startService, type Service } from './processes'
import { beforeExit, PlainError } from './script'
import { fromRoot, type Stack } from './stack'

const LONGEST_START_MS = 120_000

type Options = { keepData?: boolean; network?: Network }

/** A firebase.json cannot point outside its folder, so the rules and functions are put beside it. */
async function writeProject({ buildDir, ports }: Stack, network: Network): Promise<void> {
  await bundleFunctions(fromRoot('dev/functions/index.ts'), path.join(buildDir, 'functions'))
  await copyFile(fromRoot('firestore.rules'), path.join(buildDir, 'firestore.rules'))
  const settings = JSON.stringify(firebaseJsonFor(ports, network), null, 2)
  await writeFile(path.join(buildDir, 'firebase.json'), settings)
}

/** Keeps the CLI off the internet, and apart from the user's own login and from other stacks. */
async function isolateCli({ buildDir, ports }: Stack): Promise<Record<string, string>> {
  const configHome = path.join(buildDir, 'config')
  await mkdir(path.join(configHome, 'configstore'), { recursive: true })
  await writeFile(
    path.join(configHome, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  )
  // It holds the hub's locator file, and Unix sockets, whose paths have to be short.
  const tempDir = await mkdtemp(path.join(tmpdir(), 'sunpatch-'))
  beforeExit(() => rm(tempDir, { recursive: true, force: true }))
  return {
    XDG_CONFIG_HOME: configHome,
    TMPDIR: tempDir,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    // In seconds. The default of 10 can be too short while Metro has the processor.
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    VSCODE_WEBHOOK_PORT: String(ports.hub),
  }
}

/**
 * Resolves when the emulators are ready, with this process and its later children pointed at them.
 * Call it inside `runScript`, which stops them at the end.
 */
export async function startEmulators(
  stack: Stack,
  { keepData = false, network = THIS_COMPUTER }: Options = {},
): Promise<Service> {
  const { app, release, ...emulatorPorts } = stack.ports
  requireEmulatorTools()
  await requireFreePorts(Object.values(emulatorPorts), network.listenOn)
  await writeProject(stack, network)

  const args = ['emulators:start', '--project', PROJECT_ID, '--only', 'auth,firestore,functions']
  if (keepData) {
    await mkdir(path.dirname(stack.dataDir), { recursive: true })
    args.push('--import', stack.dataDir, '--export-on-exit')
  }
  const logFile = path.join(stack.buildDir, 'emulators.log')
  const command = { program: 'firebase', args, cwd: stack.buildDir, env: await isolateCli(stack) }
  const emulators = startService('The Firebase emulators', command, logFile)

  const ready = emulators.waitFor(/All emulators ready/)
  // Interrupted while it starts, the CLI carries on and leaves Java running, so stopping waits.
  beforeExit(() => Promise.race([ready, emulators.stopped, delay(LONGEST_START_MS)]))

  // The CLI reports "ready" even when it could not load the functions.
  const outcome = await Promise.race([emulators.waitFor(/Failed to load function/), ready])
  if (outcome.includes('Failed')) throw new PlainError(`The functions did not load. See ${logFile}`)
  Object.assign(process.env, emulatorClientEnv(stack))
  return emulators
}
