import { describe, expect, it } from 'vitest'
import { draft, HOUR, MINUTE, Person, texts } from '../../../test/core/person'
import { RESCUE_LIST } from '../data/passes'
import { offerBuiltIn } from './offers'
import { offersLeftIn } from './plans'
import { removeTask } from './removal'
import {
  finishedOffers,
  isBreakDue,
  isForgotten,
  newRun,
  runSchema,
  runTicks,
  SOMETHING_ELSE,
} from './runs'
import { pauseTimer } from './timer'

const RESCUE = RESCUE_LIST.map(offerBuiltIn)
const [SURFACES, TRASH] = RESCUE

function ticked(me, run) {
  const finished = finishedOffers(me.home, run, me.today)
  return texts(run.offers.filter(({ id }) => finished.has(id)))
}

describe("a run's Session", () => {
  it('begins at Start, and earns the heart with no step done', () => {
    const me = new Person()
    const startedAt = me.at
    const run = me.start('reset', RESCUE, 5)
    expect(me.hearts()).toEqual([me.today])
    me.wait(2 * MINUTE)
    expect(me.end(run)).toMatchObject({
      kind: 'reset',
      startedAt,
      endedAt: me.at,
      timerMinutes: 5,
      stepsDone: 0,
      minutesSpent: 2,
    })
  })

  it('begins at the first tick without Start, not when the screen opened', () => {
    const me = new Person()
    const run = newRun('first', [TRASH], 5, me.now)
    me.wait(10 * MINUTE)
    me.tick(TRASH, run)
    expect(me.home.all('session')).toMatchObject([
      { kind: 'first', startedAt: me.at, stepsDone: 1, minutesSpent: TRASH.minutes },
    ])
  })

  it('is the only one of kind first, however often onboarding is done', () => {
    const me = new Person()
    me.end(me.start('first', [TRASH], 5))
    me.waitDays(1)
    me.end(me.start('first', [TRASH], 5))
    expect(me.home.all('session')).toMatchObject([{ kind: 'first', date: '2026-09-14' }])
  })

  it.each([
    ['panic', 'panic'],
    ['oneKind', 'cantStart'],
  ])('sums the estimates in a %s run, which has no timer', (mode, kind) => {
    const me = new Person()
    const run = me.start(mode, RESCUE, null)
    me.tick(SURFACES, run)
    me.tick(TRASH, run)
    me.wait(HOUR)
    expect(me.end(run)).toMatchObject({ kind, minutesSpent: SURFACES.minutes + TRASH.minutes })
  })

  it('counts ticks after zero, and "I did something else"', () => {
    const me = new Person()
    const run = me.start('panicTimed', RESCUE, 10)
    me.wait(14 * MINUTE)
    me.tick(TRASH, run)
    me.tick(SOMETHING_ELSE, run)
    expect(me.end(run)).toMatchObject({ stepsDone: 2, minutesSpent: 10 })
    expect(ticked(me, run)).toEqual([TRASH.text])
  })

  it('never ends before it began when the clock is turned back', () => {
    const me = new Person()
    const run = me.start('reset', RESCUE, 5)
    me.wait(-HOUR)
    const { startedAt, endedAt, minutesSpent } = me.end(run)
    expect([endedAt, minutesSpent]).toEqual([startedAt, 0])
  })
})

describe('a run that is left alone', () => {
  it('Forgotten timer: 9 hours later it closes with 5 minutes, and no second heart', () => {
    const me = new Person('2026-09-14T23:40')
    const endedAt = me.at + 5 * MINUTE
    const run = me.start('reset', RESCUE, 5)
    me.wait(9 * HOUR)
    expect(isForgotten(run, me.at)).toBe(true)
    expect(me.end(run)).toMatchObject({ minutesSpent: 5, endedAt })
    expect(me.hearts()).toEqual(['2026-09-14'])
  })

  it('is still there a while after its timer has ended', () => {
    const me = new Person()
    expect(isForgotten(me.start('panicTimed', RESCUE, 60), me.at + 2.5 * HOUR)).toBe(false)
  })

  it('ends at its last tick when it has no timer', () => {
    const me = new Person()
    const run = me.start('panic', RESCUE, null)
    me.wait(20 * MINUTE)
    me.tick(TRASH, run)
    me.wait(9 * HOUR)
    expect(me.end(run).endedAt).toBe(me.at - 9 * HOUR)
  })
})

describe("a run's list", () => {
  it('survives a restart and midnight with what was ticked, whatever happens to its task', () => {
    const me = new Person('2026-09-14T23:58')
    const task = me.addTask('Dishes', [1], { repeatDays: 1 })
    const started = me.start('reset', [me.offer('Dishes 1'), SURFACES, TRASH], 5)
    me.tick('Dishes 1', started)
    me.wait(3 * MINUTE)
    const run = runSchema.parse(JSON.parse(JSON.stringify(started)))
    me.tick(TRASH, run)
    expect([run, ticked(me, run)]).toEqual([started, ['Dishes 1', TRASH.text]])
    me.remove(removeTask(me.home, task, me.now))
    expect(texts(runTicks(me.home, run, me.today))).toEqual(['Dishes 1', TRASH.text])
    expect(me.hearts()).toEqual(['2026-09-14', '2026-09-15'])
  })

  it("shows a plan's steps as done when they were ticked on Today", () => {
    const me = new Person()
    me.addTask('Dishes', [1, 2])
    const plan = me.savePlan([{ ...draft('Air out'), id: 'helper-0' }, me.offer('Dishes 1'), TRASH])
    const run = me.start('plan', offersLeftIn(me.home, plan), 15)
    me.tick(me.card())
    me.tick(me.card())
    expect(ticked(me, run)).toEqual(['Air out', 'Dishes 1'])
  })

  it('starts unticked each time that the rescue list is opened', () => {
    const me = new Person()
    me.tick(TRASH, me.start('panic', RESCUE, null))
    expect(ticked(me, me.start('panic', RESCUE, null))).toEqual([])
  })
})

describe('a break', () => {
  it('is offered every 15 minutes in a run of 30 or more, while its timer runs', () => {
    const me = new Person()
    const due = (run, ...minutes) => minutes.map((after) => isBreakDue(run, me.at + after * MINUTE))
    const long = me.start('panicTimed', RESCUE, 60)
    expect(due(me.start('panicTimed', RESCUE, 20), 16)).toEqual([false])
    expect(due(me.start('panicTimed', RESCUE, 30), 14, 15, 30)).toEqual([false, true, false])
    expect(due({ ...long, lastBreakMs: 15 * MINUTE }, 29, 30)).toEqual([false, true])
    expect(due({ ...long, timer: pauseTimer(long.timer, me.at + 16 * MINUTE) }, 17)).toEqual([
      false,
    ])
  })
})
