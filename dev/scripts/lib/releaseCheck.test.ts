import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { findDevTraces, sampleLoginTexts } from './releaseCheck'

function tracesIn(text: string, sources: string[] = []): string[] {
  const folder = mkdtempSync(path.join(tmpdir(), 'sunpatch-release-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  mkdirSync(path.join(folder, 'android'))
  writeFileSync(path.join(folder, 'android/index.hbc'), `\xc6\x1f\0${text}\xff`, 'latin1')
  return findDevTraces({ folder, sources }, ['sam@example.com'])
}

it('passes a release that holds only the app and its libraries', () => {
  const sources = ['/mobile/index.ts', '/node_modules/expo/src/dev/tools.ts']
  expect(tracesIn('http://localhost connectAuthEmulator', sources)).toEqual([])
})

it.each(['demo-sunpatch', '127.0.0.1:9099', 'localhost:5001', 'sam@example.com'])(
  'finds %s inside bytecode',
  (text) => {
    expect(tracesIn(`before${text}after`)).toEqual([`android/index.hbc holds "${text}"`])
  },
)

it("knows the sample account's email and password", () => {
  expect(sampleLoginTexts()).toEqual([expect.stringContaining('@'), expect.any(String)])
})

it('finds a stand-in by where it comes from, whatever it is called', () => {
  expect(tracesIn('', ['/dev/app/store.ts', 'test/fakes/model.ts'])).toEqual([
    '/dev/app/store.ts is bundled',
    'test/fakes/model.ts is bundled',
  ])
})
