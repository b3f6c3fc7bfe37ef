/** One seeded run: three phones and two users in a storm of faults, then calm, then the verdict. */
import type { Home } from '@sunpatch/core'
import { MINUTE, SECOND } from '../support/virtualTime'
import { Phone } from './phone'
import { World } from './world'

const EVENTS = 300

type Event = [weight: number, happen: (phone: Phone) => void]

async function storm(world: World, phones: [Phone, ...Phone[]], users: string[]) {
  const { dice, time, server } = world
  const deleteAccount = ({ user }: Phone) => {
    if (!user || !users.includes(user) || !world.strikes('account deletion', 0.15)) return
    server.deleteAccount(user)
    users[users.indexOf(user)] = `newcomer-${server.deleted.size}-`
  }
  const edit = (phone: Phone) => phone.edit()
  const switchAccount = (phone: Phone) =>
    phone.switchTo(dice.pick([users[0], users[0], users[0], users[1], undefined]))
  const cutShort = (act: (phone: Phone) => void, withinMs: number) => (phone: Phone) => {
    act(phone)
    time.after(dice.below(withinMs), () => phone.restart())
  }
  const events: Event[] = [
    [53, edit],
    [3, cutShort(edit, 100)],
    [4, switchAccount],
    [3, cutShort(switchAccount, 400)],
    [14, (phone) => phone.syncNow()],
    [3, (phone) => phone.restart()],
    [2, (phone) => phone.setClock()],
    [2, (phone) => phone.fillStorage()],
    [6, (phone) => (phone.capacity = Infinity)],
    [2, (phone) => (phone.online = false)],
    [5, (phone) => (phone.online = true)],
    [1, (phone) => phone.damageShelf()],
    [1, deleteAccount],
  ]
  const deck = events.flatMap(([weight, happen]) => Array.from({ length: weight }, () => happen))
  let [phone] = phones
  for (let event = 0; event < EVENTS; event++) {
    // Events come in bursts on one phone, so that they land inside its saves and its calls.
    if (dice.chance(0.4)) phone = dice.pick(phones)
    dice.pick(deck)?.(phone)
    await time.pass(dice.below(dice.pick([40, 400, 400, 4 * SECOND])))
  }
}

/** With the faults gone and nobody's help, each phone's own retries must finish its work. */
async function calmDown(world: World, phones: Phone[]) {
  world.calm = true
  for (const phone of phones) Object.assign(phone, { online: true, capacity: Infinity })
  await world.time.pass(10 * MINUTE)
  for (const { name, user, replica } of phones) {
    const status = replica?.status()
    const isStuck = !status || status.saveBlocked || (user && status.waiting > 0)
    if (isStuck) world.referee.problems.add(`stuck: ${name} did not catch up`)
  }
}

async function judge({ time, server, referee }: World, phones: Phone[], users: string[]) {
  const everyPhone = async (act: (phone: Phone) => void) => {
    phones.forEach(act)
    await time.pass(MINUTE)
  }
  for (const user of users) await everyPhone((phone) => phone.switchTo(user))
  await everyPhone((phone) => phone.restart())

  const homes = new Map(phones.map((phone) => [phone, new Map<string, Home>()]))
  for (const user of users) {
    await everyPhone((phone) => phone.switchTo(user))
    for (const [{ name, replica }, byUser] of homes) {
      if (replica?.owner !== user) return void referee.problems.add(`stuck: ${name} did not open`)
      referee.checkSettled(name, replica, server.rowsOf(user))
      byUser.set(user, replica.home())
    }
  }
  for (const [{ name, disk, erased }, byUser] of homes) {
    referee.checkNothingLost(name, byUser)
    const left = [...disk.keys()].find((key) => [...erased].some((user) => key.includes(user)))
    if (left) referee.problems.add(`leaked: ${left} outlived its account on ${name}`)
  }
}

export async function simulate(seed: number) {
  const world = new World(seed)
  const phone = (name: string) => new Phone(world, name)
  const phones: [Phone, ...Phone[]] = [phone('a'), phone('b'), phone('c')]
  const users = ['robin', 'sasha']
  await storm(world, phones, users)
  const faults = { ...world.faults }
  await calmDown(world, phones)
  await judge(world, phones, users)
  const { problems, edits } = world.referee
  const savedEdits = edits.filter(({ saved }) => saved).length
  return { seed, problems: [...problems], savedEdits, faults }
}

export type Outcome = Awaited<ReturnType<typeof simulate>>

export function addUp(outcomes: readonly Outcome[]) {
  const faults: Record<string, number> = {}
  for (const [name, times] of outcomes.flatMap((outcome) => Object.entries(outcome.faults))) {
    faults[name] = (faults[name] ?? 0) + times
  }
  return {
    faults,
    failures: outcomes.filter(({ problems }) => problems.length > 0),
    savedEdits: outcomes.reduce((sum, { savedEdits }) => sum + savedEdits, 0),
  }
}
