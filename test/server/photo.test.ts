import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { PHOTO_BYTES_LIMIT } from '@sunpatch/core'
import { warn } from 'firebase-functions/logger'
import { beforeEach, expect, test, vi } from 'vitest'
import { chosenStack, TEST_OFFSET } from '../../dev/scripts/lib/stack'
import type { Account } from '../support/accounts'
import { call, makePremiumUser } from '../support/accounts'
import { documentsMentioning, switchModelFor, userDocumentOf } from '../support/firestore'
import { completion, startModelServer } from './support/modelServer'
import { UNAVAILABLE } from './support/replies'
import { photoOf } from './support/requests'

vi.mock('firebase-functions/logger')

let user: Account
beforeEach(async () => {
  user = await makePremiumUser()
  vi.clearAllMocks()
})

const scan = (photo: string, server = call) => server(user, 'aiScan', { avoid: [], photo })

function emulatorLogs() {
  const { buildDir } = chosenStack(TEST_OFFSET)
  const logs = readdirSync(buildDir).filter((name) => name.endsWith('.log'))
  return logs.map((name) => readFileSync(path.join(buildDir, name), 'utf8')).join('\n')
}

test.each([
  ['a JPEG of 2 MB', photoOf(PHOTO_BYTES_LIMIT)],
  ['a PNG', photoOf(30_000, '89504e470d0a1a0a')],
  ['a WebP', photoOf(30_000, '524946462875000057454250')],
])('%s is taken', async (_, photo) => {
  expect(await scan(photo)).toMatchObject({ ok: true, found: { startHere: expect.any(String) } })
})

test.each([
  ['a JPEG one byte over 2 MB', photoOf(PHOTO_BYTES_LIMIT + 1)],
  ['a JPEG of 3 MB', photoOf(3 * 1024 * 1024)],
  ['a PDF', photoOf(30_000, '25504446')],
  ['a sound file', photoOf(30_000, '524946462875000057415645')],
  ['text that only begins as base64', '/9j/4AAQ and then some words'],
])('%s is refused before the quota is touched', async (_, photo) => {
  await expect(scan(photo)).rejects.toMatchObject({ code: 'functions/invalid-argument' })
  expect(await userDocumentOf(user)).not.toHaveProperty('aiCalls')
})

test('no byte of a photo is in Firestore or a log, whether the scan works or not', async () => {
  const photo = photoOf()
  const failuresLogged = () => emulatorLogs().split('An AI job gave no answer').length
  const loggedBefore = failuresLogged()

  expect(await scan(photo)).toMatchObject({ ok: true })
  await expect(scan(`${photo}?`)).rejects.toMatchObject({ code: 'functions/invalid-argument' })
  await switchModelFor(user, 'fail')
  expect(await scan(photo)).toEqual(UNAVAILABLE)
  await expect.poll(failuresLogged, { timeout: 30_000 }).toBeGreaterThan(loggedBefore)

  for (const piece of [photo.slice(0, 20), photo.slice(20_000, 20_020), photo.slice(-20)]) {
    expect(emulatorLogs().includes(piece)).toBe(false)
    expect(await documentsMentioning(piece)).toEqual([])
  }
})

test.each<[string, number, (photo: string) => string, string]>([
  ['an error', 400, (photo) => photo, 'The model server replied 400'],
  ['a body that is not JSON', 200, (photo) => photo, 'SyntaxError'],
  ['its answer', 200, (photo) => completion(JSON.stringify({ found: photo })), 'ZodError'],
])('a photo that the model server echoes in %s is not logged', async (_, status, echo, cause) => {
  const photo = photoOf()
  const server = await startModelServer((response) => response.writeHead(status).end(echo(photo)))
  expect(await scan(photo, server.call)).toEqual(UNAVAILABLE)
  expect(vi.mocked(warn).mock.calls).toEqual([
    ['An AI job gave no answer', { job: 'aiScan', cause }],
  ])
})
