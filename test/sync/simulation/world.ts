/** What the phones of one run share: time, chance, the server, the network to it, the referee. */
import type { FunctionName } from '@sunpatch/core'
import { callError, MemoryServer } from '../support/memoryServer'
import { idOf } from '../support/records'
import { Dice, MINUTE, SECOND, VirtualTime } from '../support/virtualTime'
import { UNWELCOME_NAME } from './edits'
import { Referee } from './referee'

export class World {
  readonly time = new VirtualTime()
  readonly server = new MemoryServer(() => this.time.now)
  readonly referee = new Referee()
  readonly dice: Dice
  /** How often each fault struck. */
  readonly faults: Record<string, number> = {}
  calm = false
  private ids = 0

  constructor(seed: number) {
    this.dice = new Dice(seed)
  }

  newId = () => idOf(this.ids++)

  count(fault: string) {
    this.faults[fault] = (this.faults[fault] ?? 0) + 1
  }

  strikes(fault: string, share: number) {
    const struck = !this.calm && this.dice.chance(share)
    if (struck) this.count(fault)
    return struck
  }

  async send(token: string | undefined, name: FunctionName, body: string) {
    const arrive = () => this.arrive(token, name, body)
    if (this.strikes('repeated request', 0.1)) {
      this.time.after(this.dice.below(2 * MINUTE), () => void arrive().catch(() => {}))
    }
    await this.travel('request')
    const reply = await arrive()
    await this.travel('reply')
    return reply
  }

  private async travel(message: string) {
    const longest = this.strikes(`late ${message}`, 0.05) ? 30 * SECOND : 200
    await this.time.sleep(this.dice.below(longest))
    if (this.strikes(`dropped ${message}`, 0.07)) throw callError('internal')
  }

  private async arrive(token: string | undefined, name: FunctionName, body: string) {
    const reply = await this.server.handle(token, name, body.replaceAll(UNWELCOME_NAME, ''))
    if (token && name === 'syncPush') this.referee.checkServer(token, this.server.rowsOf(token))
    return reply
  }
}
