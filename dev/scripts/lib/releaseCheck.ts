// Looks through a release for anything that belongs to development.
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { LOOPBACK, portsFor, PROJECT_ID } from '../../ports'
import { fromRoot } from './stack'

const { auth, firestore, functions } = portsFor(0)

/** A bare "localhost" proves nothing: React Native and the Firebase SDK mention it themselves. */
const EMULATOR_TEXTS = [
  PROJECT_ID,
  'EXPO_PUBLIC_EMULATOR_HOST',
  ...[auth, firestore, functions].flatMap((port) => [`${LOOPBACK}:${port}`, `localhost:${port}`]),
]

export type Release = {
  folder: string
  /** The files that were bundled, as paths from the repository's root. */
  sources: string[]
}

export function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
}

/** Every email and password written in dev/sample. */
export function sampleLoginTexts(): string[] {
  return filesUnder(fromRoot('dev/sample')).flatMap(
    (file) => readFileSync(file, 'utf8').match(/(?<=(?:email|password): ')[^']+/g) ?? [],
  )
}

/** One line for each stand-in, login or emulator address found. */
export function findDevTraces({ folder, sources }: Release, loginTexts: string[]): string[] {
  const standIns = sources.filter((source) => /^\/?(dev|test)\//.test(source))
  const texts = filesUnder(folder).flatMap((file) => {
    const bytes = readFileSync(file)
    return [...EMULATOR_TEXTS, ...loginTexts]
      .filter((text) => bytes.includes(text))
      .map((text) => `${path.relative(folder, file)} holds "${text}"`)
  })
  return [...new Set(standIns)].map((source) => `${source} is bundled`).concat(texts)
}
