/** Devices that share a server and a clock, and fail only when a test makes them. */
import { claimGuestData, GUEST, openReplica, startSync } from '@sunpatch/core'
import type { CallServer, Change, Device, Replica, Row, SyncPhase } from '@sunpatch/core'
import { MemoryServer } from './memoryServer'
import { MemoryStorage } from './memoryStorage'
import { Dice, VirtualTime } from './virtualTime'

export const USER = 'robin'

export type TestDevice = Device & { storage: MemoryStorage }

export function household() {
  const time = new VirtualTime()
  const server = new MemoryServer(() => time.now)
  const { random } = new Dice(1)

  const newDevice = ({ disk = new Map<string, string>(), clockError = 0 } = {}): TestDevice => ({
    storage: new MemoryStorage(disk),
    now: () => time.now + clockError,
    random,
    after: (ms, run) => time.after(ms, run),
  })

  /** The next launch. It gets a copy of the disk, so the earlier run can no longer write to it. */
  const restart = (device: TestDevice) =>
    newDevice({ disk: new Map(device.storage.values), clockError: device.now() - time.now })

  /** One round, and the phase in which it ended. */
  async function syncOnce(device: Device, replica: Replica, call = server.as(replica.owner)) {
    let phase: SyncPhase | undefined
    const loop = startSync(device, replica, call, (next) => (phase = next))
    await loop.syncNow()
    loop.stop()
    await replica.saved()
    return phase
  }

  /** Opens an owner's records as the app does at launch and at sign-in. */
  async function open(device = newDevice(), owner = USER) {
    const guest = await openReplica(device, GUEST)
    const replica = owner === GUEST ? guest : await openReplica(device, owner)
    if (owner !== GUEST) await claimGuestData(device, guest, replica)
    return {
      device,
      replica,
      sync: (call?: CallServer) => syncOnce(device, replica, call),
      save(changes: readonly Change[]) {
        replica.write(changes)
        return replica.saved()
      },
    }
  }

  /** A device that has heard from the server, and has then synced these changes. */
  async function synced(changes: readonly Change[] = [], device = newDevice()) {
    const app = await open(device)
    await app.sync()
    app.replica.write(changes)
    await app.sync()
    return app
  }

  /** The rows of each push so far. */
  const pushes = () =>
    server.calls
      .filter(({ name }) => name === 'syncPush')
      .map(({ body }) => (JSON.parse(body) as { rows: Row[] }).rows)

  return { time, server, newDevice, restart, open, synced, pushes }
}
