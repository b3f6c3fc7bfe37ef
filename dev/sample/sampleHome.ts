/** A home that someone has lived in for six weeks, made with the rules that the app itself uses. */
import type { Change, Day, Home, Moment, QuestionKey, Row } from '@sunpatch/core'
import {
  answerQuestion,
  createHomeIndex,
  dayOf,
  draftFromLibrary,
  freeSession,
  newRoom,
  newTask,
  noonOf,
  offerStep,
  openTasks,
  preferencesOf,
  rowKey,
  shiftDay,
  suggestTasks,
  tickOffer,
} from '@sunpatch/core'

const TASKS_BY_ROOM = { Kitchen: 4, Bedroom: 3, Bathroom: 3, 'Living room': 3, Desk: 1 }

const ANSWERS: [QuestionKey, string[]][] = [
  ['reason', ['keepingUp']],
  ['energy', ['medium']],
  ['space', ['apartment']],
  ['reliefRoom', ['kitchen']],
  ['piles', ['dishes', 'laundry']],
]

/** Steps done on each day, a week to a group. The last digit is today. */
const STEPS_PER_DAY = '2000030 0021000 0000100 3026121 1200040 0530214 2'

const DEVICE_ID = '5a3b1e00-0000-4000-8000-ffff00000000'
const MINUTE_MS = 60_000

/** Carries on with a task begun that day, else takes up the one that has waited longest. */
function tickNextStep(home: Home, now: Moment): Change[] {
  const tasks = openTasks(home, now.date).map((progress) => ({
    step: progress.openSteps[0],
    underWay: progress.steps.some((step) => step.lastTick?.date === now.date),
    lastTouched: Math.max(...progress.steps.map((step) => step.lastTick?.at ?? 0)),
  }))
  const [next] = tasks.sort(
    (a, b) => Number(b.underWay) - Number(a.underWay) || a.lastTouched - b.lastTouched,
  )
  if (!next?.step) return []
  const session = freeSession(home, DEVICE_ID, now)
  return tickOffer(home, offerStep(home, next.step), session, now)?.changes ?? []
}

/** Ids are counted, not random, so sending the home twice makes no second copy. */
export function sampleHome(now: number): Row[] {
  const index = createHomeIndex()
  const home = index.view()
  const rows = new Map<string, Row>()
  let made = 0

  function momentOn(date: Day, minutesPastNoon: number): Moment {
    return {
      date,
      at: Math.min(noonOf(date).getTime() + minutesPastNoon * MINUTE_MS, now),
      newId: () => `5a3b1e00-0000-4000-8000-${String(++made).padStart(12, '0')}`,
    }
  }

  function write(changes: readonly Change[]): void {
    for (const change of changes) {
      index.put(change)
      rows.set(rowKey(change), { ...change, stamp: now, tie: 'sample' })
    }
  }

  const history = Array.from(STEPS_PER_DAY.replaceAll(' ', ''), Number)
  const firstDay = shiftDay(dayOf(now), 1 - history.length)
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
  for (const [key, choices] of ANSWERS) write(answerQuestion(home, key, choices, timeZone))

  let setUpMinute = -60
  for (const [name, taskCount] of Object.entries(TASKS_BY_ROOM)) {
    const room = newRoom(name, momentOn(firstDay, setUpMinute++))
    write([{ kind: 'room', data: room }])
    const taken = home.all('task').map(({ libraryId }) => libraryId)
    const fresh = suggestTasks(home, room, preferencesOf(home)).filter(
      ({ id }) => !taken.includes(id),
    )
    for (const task of fresh.slice(0, taskCount)) {
      write(newTask(room.id, draftFromLibrary(task), momentOn(firstDay, setUpMinute++)).changes)
    }
  }

  history.forEach((steps, day) => {
    for (let done = 0; done < steps; done++) {
      write(tickNextStep(home, momentOn(shiftDay(firstDay, day), done * 5)))
    }
  })
  return [...rows.values()]
}
