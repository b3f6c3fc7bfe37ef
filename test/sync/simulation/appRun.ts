/** One run of the app, from launch to kill: the device and the server as the sync code sees them. */
import type { CallServer, Device } from '@sunpatch/core'
import { callError, encodeForWire } from '../support/memoryServer'
import { MemoryStorage } from '../support/memoryStorage'
import { SECOND } from '../support/virtualTime'
import type { TimeBounds } from './referee'
import type { World } from './world'

/** What outlasts a run. */
export interface Hardware {
  disk: Map<string, string>
  capacity: number
  /** Replaced whenever the clock is set. */
  clock: { error: number }
  online: boolean
  user?: string
  /** The users for whom the server has ever answered. */
  answered: Set<string>
}

const never = () => new Promise<never>(() => {})

export class AppRun implements Device {
  readonly storage: MemoryStorage
  private alive = true
  private readonly writesUnderWay = new Set<() => void>()
  private readonly lastReply = new Map<string, { clock: object; roundTrip: number }>()

  constructor(
    private readonly world: World,
    private readonly hardware: Hardware,
  ) {
    this.storage = new MemoryStorage(hardware.disk)
    this.storage.gate = (call) =>
      new Promise((resolve) => {
        const finish = () => {
          this.writesUnderWay.delete(finish)
          this.storage.capacity = hardware.capacity
          resolve()
        }
        if (call === 'setItem' || call === 'multiRemove') this.writesUnderWay.add(finish)
        this.after(world.dice.below(world.strikes('slow disk', 0.03) ? 3 * SECOND : 30), finish)
      })
  }

  now() {
    return this.world.time.now + this.hardware.clock.error
  }

  random() {
    return this.world.dice.random()
  }

  after(ms: number, run: () => void) {
    return this.world.time.after(ms, () => this.alive && run())
  }

  /** A write that is under way may or may not reach the disk. Nothing else happens afterwards. */
  kill() {
    this.alive = false
    this.world.count(this.writesUnderWay.size > 0 ? 'kill in mid-save' : 'kill')
    for (const finish of [...this.writesUnderWay]) if (this.world.dice.chance(0.5)) finish()
  }

  call = (async (name, request) => {
    const { time, dice } = this.world
    const { clock } = this.hardware
    const [body, sentAt] = [encodeForWire(request), time.now]
    // The SDK fetches the token after the call is made, by when it may be another user's.
    await new Promise<void>((resolve) => this.after(dice.below(100), resolve))
    if (!this.hardware.online) throw callError('internal')
    const reply = await this.world
      .send(this.hardware.user, name, body)
      .finally(() => (this.alive ? undefined : never()))
    this.hardware.answered.add(request.userId)
    this.lastReply.set(request.userId, { clock, roundTrip: time.now - sentAt })
    return reply
  }) as CallServer

  timeBounds(owner: string): TimeBounds {
    const { now } = this.world.time
    const reply = this.lastReply.get(owner)
    if (reply?.clock === this.hardware.clock) {
      return { earliest: now - reply.roundTrip, latest: now + reply.roundTrip }
    }
    return { earliest: 0, latest: this.hardware.answered.has(owner) ? Infinity : 0 }
  }
}
