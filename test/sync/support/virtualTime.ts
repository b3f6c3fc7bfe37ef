/** A clock that moves only when told to, and a random source that a seed repeats exactly. */

export const SECOND = 1_000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const YEAR = 365 * 24 * HOUR

const settle = () => new Promise((resolve) => setImmediate(resolve))

export class VirtualTime {
  now = Date.UTC(2026, 8, 15, 12)
  private timers: { at: number; run: () => void }[] = []

  after(ms: number, run: () => void) {
    const timer = { at: this.now + Math.ceil(ms), run }
    const later = this.timers.findIndex(({ at }) => at > timer.at)
    this.timers.splice(later < 0 ? this.timers.length : later, 0, timer)
    return () => void (this.timers = this.timers.filter((other) => other !== timer))
  }

  sleep(ms: number) {
    return new Promise<void>((resolve) => this.after(ms, resolve))
  }

  /** Runs every timer that falls due, and all the promises that each one sets off. */
  async pass(ms: number) {
    const end = this.now + ms
    await settle()
    for (let timer = this.timers[0]; timer && timer.at <= end; timer = this.timers[0]) {
      this.timers.shift()
      this.now = timer.at
      timer.run()
      await settle()
    }
    this.now = end
  }
}

export class Dice {
  constructor(private state: number) {}

  /** Mulberry32. */
  random = () => {
    this.state = (this.state + 0x6d2b79f5) | 0
    let mixed = Math.imul(this.state ^ (this.state >>> 15), this.state | 1)
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61)
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32
  }

  below(limit: number) {
    return Math.floor(this.random() * limit)
  }

  chance(share: number) {
    return this.random() < share
  }

  pick<T>(choices: readonly [T, ...T[]]): T
  pick<T>(choices: readonly T[]): T | undefined
  pick<T>(choices: readonly T[]) {
    return choices[this.below(choices.length)]
  }
}
