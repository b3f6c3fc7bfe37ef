/** Old history stays packed at launch, and nothing outside the store can tell. */
import { startSync, type Home } from '@sunpatch/core'
import { describe, expect, it, vi } from 'vitest'
import { household, USER } from './support/household'
import { homeWithHistory, idOf, session, ticked } from './support/records'
import { MINUTE } from './support/virtualTime'

const TICKS = 1_000
const [FIRST_DAY, LAST_DAY] = ['2024-01-01', '2024-07-18']

async function afterMonths() {
  const world = household()
  const earlier = await world.synced(homeWithHistory(10, TICKS))
  return { ...world, earlier, device: world.restart(earlier.device) }
}

async function withFirstDayDamaged() {
  const world = await afterMonths()
  const disk = world.device.storage.values
  const [key = '', text = ''] = [...disk].find(([, value]) => value.includes(FIRST_DAY)) ?? []
  disk.set(key, `?${text}`)
  return { ...world, isUntouched: () => disk.get(key) === `?${text}` }
}

describe('months of history', () => {
  it('are not parsed for the first screen, but soon after it', async () => {
    const { device, open, time } = await afterMonths()
    using parse = vi.spyOn(JSON, 'parse')
    const hasParsedFirstDay = () => parse.mock.calls.some(([text]) => text.includes(FIRST_DAY))
    const { replica } = await open(device)
    const home = replica.home()
    expect(home.ticksOn(LAST_DAY)).toHaveLength(5)
    expect(hasParsedFirstDay()).toBe(false)

    await time.pass(MINUTE)
    expect(hasParsedFirstDay()).toBe(true)
    expect(replica.home()).toBe(home)
  })

  it.each<[string, (home: Home) => unknown]>([
    ['get', (home) => home.get('tick', idOf(0))],
    ['all', (home) => new Set(home.all('session').map(({ id }) => id))],
    ['ticksOn', (home) => home.ticksOn(FIRST_DAY)],
    ['sessionsOn', (home) => home.sessionsOn(FIRST_DAY)],
  ])('are there at once for home.%s', async (_, read) => {
    const { device, open, earlier } = await afterMonths()
    const { replica } = await open(device)
    expect(read(replica.home())).toEqual(read(earlier.replica.home()))
  })

  it('take an edit straight after launch, which is still waiting after the next', async () => {
    const { device, open, restart, server } = await afterMonths()
    const edit = session(idOf(0), 99, FIRST_DAY)
    await (await open(device)).save([edit])

    const later = await open(restart(device))
    expect(later.replica.status().waiting).toBe(1)
    await later.sync()
    expect(server.rowsOf(USER).at(-1)).toMatchObject(edit)
  })

  it('are fetched again when damage comes to light after the first sync', async () => {
    const { device, open, restart, server, time, isUntouched } = await withFirstDayDamaged()
    const { replica } = await open(device)
    startSync(device, replica, server.as(USER), () => {})
    await time.pass(MINUTE)
    expect(replica.home().all('tick')).toHaveLength(TICKS)
    expect(isUntouched()).toBe(true)

    const later = await open(restart(device))
    expect(later.replica.status()).toMatchObject({ setAside: 1, pulledOnce: true })
    await time.pass(MINUTE)
    expect(later.replica.status()).toMatchObject({ setAside: 1, pulledOnce: true })
  })

  it('are fetched again when damage comes to light in the middle of a pull', async () => {
    const { device, open, earlier } = await withFirstDayDamaged()
    await earlier.save(ticked(TICKS, 0))
    await earlier.sync()

    const { replica, sync } = await open(device)
    await sync()
    expect(replica.home().all('tick')).toHaveLength(TICKS + 1)
  })
})
