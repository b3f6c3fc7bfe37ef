import { describe, expect, it } from 'vitest'
import { travelTo } from '../../../test/core/person'
import { uuid } from '../domain/values'
import { dayOf, daysBetween, idForDay, mondayOf, shiftDay } from './days'

describe('calendar days', () => {
  it('Short day: at 00:30 on 30 March in Berlin, yesterday is the 29th', () => {
    travelTo('Europe/Berlin')
    const today = dayOf(Date.parse('2026-03-30T00:30+02:00'))
    expect([today, shiftDay(today, -1)]).toEqual(['2026-03-30', '2026-03-29'])
  })

  it.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
    'counts every day of a leap year once in %s',
    (zone) => {
      travelTo(zone)
      for (let count = 0; count <= 366; count++) {
        const date = new Date(Date.UTC(2028, 0, 1 + count)).toISOString().slice(0, 10)
        expect(shiftDay('2028-01-01', count)).toBe(date)
        expect(daysBetween('2028-01-01', date)).toBe(count)
      }
    },
  )

  it('starts weeks on Monday', () => {
    const mondays = ['2026-09-13', '2026-09-14', '2026-09-20'].map(mondayOf)
    expect(mondays).toEqual(['2026-09-07', '2026-09-14', '2026-09-14'])
  })

  it('gives each day an id of its own that can be stored', () => {
    const base = '3b241101-e2bb-4255-8caf-4136c566a962'
    const [monday, tuesday] = ['2026-09-14', '2026-09-15'].map((date) => idForDay(base, date))
    expect(uuid.parse(monday)).not.toBe(uuid.parse(tuesday))
  })
})
