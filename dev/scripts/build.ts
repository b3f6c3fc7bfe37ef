// npm run build [-- app | functions]: makes the release, and checks that nothing of dev/ is in it.
import path from 'node:path'
import { buildApp, buildFunctions, measureApp } from './lib/release'
import { findDevTraces, sampleLoginTexts, type Release } from './lib/releaseCheck'
import { PlainError, runScript } from './lib/script'
import { fromRoot } from './lib/stack'

function requireClean(release: Release): void {
  const folder = path.relative(fromRoot(), release.folder)
  const traces = findDevTraces(release, sampleLoginTexts())
  if (traces.length > 0) throw new PlainError([`${folder} cannot ship:`, ...traces].join('\n  '))
  console.log(`${folder} holds no stand-in, sample login or emulator address.`)
}

runScript(async () => {
  const only = process.argv[2]
  if (only && only !== 'app' && only !== 'functions') {
    throw new PlainError('Name "app" or "functions", or nothing to build both.')
  }
  if (only !== 'app') requireClean(await buildFunctions())
  if (only === 'functions') return

  console.log('Building the app for iOS, Android and web. This takes a few minutes.')
  requireClean(await buildApp())
  const { androidBytecode, firstWebScriptsGzip } = measureApp()
  console.log(`Android bytecode: ${(androidBytecode / 1e6).toFixed(2)} MB`)
  console.log(`First web JS, gzip: ${Math.round(firstWebScriptsGzip / 1e3)} kB`)
})
