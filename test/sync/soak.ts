/** `npm run soak -- [seeds] [first seed]` runs the simulation at length, and fails on any loss. */
import { fork } from 'node:child_process'
import { availableParallelism } from 'node:os'
import { addUp, simulate, type Outcome } from './simulation/simulate'

const FAILURES_SHOWN = 10
const PROCESSES = Math.ceil(availableParallelism() / 2)
const AS_WORKER = '--worker'

const [, script = '', ...args] = process.argv

async function work(seeds: number[]) {
  const outcomes: Outcome[] = []
  for (const seed of seeds) outcomes.push(await simulate(seed))
  process.send?.(outcomes)
}

/** A worker that throws, or hangs with nothing left to wait for, ends without its outcomes. */
function inWorker(seeds: number[]) {
  return new Promise<Outcome[]>((resolve) => {
    const worker = fork(script, [AS_WORKER])
    worker.once('message', resolve).once('close', () => resolve([]))
    worker.send(seeds)
  })
}

async function soak([count = 5_000, first = 1]: number[]) {
  if (![count, first].every((number) => Number.isInteger(number) && number > 0)) {
    console.error('Usage: npm run soak -- [seeds] [first seed]')
    return 2
  }
  console.log(`Running ${count} seeds in ${PROCESSES} processes`)
  const seeds = Array.from({ length: count }, (_, index) => first + index)
  const shares = Array.from({ length: PROCESSES }, (_, share) =>
    inWorker(seeds.filter((seed) => seed % PROCESSES === share)),
  )
  const outcomes = (await Promise.all(shares)).flat()
  const { failures, faults, savedEdits } = addUp(outcomes)
  console.table(Object.fromEntries(Object.entries(faults).sort()))
  for (const { seed, problems } of failures.slice(0, FAILURES_SHOWN)) {
    console.error(`Seed ${seed}, first of ${problems.length}: ${problems[0]}`)
  }
  console.log(`${outcomes.length} of ${count} seeds ran, with ${savedEdits} saved edits`)
  console.log(`${failures.length} seeds with problems`)
  return failures.length > 0 || outcomes.length < count ? 1 : 0
}

if (args[0] === AS_WORKER) process.once('message', (seeds) => void work(seeds as number[]))
else void soak(args.map(Number)).then((code) => (process.exitCode = code))
