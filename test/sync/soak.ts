/** `npm run soak -- [seeds] [first seed]` runs the simulation at length, and fails on any loss. */
import { simulateMany } from './simulation/simulate'

const FAILURES_SHOWN = 10

async function soak([count = 5_000, first = 1]: number[]) {
  if (![count, first].every((number) => Number.isInteger(number) && number > 0)) {
    console.error('Usage: npm run soak -- [seeds] [first seed]')
    return 2
  }
  const { failures, faults, savedEdits } = await simulateMany(count, first)
  console.table(Object.fromEntries(Object.entries(faults).sort()))
  for (const { seed, problems } of failures.slice(0, FAILURES_SHOWN)) {
    console.error(`Seed ${seed}, first of ${problems.length}: ${problems[0]}`)
  }
  console.log(`${count} seeds, ${savedEdits} saved edits, ${failures.length} seeds with problems`)
  return failures.length > 0 ? 1 : 0
}

// Stays a failure if the simulation hangs and Node runs out of things to wait for.
process.exitCode = 1
void soak(process.argv.slice(2).map(Number)).then((code) => (process.exitCode = code))
