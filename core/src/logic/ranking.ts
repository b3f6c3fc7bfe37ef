/** The first few of a sorted list, found in one pass. Screens ask for them after every tick. */
export function firstRanked<T>(
  items: readonly T[],
  count: number,
  compare: (a: T, b: T) => number,
): T[] {
  let best: T[] = []
  for (const item of items) {
    const last = best[count - 1]
    if (last === undefined || compare(item, last) < 0) {
      best = [...best, item].sort(compare).slice(0, count)
    }
  }
  return best
}
