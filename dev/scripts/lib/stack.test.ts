import { afterEach, expect, it, vi } from 'vitest'
import { portsFor } from '../../ports'
import { devProject, metroCacheDir } from './expoSettings'
import { THIS_COMPUTER } from './network'
import { chosenStack, stackAt, TEST_OFFSET } from './stack'

afterEach(() => vi.unstubAllEnvs())

it('uses the usual ports when no offset is set', () => {
  vi.stubEnv('SUNPATCH_PORT_OFFSET', undefined)
  const usual = { app: 8081, auth: 9099, firestore: 8080, functions: 5001 }
  expect(chosenStack().ports).toMatchObject(usual)
})

it('lets the setting move tests to any offset, 0 included', () => {
  vi.stubEnv('SUNPATCH_PORT_OFFSET', '0')
  expect(chosenStack(TEST_OFFSET).offset).toBe(0)
})

it.each(['ten', '-100', '1.5', '60000'])('refuses the offset %s', (offset) => {
  vi.stubEnv('SUNPATCH_PORT_OFFSET', offset)
  expect(() => chosenStack()).toThrow('must be a whole number')
})

it('shares no port between stacks a multiple of 100 apart', () => {
  const ports = Array.from({ length: 100 }, (_, n) => Object.values(portsFor(n * 100))).flat()
  expect(new Set(ports).size).toBe(ports.length)
})

it('shares no folder between development and tests', () => {
  const folders = [stackAt(0), stackAt(TEST_OFFSET)].flatMap((stack) => [
    stack.buildDir,
    stack.dataDir,
    metroCacheDir(devProject(stack, THIS_COMPUTER)),
  ])
  expect(new Set(folders).size).toBe(folders.length)
})
