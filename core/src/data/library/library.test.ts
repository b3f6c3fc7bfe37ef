import { describe, expect, it } from 'vitest'
import { LIBRARY } from '.'
import type { LibraryTask, Topic } from '../../domain/library'
import { ROOM_KINDS, stepDraft, stepText } from '../../domain/values'
import { findHazard } from '../../logic/hazards'
import { findUnkindWording } from '../../logic/tone'

const steps = LIBRARY.flatMap((task) => task.steps)
const moves = steps.flatMap((step) => [step.text, ...step.smaller])
const texts = [
  ...moves,
  ...LIBRARY.flatMap((task) => [task.title, task.goodEnough, ...task.alsoCalled]),
]

/** Lists the tasks that break a rule, so that a red test says where to look. */
function expectEveryTask(rule: (task: LibraryTask) => boolean) {
  expect(LIBRARY.filter((task) => !rule(task)).map((task) => task.id)).toEqual([])
}

function repeats(values: readonly string[]): string[] {
  const folded = values.map((value) => value.toLowerCase())
  return folded.filter((value, index) => folded.indexOf(value) !== index)
}

describe('library tasks', () => {
  it('number at least 150', () => {
    expect(LIBRARY.length).toBeGreaterThanOrEqual(150)
  })

  it('begin with the dishes', () => {
    expect(LIBRARY[0]).toMatchObject({ id: 'do-the-dishes', title: 'Do the dishes' })
    expect(steps[0]?.text).toBe('Carry the mugs to the sink')
  })

  it('have unique kebab-case ids', () => {
    expect(repeats(LIBRARY.map((task) => task.id))).toEqual([])
    expectEveryTask(({ id }) => /^[a-z]+(-[a-z]+)*$/.test(id))
  })

  it('have unique titles that fit on a chip', () => {
    expect(repeats(LIBRARY.map((task) => task.title))).toEqual([])
    expectEveryTask(({ title }) => /^[A-Z]/.test(title) && title.length <= 26)
  })

  it('complete "Good enough when …"', () => {
    expectEveryTask(({ goodEnough }) => /^[a-z].*[a-z]$/.test(goodEnough))
  })

  it('have a room, a topic and no tag twice', () => {
    expectEveryTask(({ rooms, topics }) => rooms.length > 0 && topics.length > 0)
    expectEveryTask(
      (task) => repeats([...task.rooms, ...task.topics, ...task.demands]).length === 0,
    )
  })

  it('have three to eight other names', () => {
    expectEveryTask(({ alsoCalled }) => alsoCalled.length >= 3 && alsoCalled.length <= 8)
    expectEveryTask(({ title, alsoCalled }) => repeats([title, ...alsoCalled]).length === 0)
  })

  it.each<Topic>(['car', 'outdoors', 'mishaps'])('about %s are left to search', (topic) => {
    expectEveryTask(({ topics, commonness }) => !topics.includes(topic) || commonness === 1)
  })
})

describe('library steps', () => {
  it('come three to seven to a task', () => {
    expectEveryTask((task) => task.steps.length >= 3 && task.steps.length <= 7)
  })

  it('open each task with two minutes or less', () => {
    expectEveryTask(({ steps: [first] }) => first !== undefined && first.minutes <= 2)
  })

  it('are unique', () => {
    expect(repeats(steps.map((step) => step.text))).toEqual([])
  })

  it('can be stored, and so can their smaller moves', () => {
    expect(steps.filter((step) => !stepDraft.safeParse(step).success)).toEqual([])
    expect(moves.filter((move) => !stepText.safeParse(move).success)).toEqual([])
  })

  it('offer two different smaller moves', () => {
    expect(steps.flatMap((step) => repeats([step.text, ...step.smaller]))).toEqual([])
  })

  it('start with a capital and have no final period', () => {
    expect(moves.filter((move) => !/^[A-Z].*[^.\s]$/.test(move))).toEqual([])
  })

  it('never point at another step, since each is shown alone', () => {
    // In a caution such as "once it is cool", the pronoun means the step's own object.
    const pointsElsewhere = /\b(it(?! is)|them|the rest|now|then)\b/i
    expect(moves.filter((move) => pointsElsewhere.test(move))).toEqual([])
  })
})

describe.each(ROOM_KINDS)('a room of kind %s', (room) => {
  const someHomesOnly: readonly Topic[] = ['pets', 'kids', 'shared']
  const suggested = LIBRARY.filter(
    (task) =>
      task.commonness >= 2 &&
      task.rooms.includes(room) &&
      !task.topics.some((topic) => someHomesOnly.includes(topic)),
  )

  it('has at least eight tasks to suggest in any home', () => {
    expect(suggested.length).toBeGreaterThanOrEqual(8)
  })

  it('has at least three that ask nothing of the body or senses', () => {
    expect(suggested.filter((task) => task.demands.length === 0).length).toBeGreaterThanOrEqual(3)
  })
})

describe('every text in the library', () => {
  it('is safe advice', () => {
    expect(texts.filter((text) => findHazard(text) !== null)).toEqual([])
  })

  it('is kind', () => {
    expect(texts.filter((text) => findUnkindWording(text) !== null)).toEqual([])
  })

  it('has no emoji', () => {
    expect(texts.filter((text) => /\p{Extended_Pictographic}/u.test(text))).toEqual([])
  })
})
