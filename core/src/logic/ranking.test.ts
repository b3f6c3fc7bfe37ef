import fc from 'fast-check'
import { expect, it } from 'vitest'
import { SEEDED } from '../../../test/core/arbitraries'
import { firstRanked } from './ranking'

it('gives the first few of a stable sort', () => {
  const byRank = (a, b) => a.rank - b.rank
  const property = fc.property(fc.array(fc.nat(5)), fc.nat(4), (ranks, count) => {
    const items = ranks.map((rank, place) => ({ rank, place }))
    expect(firstRanked(items, count, byRank)).toEqual([...items].sort(byRank).slice(0, count))
  })
  fc.assert(property, SEEDED)
})
