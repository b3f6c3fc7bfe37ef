// Production web builds of both entries, served from disk for end-to-end tests and benchmarks.
import { once } from 'node:events'
import { rename, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import path from 'node:path'
import sirv from 'sirv'
import { LOOPBACK } from '../../ports'
import { exportApp, exportDevApp } from './expo'
import type { ExpoProject } from './expoSettings'
import { requireFreePorts } from './prerequisites'
import { fromRoot, type Stack } from './stack'

/** Named after their ports: `app` is the dev entry, `release` the entry that ships. */
export const WEB_BUILDS = ['app', 'release'] as const
type WebBuild = (typeof WEB_BUILDS)[number]

const RELEASE_WITHOUT_SERVER: ExpoProject = {
  dir: fromRoot('mobile'),
  settings: {
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'made-up-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-made-up',
    EXPO_PUBLIC_FIREBASE_APP_ID: '1:0:web:0',
  },
}

/** The release entry calls Google's hosts. With this policy no browser sends those requests. */
const OWN_ORIGIN_ONLY = "default-src 'self' 'unsafe-inline' 'unsafe-eval' data: blob:"

function folderOf(stack: Stack, build: WebBuild): string {
  return path.join(stack.buildDir, `web-${build}`)
}

/** The earlier build is served until the new one is whole. */
export async function exportWebBuild(stack: Stack, build: WebBuild): Promise<void> {
  const folder = folderOf(stack, build)
  const draft = `${folder}.draft`
  if (build === 'app') await exportDevApp(stack, draft)
  else await exportApp(RELEASE_WITHOUT_SERVER, draft, ['--platform', 'web'])
  await rm(folder, { recursive: true, force: true })
  await rename(draft, folder)
}

/** Exports the builds and serves them until the script ends. */
export async function startWebBuilds(
  stack: Stack,
  builds: readonly WebBuild[] = WEB_BUILDS,
): Promise<void> {
  const ports = builds.map((build) => stack.ports[build])
  await requireFreePorts(ports, LOOPBACK)
  for (const build of builds) {
    await exportWebBuild(stack, build)
    const files = sirv(folderOf(stack, build), {
      // Looks on disk at each request, so a new export is served without a restart.
      dev: true,
      single: true,
      setHeaders: (response) => {
        if (build === 'release') response.setHeader('Content-Security-Policy', OWN_ORIGIN_ONLY)
      },
    })
    await once(createServer(files).listen(stack.ports[build], LOOPBACK), 'listening')
  }
}
