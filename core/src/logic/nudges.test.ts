import fc from 'fast-check'
import { afterEach, describe, expect, it, vi } from 'vitest'
import { NUDGE_PHRASES } from '../data/phrases'
import type { Nudge } from '../ports/reminders'
import { dayOf } from './days'
import { isQuiet, lastNudgeAt, planNudges } from './nudges'

const NIGHT = { start: '22:00', end: '08:00' }
const MINUTE = 60_000

const travelTo = (zone: string) => vi.stubEnv('TZ', zone)
const clockAt = (at: number) => new Date(at).toTimeString().slice(0, 5)
const plan = (now: string, rest: Partial<Parameters<typeof planNudges>[0]> = {}) =>
  planNudges({
    times: ['18:00'],
    quietHours: NIGHT,
    voice: 'soft',
    now: Date.parse(now),
    lastNudge: null,
    ...rest,
  })

afterEach(() => vi.unstubAllEnvs())

describe('isQuiet', () => {
  it('wraps midnight, from the start up to the end', () => {
    const times = ['21:59', '22:00', '00:00', '07:59', '08:00']
    expect(times.filter((time) => isQuiet(time, NIGHT))).toEqual(['22:00', '00:00', '07:59'])
  })

  it('works within a day, and is never quiet when both ends are the same', () => {
    expect(isQuiet('13:30', { start: '13:00', end: '15:00' })).toBe(true)
    expect(isQuiet('16:00', { start: '13:00', end: '15:00' })).toBe(false)
    expect(isQuiet('13:00', { start: '13:00', end: '13:00' })).toBe(false)
  })
})

describe('planNudges', () => {
  it('lets the times that are not quiet take turns, one a day', () => {
    const nudges = plan('2026-09-15T00:00', { times: ['18:00', '23:00', '09:00'] })
    expect(new Set(nudges.map((nudge) => nudge.date)).size).toBe(30)
    expect(new Set(nudges.map((nudge) => nudge.time))).toEqual(new Set(['09:00', '18:00']))
    expect(nudges.filter((nudge, i) => nudge.time === nudges[i + 1]?.time)).toEqual([])
  })

  it('plans nothing without a time outside quiet hours', () => {
    expect(plan('2026-09-15T12:00', { times: [] })).toEqual([])
    expect(plan('2026-09-15T12:00', { times: ['23:00', '06:00'] })).toEqual([])
  })

  it('uses every phrase of the voice before it repeats one', () => {
    const words = plan('2026-09-15T00:00', { voice: 'playful' }).map((nudge) => nudge.words)
    expect(words.slice(0, NUDGE_PHRASES.playful.length).sort()).toEqual(
      [...NUDGE_PHRASES.playful].sort(),
    )
  })

  it('gives a day the same time and words when planned again', () => {
    const first = plan('2026-09-15T00:00', { times: ['09:00', '13:00', '18:00'] })
    const again = plan('2026-09-19T00:00', { times: ['18:00', '09:00', '13:00'] })
    expect(again.slice(0, 26)).toEqual(first.slice(4))
  })

  it('gives no second nudge when the time is moved later that day', () => {
    const planned = plan('2026-09-15T08:00', { times: ['09:00'] })
    const lastNudge = lastNudgeAt(Date.parse('2026-09-15T10:00'), { lastNudge: null, planned })
    expect(plan('2026-09-15T10:00')[0]?.date).toBe('2026-09-15')
    expect(plan('2026-09-15T10:00', { lastNudge })[0]?.date).toBe('2026-09-16')
  })

  it('Clock change: a nudge stays at 18:00 in Berlin', () => {
    travelTo('Europe/Berlin')
    expect(plan('2026-10-24T12:00').slice(0, 2)).toMatchObject([
      { date: '2026-10-24', time: '18:00', at: Date.parse('2026-10-24T16:00Z') },
      { date: '2026-10-25', time: '18:00', at: Date.parse('2026-10-25T17:00Z') },
    ])
  })

  it('moves a time that the clocks skip, unless that lands in quiet hours', () => {
    travelTo('Europe/Berlin')
    const firstWith = (start: string) =>
      plan('2026-03-29T00:00', { times: ['02:30'], quietHours: { start, end: '08:00' } })[0]
    expect(firstWith('04:00')).toMatchObject({ date: '2026-03-29', time: '03:30' })
    expect(firstWith('03:00')).toMatchObject({ date: '2026-03-30', time: '02:30' })
  })

  it('is not silenced by a nudge from a clock that was a year fast', () => {
    const [lastNudge] = plan('2027-09-15T12:00')
    expect(plan('2026-09-15T12:00', { lastNudge })).toHaveLength(30)
  })

  it('nudges at most once a day and never in quiet hours, whatever changes', () => {
    const time = fc
      .tuple(fc.oneof(fc.nat(3), fc.nat(23)), fc.constantFrom('00', '15', '30', '59'))
      .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`)
    const zone = fc.constantFrom(
      'Europe/Berlin',
      'America/Los_Angeles',
      'America/Santiago',
      'America/Nuuk',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    )
    const change = fc.record({
      newZone: fc.option(zone, { freq: 2 }),
      times: fc.array(time, { maxLength: 6 }),
      quietHours: fc.record({ start: time, end: time }),
      minutesKept: fc.oneof(fc.nat(600), fc.nat(5000)),
    })
    const eveOfClockChange = fc.constantFrom(
      '03-06',
      '03-27',
      '04-03',
      '09-04',
      '10-02',
      '10-23',
      '10-30',
    )
    let nudgesSeen = 0

    fc.assert(
      fc.property(
        zone,
        eveOfClockChange,
        fc.array(change, { minLength: 4 }),
        (home, eve, changes) => {
          travelTo(home)
          let now = Date.parse(`2026-${eve}T00:00Z`)
          let lastNudge: Nudge | null = null
          const delivered: { at: number; day: string }[] = []
          for (const { newZone, times, quietHours, minutesKept } of changes) {
            if (newZone) travelTo(newZone)
            const planned = planNudges({ times, quietHours, voice: 'plain', now, lastNudge })
            expect(
              planned.filter(({ at }) => at <= now || isQuiet(clockAt(at), quietHours)),
            ).toEqual([])
            now += minutesKept * MINUTE
            for (const { at } of planned.filter((nudge) => nudge.at <= now)) {
              expect(delivered.map(({ day }) => day)).not.toContain(dayOf(at))
              expect(dayOf(delivered.at(-1)?.at ?? 0)).not.toBe(dayOf(at))
              delivered.push({ at, day: dayOf(at) })
            }
            lastNudge = lastNudgeAt(now, { lastNudge, planned })
          }
          nudgesSeen += delivered.length
        },
      ),
      { seed: 20260915, numRuns: 300 },
    )
    expect(nudgesSeen).toBeGreaterThan(500)
  }, 60_000)
})

describe('lastNudgeAt', () => {
  it('is the latest planned nudge that has arrived, else the one carried over', () => {
    const [carried = null, ...planned] = plan('2026-09-14T12:00')
    const previous = { lastNudge: carried, planned }
    expect(lastNudgeAt(Date.parse('2026-09-15T17:59'), previous)?.date).toBe('2026-09-14')
    expect(lastNudgeAt(Date.parse('2026-09-17T18:00'), previous)?.date).toBe('2026-09-17')
  })
})
