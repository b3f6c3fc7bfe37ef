/** A phone that uses the sync code as the app does. */
import { claimGuestData, dayOf, eraseReplica, GUEST, openReplica, startSync } from '@sunpatch/core'
import type { Replica, SyncLoop } from '@sunpatch/core'
import { HOUR, YEAR } from '../support/virtualTime'
import { AppRun, type Hardware } from './appRun'
import { isInvalid, randomEdit } from './edits'
import type { Edit } from './referee'
import type { World } from './world'

function isAllSynced(text: string) {
  const { rows }: { rows?: unknown[][] } = JSON.parse(text)
  return rows?.every(([, , , state]) => state === 0)
}

export class Phone implements Hardware {
  readonly disk = new Map<string, string>()
  readonly answered = new Set<string>()
  readonly erased = new Set<string>()
  capacity = Infinity
  clock = { error: 0 }
  online = true
  user?: string
  /** Absent while a home is being opened or erased. */
  replica?: Replica
  private loop?: SyncLoop
  private run: AppRun
  private unclaimed: Edit[] = []
  private timesFilled = 0

  constructor(
    private readonly world: World,
    readonly name: string,
  ) {
    this.run = new AppRun(world, this)
    this.setClock()
    void this.open()
  }

  setClock() {
    const { dice } = this.world
    const scale = dice.pick([0, 12 * HOUR, 10 * YEAR])
    this.clock = { error: dice.below(2 * scale) - scale }
    if (scale > 0) this.world.count(scale > YEAR ? 'clock years off' : 'clock hours off')
  }

  fillStorage() {
    this.capacity = this.run.storage.size + this.world.dice.pick([0, 60, 600])
    this.timesFilled += 1
  }

  /** Spares the shelves that hold unsynced work, which nothing could bring back. */
  damageShelf() {
    const synced = [...this.disk].filter(([, text]) => text.startsWith('{') && isAllSynced(text))
    const [key, text] = this.world.dice.pick(synced) ?? []
    if (!key || !this.world.strikes('damaged shelf', 0.5)) return
    this.disk.set(key, `?${text}`)
    this.restart()
  }

  edit() {
    const { replica, world, run } = this
    if (!replica) return
    const now = { at: run.now(), date: dayOf(run.now()), newId: world.newId }
    const deviceId = `${this.name.repeat(8)}-0000-4000-8000-000000000000`
    const edits = randomEdit(replica.home(), deviceId, now, world.dice).map((change) =>
      world.referee.number(change, this.name, replica, run.timeBounds(replica.owner)),
    )
    const changes = edits.map(({ change }) => change)
    if (changes.some(isInvalid)) world.count('invalid record')
    if (replica.owner === GUEST) this.unclaimed.push(...edits)
    replica.write(changes)
    void replica.saved().then((saved) => {
      if (!saved) world.count('full storage')
      for (const edit of edits) edit.saved = saved
    })
  }

  syncNow() {
    void this.loop?.syncNow()
  }

  restart() {
    this.run.kill()
    this.run = new AppRun(this.world, this)
    void this.open()
  }

  /** Signs out when there is no user. */
  switchTo(user: string | undefined) {
    if (!this.replica) return
    if (user !== this.user && !this.world.calm) this.world.count('account switch')
    this.user = user
    void this.open(this.replica.owner === GUEST ? this.replica : undefined)
  }

  private leave() {
    this.loop?.stop()
    this.loop = this.replica = undefined
  }

  private async open(openGuest?: Replica) {
    const { run, user } = this
    this.leave()
    const guest = openGuest ?? (await openReplica(run, GUEST))
    const replica = user ? await openReplica(run, user) : guest
    if (user) await this.claim(guest, replica)
    if (run !== this.run) return
    // Looking unpacks all history, so half of the launches go on without it.
    if (this.world.dice.chance(0.5)) this.world.referee.checkOpened(replica)
    this.replica = replica
    if (!user) return
    this.loop = startSync(run, replica, run.call, (phase) => {
      if (phase === 'accountGone') void this.erase(replica)
    })
  }

  /** Only a kill or full storage excuses leaving the guest's records for a later user. */
  private async claim(guest: Replica, account: Replica) {
    const { run, capacity, timesFilled } = this
    for (const edit of this.unclaimed) edit.heirs.add(account.owner)
    await claimGuestData(run, guest, account)
    if (capacity === Infinity && timesFilled === this.timesFilled) this.unclaimed = []
  }

  private async erase(replica: Replica) {
    const { run } = this
    this.leave()
    await eraseReplica(run, replica)
    if (run !== this.run) return
    this.erased.add(replica.owner)
    this.user = undefined
    await this.open()
  }
}
