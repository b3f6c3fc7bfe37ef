/** A month in a home of library tasks, over a clock change, with ten days away in the middle. */
import { describe, expect, it } from 'vitest'
import {
  allOpenSteps,
  daysBetween,
  draftFromLibrary,
  isReturning,
  openTasks,
  pastMondays,
  preferencesOf,
  suggestTasks,
} from '@sunpatch/core'
import { Person, travelTo } from '../core/person'

const DAYS = 30
const AWAY = { from: 11, to: 20 }
const RETURN = '2026-11-01'

function moveIn() {
  const me = new Person('2026-10-12T23:40')
  for (const name of ['Kitchen', 'Bedroom', 'Bathroom']) {
    const room = me.addRoom(name)
    const ideas = suggestTasks(me.home, room, preferencesOf(me.home))
    for (const idea of ideas.filter((task) => task.repeatDays))
      me.addDraft(draftFromLibrary(idea), room)
  }
  return me
}

/** Opens the app, notes what is there, and does what Today offers. */
function visit(me, previousVisit, appetite) {
  const { home, today } = me
  const card = () => me.card({ returning: isReturning(home, today, previousVisit) })
  const found = {
    today,
    greeted: isReturning(home, today, previousVisit),
    card: card(),
    tasks: openTasks(home, today).map(({ task }) => task),
    steps: allOpenSteps(home, today),
  }
  const done = []
  for (let offer = card(); offer && done.length < appetite; offer = card()) {
    me.tick(offer)
    done.push(offer)
  }
  const finished = found.tasks.filter((task) => me.progress(task).status === 'done')
  return { ...found, done, finished, stillGreeted: isReturning(home, today, previousVisit) }
}

function live(appetite) {
  travelTo('Europe/Berlin')
  const me = moveIn()
  const visits = []
  for (let day = 1; day <= DAYS; day++) {
    if (day < AWAY.from || day > AWAY.to) visits.push(visit(me, visits.at(-1)?.today, appetite))
    me.waitDays(1)
  }
  return { me, visits }
}

describe.each([
  ['one step', 1],
  ['twelve steps', 12],
  ['everything', 500],
])('thirty days of doing %s a day', (_, appetite) => {
  it('has a next step on each day', () => {
    const { visits } = live(appetite)
    expect(visits.filter(({ card }) => card?.taskId)).toHaveLength(20)
  })

  it('piles nothing up: there is never more to do than on the first day', () => {
    const { me, visits } = live(appetite)
    const [first] = visits
    expect(new Set(first.tasks.map((task) => task.repeatDays)).size).toBeGreaterThan(1)
    expect(Math.max(...visits.map(({ steps }) => steps.length))).toBe(first.steps.length)
    expect(me.home.all('task')).toEqual(first.tasks)
    expect(me.home.all('step')).toHaveLength(first.steps.length)
  })

  it('never has a task open twice, or asks for a step twice in a day', () => {
    for (const { tasks, done } of live(appetite).visits) {
      expect(new Set(tasks.map((task) => task.roomId + task.libraryId)).size).toBe(tasks.length)
      expect(new Set(done.map(({ id }) => id)).size).toBe(done.length)
    }
  })

  it('brings each finished task back whole after its days, and no sooner', () => {
    const { me, visits } = live(appetite)
    const resting = new Map()
    let comebacks = 0
    for (const { today, steps, finished } of visits) {
      for (const [task, finishedOn] of resting) {
        const isBack = daysBetween(finishedOn, today) >= task.repeatDays
        const open = steps.filter((step) => step.taskId === task.id)
        expect(open).toHaveLength(isBack ? me.home.stepsOf(task.id).length : 0)
        if (isBack && resting.delete(task)) comebacks += 1
      }
      for (const task of finished) resting.set(task, today)
    }
    expect(comebacks).toBeGreaterThan(0)
  })

  it('greets the return, and only that, with the smallest step', () => {
    const greetings = live(appetite).visits.filter(({ greeted }) => greeted)
    expect(greetings).toMatchObject([{ today: RETURN, stillGreeted: false }])
    const [{ card, steps }] = greetings
    expect(card.minutes).toBe(Math.min(...steps.map((step) => step.minutes)))
  })

  it('keeps a heart for every day of showing up', () => {
    const { me, visits } = live(appetite)
    const weeks = [me.today, ...pastMondays(me.home, me.today)].reverse()
    expect(weeks.flatMap((date) => me.hearts(date))).toEqual(visits.map(({ today }) => today))
  })
})
