// Builds what ships, and measures it.
import { readFileSync, rmSync, statSync } from 'node:fs'
import path from 'node:path'
import { gzipSync } from 'node:zlib'
import { z } from 'zod/v3'
import { bundleFunctions } from './bundleFunctions'
import { exportApp } from './expo'
import type { ExpoProject } from './expoSettings'
import { filesUnder, type Release } from './releaseCheck'
import { fromRoot } from './stack'

const APP: ExpoProject = { dir: fromRoot('mobile'), settings: {} }
const APP_FOLDER = fromRoot('mobile/dist')

const sourceMap = z.object({ sources: z.array(z.string()).nonempty() })

/** Source maps name every bundled file. They come from a second export, so the release has none. */
async function appSources(): Promise<string[]> {
  const folder = fromRoot('dev/.build/source-maps')
  await exportApp(APP, folder, ['--source-maps', '--no-bytecode'])
  return filesUnder(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => sourceMap.parse(JSON.parse(readFileSync(file, 'utf8'))).sources)
}

export async function buildApp(): Promise<Release> {
  // Metro's cache would still hold the values of an earlier .env.
  await exportApp(APP, APP_FOLDER, ['--clear'])
  return { folder: APP_FOLDER, sources: await appSources() }
}

export async function buildFunctions(): Promise<Release> {
  const folder = fromRoot('functions/dist')
  rmSync(folder, { recursive: true, force: true })
  return { folder, sources: await bundleFunctions(fromRoot('functions/src/index.ts'), folder) }
}

function total(sizes: number[]): number {
  return sizes.reduce((sum, size) => sum + size, 0)
}

/** Sizes in bytes of an export, by default the one that `buildApp` made last. */
export function measureApp(folder = APP_FOLDER): {
  androidBytecode: number
  firstWebScriptsGzip: number
} {
  const bytecode = filesUnder(path.join(folder, '_expo/static/js/android'))
  const page = readFileSync(path.join(folder, 'index.html'), 'utf8')
  const scripts = page.match(/(?<=<script src=")[^"]+/g) ?? []
  return {
    androidBytecode: total(bytecode.map((file) => statSync(file).size)),
    firstWebScriptsGzip: total(
      scripts.map((source) => gzipSync(readFileSync(path.join(folder, source))).length),
    ),
  }
}
