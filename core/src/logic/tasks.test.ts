import { describe, expect, it } from 'vitest'
import { Person, texts } from '../../../test/core/person'
import { LIBRARY } from '../data/library'
import { allOpenSteps } from './offers'
import { doAgain, draftFromLibrary, editTask, setRepeat } from './tasks'

describe('a new task', () => {
  it('can be made from any library task, with its steps in order and its days', () => {
    const me = new Person()
    for (const source of LIBRARY) {
      const { task, openSteps } = me.progress(me.addDraft(draftFromLibrary(source)))
      expect([task.title, task.source, task.repeatDays]).toEqual([
        source.title,
        'suggested',
        source.repeatDays,
      ])
      expect(texts(openSteps)).toEqual(texts(source.steps))
    }
  })
})

describe('Do again', () => {
  it('opens every step by writing one, and keeps the heart', () => {
    const me = new Person()
    const task = me.addTask('Dishes', [1, 2, 3])
    me.finish(task)
    const changes = doAgain(me.progress(task))
    me.write(changes)
    expect(changes).toMatchObject([{ kind: 'step' }])
    expect(me.progress(task).openSteps).toHaveLength(3)
    expect(me.hearts()).toEqual([me.today])
  })

  it('does nothing to a task that is under way', () => {
    const me = new Person()
    const task = me.addTask('Dishes', [1, 2])
    me.tick('Dishes 1')
    expect(doAgain(me.progress(task))).toEqual([])
  })
})

describe('changing how often a task comes back', () => {
  it.each([30, undefined])('to %s days leaves it open if it has come back', (days) => {
    const me = new Person()
    const task = me.addTask('Dishes', [1, 2], { repeatDays: 1 })
    me.finish(task)
    me.waitDays(2)
    me.write(setRepeat(me.progress(task), days))
    expect(me.progress(task).openSteps).toHaveLength(2)
    expect(me.progress(task).task.repeatDays).toBe(days)
  })

  it('keeps its ticks, and counts from when it was finished', () => {
    const me = new Person()
    const task = me.addTask('Dishes', [1, 2])
    me.finish(task)
    me.waitDays(2)
    me.write(setRepeat(me.progress(task), 7))
    expect(me.progress(task)).toMatchObject({ status: 'done', backOn: '2026-09-21' })
  })
})

describe('Put away for now', () => {
  it('hides a task until it is brought back as it was', () => {
    const me = new Person()
    const task = me.addTask('Dishes', [1, 2])
    me.tick('Dishes 1')
    me.write(editTask(task, { archived: true }))
    expect(me.progress(task).status).toBe('archived')
    expect([me.card(), allOpenSteps(me.home, me.today)]).toEqual([undefined, []])
    me.write(editTask(task, { archived: false }))
    expect(me.card().text).toBe('Dishes 2')
  })

  it('keeps a finished task away when its days have passed', () => {
    const me = new Person()
    const task = me.addTask('Dishes', [1], { repeatDays: 1 })
    me.finish(task)
    me.write(editTask(task, { archived: true }))
    me.waitDays(5)
    expect([me.progress(task).status, me.card()]).toEqual(['archived', undefined])
  })
})
