import { readdirSync, readFileSync } from 'node:fs'
import { join, sep } from 'node:path'
import { describe, expect, it } from 'vitest'
import { findUnkindWording } from '@sunpatch/core'
import { readWording } from './readWording'

const ROOT = join(import.meta.dirname, '../..')

/** Lists of words to look for or to forbid, which nobody is shown. */
const VOCABULARY = 'core/src/data/vocabulary/'

/** The fewest phrases of three words or more that each place is known to hold. */
const PLACES = {
  'mobile/src': 150,
  'mobile/app.json': 3,
  'core/src/data': 2000,
  'core/src/logic': 3,
  'core/src/domain': 3,
}

function filesIn(place) {
  if (place.endsWith('.json')) return [place]
  return readdirSync(join(ROOT, place), { recursive: true })
    .map((name) => `${place}/${name.replaceAll(sep, '/')}`)
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path) && !path.startsWith(VOCABULARY))
}

function wordingIn(place) {
  return filesIn(place).flatMap((path) =>
    readWording(path, readFileSync(join(ROOT, path), 'utf8')).map((found) => ({ path, ...found })),
  )
}

/** Here the app speaks of itself, not of the user: a question, and the terms' disclaimer. */
const ABOUT_THE_APP = /How should I sound\?|does not diagnose/g

function isUnkind({ text }) {
  return findUnkindWording(text.replace(ABOUT_THE_APP, '')) !== null || /[!！‼⁉]/.test(text)
}

describe.each(Object.entries(PLACES))('the wording in %s', (place, fewest) => {
  const wording = wordingIn(place)

  it('is there to be read', () => {
    const phrases = wording.filter(({ text }) => text.split(' ').length >= 3)
    expect(phrases.length).toBeGreaterThanOrEqual(fewest)
  })

  it('is kind, and has no exclamation marks', () => {
    expect(
      wording.filter(isUnkind).map(({ path, line, text }) => `${path}:${line} ${text}`),
    ).toEqual([])
  })
})

describe('the reader', () => {
  const unkindIn = (name, source) =>
    readWording(name, source)
      .filter(isUnkind)
      .map(({ text }) => text)

  it('sees strings, templates, attributes, JSX text and JSON', () => {
    const source = [
      "const title = 'Overdue'",
      'const count = `You missed ${days} days, ${`lazy`}`',
      'const view = <Words label="Keep your streak">Well done!</Words>',
    ].join('\n')
    expect(unkindIn('View.tsx', source)).toEqual([
      'Overdue',
      'You missed 3 days, 3',
      'lazy',
      'Keep your streak',
      'Well done!',
    ])
    expect(unkindIn('app.json', '{ "plugins": [{ "why": "You should" }] }')).toEqual(['You should'])
  })

  it('leaves out comments, code, error codes and search synonyms', () => {
    const source = [
      "import { failed } from './failed' // It failed!",
      "const offline = !failed && code !== 'auth/network-request-failed'",
      "const task = { alsoCalled: ['filthy oven'] }",
    ].join('\n')
    expect(unkindIn('task.ts', source)).toEqual([])
  })
})
