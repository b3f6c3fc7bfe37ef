/** Generated steps and homes for property tests. */
import fc from 'fast-check'
import { DEMANDS, MAX_IMPACT, MAX_STEP_MINUTES, QUICK_WINS } from '@sunpatch/core'
import { Person, type Size } from './person'

export const SEEDED = { seed: 1, numRuns: 200 }

const minutes = fc.integer({ min: 1, max: MAX_STEP_MINUTES })
const visualImpact = fc.integer({ min: 1, max: MAX_IMPACT })

/** The step sizes of each task. */
export const anyTasks = fc.array(fc.array(fc.tuple(minutes, visualImpact), { maxLength: 6 }), {
  maxLength: 5,
})

export const anyAvoid = fc.subarray([...DEMANDS])

/** Its words often repeat those of another step: the helper's, the user's or a built-in. */
export const anyHelperStep = fc.record({
  text: fc.oneof(
    fc.nat(20).map((number) => `Idea ${number}`),
    fc.constantFrom('Task0 1', 'TASK1 2', ...QUICK_WINS.slice(0, 2).map(({ text }) => text)),
  ),
  minutes,
  visualImpact,
})

export function personWith(tasks: readonly (readonly Size[])[]): Person {
  const person = new Person()
  tasks.forEach((sizes, index) => person.addTask(`Task${index}`, sizes))
  return person
}
