import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { SEEDED } from '../../../test/core/arbitraries'
import { RECORD_SCHEMAS } from './records'
import { checkText, foldText, TEXT_LIMITS } from './text'

const { room, task, step } = RECORD_SCHEMAS
const FIELDS = { room: room.shape.name, task: task.shape.title, step: step.shape.text }
const serverTakes = (kind, text) => FIELDS[kind].safeParse(text).success

describe('typed text', () => {
  it('Split emoji: a title of 79 letters and a broom is taken whole by app and server', () => {
    const title = 'a'.repeat(79) + '🧹'
    expect(checkText(title, TEXT_LIMITS.task)).toEqual({ ok: true, text: title })
    expect(serverTakes('task', title)).toBe(true)
    expect(serverTakes('task', title.slice(0, 80))).toBe(false)
  })

  it.each([
    ['room', 40],
    ['task', 80],
    ['step', 120],
  ])('for a %s has room for %i code points, and says so', (kind, limit) => {
    for (const letter of ['a', '🧹']) {
      const [full, over] = [letter.repeat(limit), letter.repeat(limit + 1)]
      expect([serverTakes(kind, full), serverTakes(kind, over)]).toEqual([true, false])
      expect(checkText(full, TEXT_LIMITS[kind]).ok).toBe(true)
      expect(checkText(over, TEXT_LIMITS[kind]).problem).toContain(`${limit} characters`)
    }
  })

  it.each([
    '',
    '   ',
    '\n\t',
    '\u00A0\u3000',
    '\u200B\u200D',
    '\u3164',
    '\u2800',
    '\uFE0F',
    '\0',
    '\uD83E',
  ])('is empty when it is %j', (typed) => {
    expect(checkText(typed, 40)).toEqual({ ok: false, problem: 'Type a word or two first.' })
    expect(serverTakes('room', typed)).toBe(false)
  })

  it.each([
    '  Back hall  ',
    'Back\r\n\thall\n',
    '\u200B Back hall \u2060',
    '\u3164Back hall\u2800',
    'Back hall \uD83E',
  ])('is tidied from %j', (typed) => {
    expect(checkText(typed, 40)).toEqual({ ok: true, text: 'Back hall' })
  })

  it.each([
    '👨‍👩‍👧',
    'Den ❤️',
    '🏴󠁧󠁢󠁳󠁣󠁴󠁿',
    '1️⃣',
    '厨房',
    'آشپز\u200Cخانه',
    'Lazy, overdue pile!',
    '<b>Hall</b>',
  ])('stays as it is for %s', (typed) => {
    expect(checkText(typed, 40)).toEqual({ ok: true, text: typed })
  })

  it('is taken by the server whenever the app takes it', () => {
    const awkward = fc.constantFrom(
      ' ',
      '\n',
      '\u200B',
      '\uFEFF',
      '\uD83E',
      '\uDDF9',
      '\u0301',
      'e',
    )
    const unit = fc.oneof(awkward, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }))
    const property = fc.property(fc.string({ unit, maxLength: 50, size: 'max' }), (typed) => {
      const checked = checkText(typed, TEXT_LIMITS.room)
      fc.pre(checked.ok)
      expect(serverTakes('room', checked.text)).toBe(true)
      expect(checkText(checked.text, TEXT_LIMITS.room)).toEqual(checked)
    })
    fc.assert(property, { ...SEEDED, numRuns: 2000 })
  })

  it('compares without case, accents or spacing', () => {
    expect(foldText('  ZOË’S   Café ')).toBe("zoe's cafe")
  })
})
