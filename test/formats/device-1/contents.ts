/** What storage.json holds. Phones have such data, so neither file is ever changed. */

const id = (number: number) => `7d1e4b52-90ac-4f36-8b07-${String(number).padStart(12, '0')}`

const at = 1_789_473_600_000
const date = '2026-09-15'
const removed = { deletedAt: at + 5, removalId: id(90) }
const draft = { text: 'Rinse one mug "gently" \\ 🧹', minutes: 2, visualImpact: 4 }
const task = { roomId: id(1), title: 'Wash the dishes', archived: false, createdAt: at }
const step = { ...draft, taskId: id(3), round: 0, createdAt: at }
const tick = { sessionId: id(7), stepId: id(5), text: draft.text, minutes: 2, at, date }
const session = { date, startedAt: at, stepsDone: 1, minutesSpent: 2 }

const records = (kind: string, ...all: ({ id: string } & Record<string, unknown>)[]) =>
  all.map((data) => ({ kind, data }))

/** Enough to fill a shelf. */
const oldTicks = Array.from({ length: 50 }, (_, number) => ({
  ...tick,
  id: id(100 + number),
  date: `2026-08-${10 + (number % 20)}`,
}))

export const FORMAT_1 = {
  owner: 'robin',
  cursor: 65,
  /** The phone's clock was an hour slow. */
  offset: 3_600_000,
  notes: { passed: { date, keys: [id(3)] } },
  synced: [
    ...records('tick', ...oldTicks),
    ...records(
      'room',
      { id: id(1), name: 'Küche', kind: 'kitchen', createdAt: at },
      { id: id(2), name: 'Shed', kind: 'other', createdAt: at, ...removed },
    ),
    ...records(
      'task',
      { id: id(3), ...task, source: 'suggested', libraryId: 'wash-dishes', repeatDays: 1 },
      { id: id(4), ...task, source: 'typed', archived: true, ...removed },
    ),
    ...records(
      'step',
      { id: id(5), ...step, order: 2 ** 32, round: 3, lastTick: { id: id(9), at, date } },
      { id: id(6), ...step, order: -(2 ** 32), ...removed },
    ),
    ...records(
      'session',
      { id: id(7), ...session, kind: 'reset', endedAt: at + 120_000, timerMinutes: 5 },
      { id: '00000000-0000-4000-8000-000000000001', ...session, kind: 'first' },
    ),
    ...records(
      'tick',
      { id: id(9), ...tick, roomName: 'Küche' },
      { id: id(10), ...tick, stepId: 'one-cup', deletedAt: at + 5 },
    ),
    ...records('plan', {
      id: id(11),
      date,
      energy: 'low',
      minutes: 15,
      stepIds: [id(5), id(12)],
      suggested: [{ id: id(12), ...draft }],
      startedAt: at,
    }),
    ...records('scan', {
      id: id(13),
      roomId: id(1),
      createdAt: at,
      startHere: 'The cups',
      steps: ['Carry the cups to the sink'],
    }),
    ...records('answer', { id: 'piles', value: 'dishes,laundry' }),
    ...records('reminder', {
      id: 'reminder',
      enabled: true,
      times: ['09:00', '18:00'],
      quietStart: '22:00',
      quietEnd: '08:00',
    }),
    ...records('profile', { id: 'profile', energyDefault: 'low', timezone: 'Europe/Berlin' }),
  ],
  waiting: records('room', { id: id(20), name: 'Hall', kind: 'entry', createdAt: at }),
  refused: records('room', { id: id(21), name: 'Den \ud83e', kind: 'other', createdAt: at }),
  /** A guest's, claimed by the owner just before a kill, and not yet copied. */
  claimed: records('answer', { id: 'voice', value: 'soft' }),
  /** The next guest's. */
  unclaimed: records('answer', { id: 'energy', value: 'high' }),
}
