/** Opening an owner's replica, handing the guest's to an account, and erasing one. */
import type { KeyValueStore } from '../ports/storage'
import { Folder } from './folder'
import { claimKey, isClaimed, numbersUnder, prefixesClaimedBy, removeKeys } from './keys'
import { RecordTable } from './recordTable'
import { DeviceReplica } from './replica'
import { IF_ABSENT } from './stamps'
import { takeTurns, type InTurn } from './timing'
import { GUEST, type Device, type Replica } from './types'

/** An owner has one replica, so saves still queued at sign-out are there at the next sign-in. */
interface Registry {
  open: Map<string, DeviceReplica>
  inTurn: InTurn
}

const registries = new WeakMap<KeyValueStore, Registry>()

function registryOf({ storage }: Device): Registry {
  const registry = registries.get(storage) ?? { open: new Map(), inTurn: takeTurns() }
  registries.set(storage, registry)
  return registry
}

/** Reads storage afresh on every call, and rejects if it cannot. */
export function openReplica(device: Device, owner: string): Promise<Replica> {
  const { open, inTurn } = registryOf(device)
  return inTurn(async () => {
    const earlier = open.get(owner)
    const replica = earlier && !earlier.store.closed ? earlier : new DeviceReplica(device, owner)
    await replica.store.load()
    open.set(owner, replica)
    return replica
  })
}

/** Takes only what the account lacks, here and on the server, so doing it twice changes nothing. */
function adopt(account: DeviceReplica, records: RecordTable): void {
  for (const entry of records.all()) {
    if (!account.store.table.find(entry)) account.store.put({ ...entry, ...IF_ABSENT }, entry.state)
  }
  account.announce()
}

/** The claim goes last, or what a kill left behind would pass to the next user. */
async function clear(
  storage: KeyValueStore,
  prefix: string,
  owner: string,
  keep: readonly string[] = [],
): Promise<void> {
  const keys = numbersUnder(await storage.getAllKeys(), prefix).map((number) => prefix + number)
  await removeKeys(
    storage,
    keys.filter((key) => !keep.includes(key)),
  )
  if (keep.length === 0) await removeKeys(storage, [claimKey(prefix, owner)])
}

async function stakeClaim(
  storage: KeyValueStore,
  { store }: DeviceReplica,
  account: DeviceReplica,
): Promise<void> {
  if (store.values.size === 0 && store.table.all().length === 0) return
  await store.queue.flush()
  const { prefix } = store.folder
  if (!isClaimed(await storage.getAllKeys(), prefix)) {
    await storage.setItem(claimKey(prefix, account.owner), '1')
    adopt(account, store.table)
  }
  await store.close()
}

/**
 * Gives the signed-out records to an account: claimed, copied, then cleared. Where storage refuses
 * a step, everything stays as it stands for the next call, and signing in goes ahead.
 */
export function claimGuestData(device: Device, guest: Replica, account: Replica): Promise<void> {
  const { storage } = device
  return registryOf(device).inTurn(async () => {
    const [from, to] = [DeviceReplica.of(guest), DeviceReplica.of(account)]
    if (from.owner !== GUEST || to.owner === GUEST) {
      throw new TypeError('Needs the guest, then an account.')
    }
    if (to.store.closed) return
    await stakeClaim(storage, from, to).catch(() => undefined)
    await finishClaims(storage, to).catch(() => undefined)
  })
}

async function finishClaims(storage: KeyValueStore, account: DeviceReplica): Promise<void> {
  const keys = await storage.getAllKeys()
  for (const prefix of prefixesClaimedBy(keys, account.owner)) {
    const folder = await new Folder(storage, prefix).read(keys)
    adopt(account, new RecordTable(folder))
    if (await account.saved()) await clear(storage, prefix, account.owner, folder.setAside)
  }
}

/** Removes all that the owner has on this device. The replica is then empty, and ignores writes. */
export function eraseReplica(device: Device, replica: Replica): Promise<void> {
  const { storage } = device
  return registryOf(device).inTurn(async () => {
    const { store, owner } = DeviceReplica.of(replica)
    await store.close()
    const claimed = prefixesClaimedBy(await storage.getAllKeys(), owner)
    for (const prefix of [...claimed, store.folder.prefix]) await clear(storage, prefix, owner)
  })
}
