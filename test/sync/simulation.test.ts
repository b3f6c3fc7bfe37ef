import { describe, expect, it } from 'vitest'
import { addUp, simulate } from './simulation/simulate'

const SEEDS = 20

describe('three phones and two users in a storm of faults', () => {
  it('converge, lose no saved edit and leak nothing', async () => {
    const outcomes = []
    for (let seed = 1; seed <= SEEDS; seed++) outcomes.push(await simulate(seed))
    const { failures, faults, savedEdits } = addUp(outcomes)

    expect(failures).toEqual([])
    expect(savedEdits).toBeGreaterThan(100 * SEEDS)
    expect(Object.keys(faults).sort()).toEqual([
      'account deletion',
      'account switch',
      'clock hours off',
      'clock years off',
      'damaged shelf',
      'dropped reply',
      'dropped request',
      'full storage',
      'invalid record',
      'kill',
      'kill in mid-save',
      'late reply',
      'late request',
      'repeated request',
      'slow disk',
    ])
  })

  it('do exactly the same for the same seed', async () => {
    expect(await simulate(7)).toEqual(await simulate(7))
  })
})
