// The Expo commands for the two entries: dev/ with its stand-ins, and mobile/ as it ships.
import { createHash } from 'node:crypto'
import { tmpdir } from 'node:os'
import path from 'node:path'
import type { Network } from './network'
import { packageProgram, type Command } from './processes'
import { fromRoot, type Stack } from './stack'

export type ExpoProject = { dir: string; settings: Record<string, string> }

export function devProject(stack: Stack, network: Network): ExpoProject {
  return {
    dir: fromRoot('dev'),
    settings: {
      EXPO_PUBLIC_EMULATOR_HOST: network.host,
      EXPO_PUBLIC_PORT_OFFSET: String(stack.offset),
    },
  }
}

/** Metro caches files with their settings already inlined, so each set of values has its own cache. */
export function metroCacheDir(project: ExpoProject): string {
  const digest = createHash('sha256').update(JSON.stringify(project)).digest('hex')
  return path.join(tmpdir(), `sunpatch-metro-${digest.slice(0, 12)}`)
}

export function expoCommand(project: ExpoProject, args: string[]): Command {
  return {
    program: packageProgram('expo'),
    args,
    cwd: project.dir,
    env: {
      ...project.settings,
      TMPDIR: metroCacheDir(project),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_BONJOUR: '0',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  }
}

export function devServerCommand(stack: Stack, network: Network): Command {
  const args = ['start', `--${network.mode}`, '--port', String(stack.ports.app)]
  const expo = expoCommand(devProject(stack, network), args)
  if (network.mode === 'lan') return expo
  const preload = ['--require', path.join(__dirname, 'loopbackRoute.cjs')]
  return { ...expo, program: process.execPath, args: [...preload, expo.program, ...args] }
}
