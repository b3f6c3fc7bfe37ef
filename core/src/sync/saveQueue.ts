/** One owner's saves, stored strictly in order: whatever a kill leaves is how things once stood. */
import { placeOf, type Save } from './folder'
import { retryDelay, shareNextTurn, takeTurns } from './timing'
import type { Device } from './types'

interface Target {
  /** False if the saves were not stored because the queue has been rebuilt. */
  store(saves: readonly Save[]): Promise<boolean>
  /** `blocked` may have changed. */
  onSettled(): void
}

export class SaveQueue {
  /** Runs a job while no save is under way. */
  readonly inTurn = takeTurns()
  /** True once everything is stored; false if the device refuses, and then it is tried later. */
  readonly flush = shareNextTurn(this.inTurn, () => this.storeAll())
  private readonly pending: Save[] = []
  private failures = 0
  private cancelRetry?: () => void

  constructor(
    private readonly device: Device,
    private readonly target: Target,
  ) {}

  get blocked(): boolean {
    return this.failures > 0 && this.pending.length > 0
  }

  add(save: Save): void {
    this.pending.push(save)
    void this.flush()
  }

  /** Empties the queue, and gives what was not stored. */
  takeAll(): Save[] {
    this.cancelRetry?.()
    return this.pending.splice(0)
  }

  private async storeAll(): Promise<boolean> {
    this.cancelRetry?.()
    try {
      while (this.pending.length > 0) await this.storeNext()
      this.failures = 0
    } catch {
      this.failures += 1
      const delay = retryDelay(this.failures, this.device.random())
      this.cancelRetry = this.device.after(delay, () => void this.flush())
    }
    this.target.onSettled()
    return this.failures === 0
  }

  /** Only neighbours share a write, or a later save would overtake an earlier one. */
  private async storeNext(): Promise<void> {
    const place = placeOf(this.pending[0] as Save)
    const end = this.pending.findIndex((save) => placeOf(save) !== place)
    const saves = this.pending.slice(0, end < 0 ? undefined : end)
    if (await this.target.store(saves)) this.pending.splice(0, saves.length)
  }
}
