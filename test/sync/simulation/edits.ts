/** What a user might do next, made by the same functions that the screens call. */
import * as core from '@sunpatch/core'
import type { Change, Home, Moment } from '@sunpatch/core'
import { answer, session } from '../support/records'
import type { Dice } from '../support/virtualTime'

/** A room that the app accepts and the simulated server does not, as after a partial rollout. */
export const UNWELCOME_NAME = 'Unwelcome'
const HALF_EMOJI_NAME = 'Den \ud83e'
const DRAFT = { text: 'Wipe one shelf', minutes: 2, visualImpact: 3 }

export function isInvalid({ kind, data }: Change) {
  if (kind === 'room') return [UNWELCOME_NAME, HALF_EMOJI_NAME].includes(data.name)
  return (kind === 'step' || kind === 'tick') && !Number.isFinite(data.minutes)
}

function addTask(roomId: string, stepCount: number, now: Moment) {
  const steps = Array.from({ length: stepCount }, () => DRAFT)
  return core.newTask(roomId, { title: 'Dust', source: 'typed', repeatDays: 1, steps }, now).changes
}

export function randomEdit(home: Home, deviceId: string, now: Moment, dice: Dice): Change[] {
  // The oldest few get most of the edits, so that devices often compete for one record.
  const room = dice.pick(core.listRooms(home).slice(0, 2))
  const progress = room && dice.pick(core.progressIn(home, room.id, now.date).slice(0, 2))
  const step = dice.pick(progress?.steps ?? [])
  const addRoom = (): Change[] => [{ kind: 'room', data: core.newRoom('Kitchen', now) }]
  const tick = () => {
    if (!step) return undefined
    const offer = { ...DRAFT, id: step.id, taskId: step.taskId }
    const ticked = core.tickOffer(home, offer, core.freeSession(home, deviceId, now), now)
    return ticked?.changes ?? core.untickStep(home, step, now)
  }
  // Enough for several pushes and more than one page of a pull.
  if (room && dice.chance(0.0004)) return addTask(room.id, core.PULL_LIMIT + 50, now)
  // Enough to fill a shelf, which later launches leave packed.
  if (dice.chance(0.005)) return Array.from({ length: 55 }, () => session(now.newId(), 1, now.date))

  const edit = dice.pick<() => Change[] | undefined>([
    addRoom,
    tick,
    tick,
    tick,
    () => [answer(dice.pick(['energy', 'voice']), '')],
    () => [{ kind: 'session', data: core.sessionFor(home, core.FIRST_SESSION_ID, 'first', now) }],
    () => room && core.renameRoom(room, 'Den 🧹'),
    () => room && core.renameRoom(room, dice.pick(['Hall', UNWELCOME_NAME, HALF_EMOJI_NAME])),
    () => room && addTask(room.id, 3, now),
    () => room && addTask(room.id, 1, now),
    () => room && core.removeRoom(home, room, now).changes,
    () => progress && core.removeTask(home, progress.task, now).changes,
    () => progress && core.moveStep(progress.steps, 0, dice.below(3)),
    () => progress && core.doAgain(progress),
    () => step && core.editStep(step, { ...DRAFT, minutes: dice.pick([1, 5, 15, NaN]) }),
    () => step && core.removeSteps([step], now).changes,
    () => core.restore(home, dice.pick(core.recentlyRemoved(home, now.date))?.removalId ?? ''),
  ])
  return edit() ?? (room ? addTask(room.id, 3, now) : addRoom())
}
