import { describe, expect, it } from 'vitest'
import { DAY } from '../../../test/core/person'
import { agePremium, cachePremium, hasPremium, premiumCacheSchema } from './premiumCache'

const NOW = Date.parse('2026-09-14T10:00Z')

function cached(daysLeft, deviceTime = NOW) {
  const expiresAt = NOW + daysLeft * DAY
  const entitlement = { productId: 'annual', originalTransactionId: '1', expiresAt, inTrial: false }
  return premiumCacheSchema.parse(cachePremium(entitlement, NOW, deviceTime))
}

describe('the premium cache', () => {
  it('grants nothing without a subscription in force', () => {
    const caches = [undefined, cachePremium(null, NOW, NOW), cached(-1)]
    expect(caches.map((cache) => hasPremium(cache, NOW))).toEqual([false, false, false])
  })

  describe.each([0, -365, 365])('on a device whose clock is %i days off', (daysOff) => {
    const start = NOW + daysOff * DAY

    it('is trusted for 7 days', () => {
      expect(hasPremium(cached(300, start), start + 7 * DAY)).toBe(true)
      expect(hasPremium(cached(300, start), start + 7 * DAY + 1)).toBe(false)
    })

    it('is never trusted past the end of the subscription', () => {
      expect(hasPremium(cached(2, start), start + 2 * DAY - 1)).toBe(true)
      expect(hasPremium(cached(2, start), start + 2 * DAY)).toBe(false)
    })
  })

  it('is not extended by turning the clock back', () => {
    const turnedBack = [6 * DAY, 5.5 * DAY].reduce(
      (cache, ms) => agePremium(cache, NOW + ms),
      cached(300),
    )
    expect(hasPremium(turnedBack, NOW + 6.5 * DAY + 1)).toBe(false)
  })

  it.each([2, 300])('is not revived by turning the clock back, with %i days paid', (daysLeft) => {
    const lapsed = agePremium(cached(daysLeft), NOW + Math.min(daysLeft, 8) * DAY)
    expect([NOW + DAY, NOW, NOW - DAY].filter((at) => hasPremium(lapsed, at))).toEqual([])
  })

  it('outlasts a small correction of the clock', () => {
    expect(hasPremium(cached(300), NOW - 60_000)).toBe(true)
  })
})
