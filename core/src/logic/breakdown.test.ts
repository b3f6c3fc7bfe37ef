import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { LIBRARY } from '../data/library'
import { ROOM_KINDS, stepDraft } from '../domain/values'
import { suggestSteps } from './breakdown'

fc.configureGlobal({ seed: 1 })

const textsFor = (title: string) => suggestSteps(title).map((step) => step.text)

describe('suggestSteps', () => {
  it.each([
    ['washing up', 'do-the-dishes'],
    ['Clean the fridg', 'clean-out-the-fridge'],
    ['vacuum office', 'vacuum-the-floor'],
    ["clean Emma's bathroom before Friday", 'freshen-the-bathroom'],
  ])('gives "%s" the steps of %s', (title, id) => {
    const task = LIBRARY.find((candidate) => candidate.id === id)
    expect(textsFor(title)).toEqual(task?.steps.map((step) => step.text))
  })

  it.each([
    ['Fix the dishwasher', 'Take a close look at the job'],
    ['Call someone to fix the sink', 'Find the number or the website'],
    ['Polishing my trumpet', 'Set out a cloth and one cleaner that suits it'],
    ['Clean up my CV', 'Choose one small part to start with'],
    ['I need to book the plumber', 'Find the number or the website'],
    ['Buy a vacuum', 'Write down what you need'],
    ['Pay the water bill', 'Open the bill, form or website'],
  ])('suits the verb in "%s"', (title, firstStep) => {
    expect(textsFor(title)[0]).toBe(firstStep)
  })

  it('passes over a task that explains little of the title', () => {
    expect(textsFor('Clean the kitchen radio antenna')[0]).toBe(
      'Set out a cloth and one cleaner that suits it',
    )
  })

  it.each(['', '🙂', 'The big thing', 'micr', 'Clean my inbox', 'Read a book'])(
    'has general steps for "%s"',
    (title) => {
      expect(textsFor(title)[0]).toBe('Go to where it happens')
    },
  )

  it('reads a title by its room, and keeps a clear match in any room', () => {
    const inRoom = (title, room) => suggestSteps(title, { room }).map(({ text }) => text)
    expect(inRoom('Clear the sink', 'bathroom').join()).toMatch(/toothpaste/)
    expect(inRoom('Clear the sink', 'kitchen').join()).not.toMatch(/toothpaste|bathroom/)
    for (const { title, steps } of LIBRARY) {
      for (const room of ROOM_KINDS)
        expect(inRoom(title, room), `${title}, ${room}`).toEqual(steps.map(({ text }) => text))
    }
  })

  it('moves on to generic steps once those of the match are done', () => {
    const done = textsFor('Do the dishes')
    const next = suggestSteps('Do the dishes', { done }).map(({ text }) => text)
    expect(next.length).toBeGreaterThanOrEqual(3)
    expect(next.filter((text) => done.includes(text))).toEqual([])
  })

  it('gives any title three to seven steps that can be stored as they are', () => {
    const titles = fc.oneof(fc.string(), fc.constantFrom(...LIBRARY.map((task) => task.title)))
    const drafts = stepDraft.strict().array().min(3).max(7)
    fc.assert(
      fc.property(titles, (title) => {
        expect(drafts.safeParse(suggestSteps(title)).success).toBe(true)
      }),
    )
  })
})
