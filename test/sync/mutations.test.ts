import { expect, it } from 'vitest'
import { firstFailure, MUTATIONS } from './simulation/mutations'

/** Most are caught on the first few seeds, and the search stops there. */
const MOST_SEEDS = 150

const CASES = MUTATIONS.map((mutation) => [mutation.without, mutation] as const)

it.each(CASES)('the simulation fails without %s', async (_, mutation) => {
  const failure = await firstFailure(mutation, MOST_SEEDS)
  expect(failure?.problem).toMatch(/^(lost|leaked|differs|stuck):/)
})
