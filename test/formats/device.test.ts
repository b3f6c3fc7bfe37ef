/** Every release opens what earlier ones stored. A new format adds a folder and a line here. */
import { GUEST, openReplica, RECORD_SCHEMAS, type Home, type RecordKind } from '@sunpatch/core'
import { describe, expect, it } from 'vitest'
import { household } from '../sync/support/household'
import { room } from '../sync/support/records'
import { FORMAT_1 } from './device-1/contents'
import storage1 from './device-1/storage.json'

const FORMATS = [{ format: 1, storage: storage1, ...FORMAT_1 }]

function recordsIn(home: Home) {
  const kinds = Object.keys(RECORD_SCHEMAS) as RecordKind[]
  return new Set(kinds.flatMap((kind) => home.all(kind).map((data) => ({ kind, data }))))
}

describe.each(FORMATS)('device data in format $format', ({ storage, owner, ...stored }) => {
  function launch() {
    const world = household()
    return { ...world, device: world.newDevice({ disk: new Map(Object.entries(storage)) }) }
  }

  it('opens with every record, its state and the notes, and is not rewritten', async () => {
    const { device } = launch()
    const replica = await openReplica(device, owner)
    await replica.saved()

    const { synced, waiting, refused, notes } = stored
    expect(recordsIn(replica.home())).toEqual(new Set([...synced, ...waiting, ...refused]))
    expect(replica.status()).toMatchObject({
      waiting: waiting.length,
      refused,
      setAside: 0,
      pulledOnce: true,
    })
    for (const [name, value] of Object.entries(notes)) expect(replica.note(name)).toEqual(value)
    expect(device.storage.written).toEqual([])
  })

  it('holds records that still pass today’s schemas', () => {
    for (const { kind, data } of stored.synced) {
      expect(RECORD_SCHEMAS[kind as RecordKind].parse(data)).toEqual(data)
    }
  })

  it('syncs on from where it stood, with the clock offset that it knew', async () => {
    const { device, open, pushes, server } = launch()
    const { save, sync } = await open(device, owner)
    await save([room(0)])
    await sync()

    const added = { ...room(0), stamp: device.now() + stored.offset }
    expect(pushes()).toMatchObject([
      [...stored.waiting, ...stored.unclaimed, ...stored.claimed, added],
    ])
    expect(JSON.parse(server.calls.at(-1)?.body ?? '')).toMatchObject({ cursor: stored.cursor })
  })

  it.each([GUEST, 'sasha'])('shows %s only the guest data that nobody has claimed', async (who) => {
    const { device, open } = launch()
    const { replica } = await open(device, who)
    expect(recordsIn(replica.home())).toEqual(new Set(stored.unclaimed))
  })
})
