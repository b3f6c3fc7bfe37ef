/** Taking turns and trying again, for saves and syncs alike. */

const FIRST_RETRY_MS = 2_000
const LONGEST_RETRY_MS = 300_000

/** Doubles with each failure. The jitter keeps devices from all returning at once after an outage. */
export function retryDelay(failures: number, random: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 - random / 2)
}

export type InTurn = <T>(job: () => Promise<T>) => Promise<T>

/** Runs jobs one at a time, in the order given, whether or not the earlier ones fail. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve()
  return (job) => {
    const result = last.then(job)
    last = result.catch(() => undefined)
    return result
  }
}

/** A job under way may have missed the latest changes, so all who ask share the run after it. */
export function shareNextTurn<Args extends unknown[], T>(
  inTurn: InTurn,
  job: (...args: Args) => Promise<T>,
): (...args: Args) => Promise<T> {
  let next: Promise<T> | undefined
  return (...args) =>
    (next ??= inTurn(() => {
      next = undefined
      return job(...args)
    }))
}
