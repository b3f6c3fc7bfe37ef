// Runs Expo: the dev server, and production exports.
import { cp, mkdir } from 'node:fs/promises'
import path from 'node:path'
import { LOOPBACK } from '../../ports'
import {
  devProject,
  devServerCommand,
  expoCommand,
  metroCacheDir,
  type ExpoProject,
} from './expoSettings'
import { THIS_COMPUTER, type Network } from './network'
import { runCommand, startService, type Service } from './processes'
import { PlainError } from './script'
import { fromRoot, type Stack } from './stack'

/** Expo reads the web page only from inside the project, so dev/ gets a copy of the app's. */
async function copyWebPage(): Promise<void> {
  await cp(fromRoot('mobile/public'), fromRoot('dev/public'), { recursive: true })
}

/** Asks for the page's script as a browser would, and says whether Metro could build it. */
async function buildFirstBundle(origin: string): Promise<boolean> {
  const page = await (await fetch(origin)).text()
  const source = /<script src="([^"]+)"/.exec(page)?.[1]
  if (!source) return false
  const bundle = await fetch(new URL(source, origin))
  await bundle.arrayBuffer()
  return bundle.ok
}

/** Resolves once the first web bundle is built, so the printed address opens without a wait. */
export async function startDevServer(stack: Stack, network: Network): Promise<Service> {
  await copyWebPage()
  await mkdir(metroCacheDir(devProject(stack, network)), { recursive: true })
  const logFile = path.join(stack.buildDir, 'expo.log')
  const server = startService('Expo', devServerCommand(stack, network), logFile)
  await server.waitFor(/Waiting on/)
  if (!(await buildFirstBundle(`http://${LOOPBACK}:${stack.ports.app}`))) {
    throw new PlainError(`The app did not bundle. See ${logFile}`)
  }
  return server
}

export async function exportApp(
  project: ExpoProject,
  outDir: string,
  options: string[],
): Promise<void> {
  await mkdir(metroCacheDir(project), { recursive: true })
  const command = expoCommand(project, ['export', '--output-dir', outDir, ...options])
  if (!(await runCommand(command))) throw new PlainError('The app did not bundle.')
}

export async function exportDevApp(stack: Stack, outDir: string): Promise<void> {
  await copyWebPage()
  await exportApp(devProject(stack, THIS_COMPUTER), outDir, ['--platform', 'web'])
}
