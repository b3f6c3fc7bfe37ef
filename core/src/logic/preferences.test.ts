import { describe, expect, it } from 'vitest'
import { Person, texts } from '../../../test/core/person'
import { FIRST_TASKS } from '../data/firstTasks'
import { MICRO_TASKS } from '../data/microTasks'
import { COACHING_LINES, NUDGE_PHRASES } from '../data/phrases'
import { QUESTION_KEYS, QUESTIONS } from '../data/questions'
import { QUICK_WINS } from '../data/quickWins'
import { ROOM_NAMES } from '../data/rooms'
import { panicList } from './panic'
import { rulePlan } from './planning'
import { answerQuestion, preferencesOf, reminderOf } from './preferences'
import { cantStartOffer, microTasks, resetOffers } from './quickSteps'
import { newRoom, suggestRooms } from './rooms'
import { totalMinutes } from './sizing'
import { suggestTasks } from './suggestions'

const choicesOf = (key) => Object.keys(QUESTIONS[key].choices)
const realChoicesOf = (key) => choicesOf(key).filter((choice) => choice !== 'none')
const EVERY_CHOICE = QUESTION_KEYS.flatMap((key) => choicesOf(key).map((choice) => [key, choice]))

/** What the app gives someone who has answered one question. */
function after(key, ...choices) {
  const me = new Person()
  me.answer(key, ...choices)
  const { home, today, now } = me
  const preferences = preferencesOf(home)
  const { spot, reason, voice, obstacle, avoid } = preferences
  const wish = { today, passed: [], energy: 'high', minutes: 60, avoid }
  return {
    ...preferences,
    home,
    firstTask: FIRST_TASKS[spot][reason].text,
    coaching: COACHING_LINES[voice][obstacle],
    nudges: NUDGE_PHRASES[voice],
    reminder: reminderOf(home),
    chips: suggestRooms([], preferences),
    byRoom: Object.values(ROOM_NAMES).map((name) =>
      suggestTasks(home, newRoom(name, now), preferences),
    ),
    builtIns: [
      ...microTasks(home, today, avoid),
      ...panicList(home, wish),
      ...rulePlan(home, wish),
    ],
  }
}

const CHANGES = {
  reason: ['firstTask'],
  obstacle: ['coaching'],
  energy: ['energy', 'byRoom'],
  space: ['chips'],
  household: ['byRoom'],
  reliefRoom: ['chips'],
  piles: ['byRoom'],
  body: ['byRoom', 'builtIns'],
  senses: ['byRoom', 'builtIns'],
  minutes: ['planMinutes'],
  enough: ['enough'],
  voice: ['coaching', 'nudges'],
  timers: ['smallDigits'],
  nudge: ['reminder'],
  spot: ['firstTask'],
}

describe('the onboarding answers', () => {
  it('are fifteen', () => {
    expect(QUESTION_KEYS).toHaveLength(15)
  })

  it.each(QUESTION_KEYS)('%s: no two choices lead to the same app', (key) => {
    const apps = choicesOf(key).map((choice) => after(key, choice))
    for (const part of CHANGES[key]) {
      expect(new Set(apps.map((app) => JSON.stringify(app[part]))).size, part).toBe(apps.length)
    }
  })

  it('energy is the stored default, and sizes the suggestions', () => {
    const size = (energy) =>
      totalMinutes(
        after('energy', energy)
          .byRoom.flat()
          .flatMap(({ steps }) => steps),
      )
    expect(size('low')).toBeLessThan(size('medium'))
    expect(size('medium')).toBeLessThan(size('high'))
    expect(after('energy', 'low').home.get('profile', 'profile').energyDefault).toBe('low')
  })

  it.each(realChoicesOf('household'))('household adds %s suggestions', (topic) => {
    const topics = (choice) =>
      after('household', choice)
        .byRoom.flat()
        .flatMap((task) => task.topics)
    expect(topics(topic)).toContain(topic)
    expect(topics('none')).not.toContain(topic)
  })

  it.each(choicesOf('reliefRoom'))('reliefRoom makes %s the first chip', (kind) => {
    expect(after('reliefRoom', kind).chips[0]).toBe(ROOM_NAMES[kind])
  })

  it.each([
    ['dishes', 'kitchen'],
    ['laundry', 'bedroom'],
    ['trash', 'kitchen'],
    ['paper', 'desk'],
  ])('piles puts %s on top in the %s', (topic, kind) => {
    const [top] = after('piles', topic).byRoom[Object.keys(ROOM_NAMES).indexOf(kind)]
    expect(top.topics).toContain(topic)
  })

  it.each(['body', 'senses'])('%s filters built-ins and suggestions', (key) => {
    const source = ({ id }) => [...MICRO_TASKS, ...QUICK_WINS].find((step) => step.id === id)
    for (const demand of realChoicesOf(key)) {
      const { byRoom, builtIns } = after(key, demand)
      const offered = [...byRoom.flat(), ...builtIns.map(source)]
      expect(offered.flatMap(({ demands }) => demands)).not.toContain(demand)
    }
  })

  it.each([
    ['minutes', '30', { planMinutes: 30 }],
    ['enough', 'one', { enough: 1 }],
    ['enough', 'three', { enough: 3 }],
    ['enough', 'open', { enough: Infinity }],
    ['timers', 'stressful', { smallDigits: true }],
    ['nudge', 'morning', { reminder: { enabled: true, times: ['09:00'] } }],
    ['nudge', 'none', { reminder: { enabled: false } }],
  ])('%s: %s means what it says', (key, choice, meaning) => {
    expect(after(key, choice)).toMatchObject(meaning)
  })

  it("reliefRoom breaks a tie on Today, and not in can't start?", () => {
    const me = new Person()
    me.addTask('Dishes', [2])
    me.addTask('Papers', [2], { room: me.addRoom('Desk') })
    me.answer('reliefRoom', 'desk')
    const quickest = cantStartOffer(me.home, me.today, { avoid: [], seated: false, seen: [] })
    expect(texts([me.card(), quickest])).toEqual(['Papers 1', 'Dishes 1'])
  })

  it.each(EVERY_CHOICE)(
    "%s: %s makes no room, and never reorders the user's steps",
    (key, choice) => {
      const me = new Person()
      me.answer(key, choice)
      expect(me.home.all('room')).toEqual([])
      me.addTask('A', [
        [2, 1],
        [4, 5],
      ])
      me.addTask(
        'B',
        [
          [3, 4],
          [1, 2],
        ],
        { room: me.addRoom('Desk') },
      )
      const { home, today } = me
      const wish = {
        ...preferencesOf(home),
        today,
        passed: [],
        minutes: 10,
        seated: false,
        seen: [],
      }
      expect(texts([me.card(), cantStartOffer(home, today, wish)])).toEqual(['A 1', 'B 2'])
      expect(texts(resetOffers(home, today, wish.avoid))).toEqual(['B 2', 'A 1', 'B 1'])
      expect(texts(panicList(home, wish))).toEqual(['A 2', 'B 1', 'B 2', 'A 1'])
      expect(texts(rulePlan(home, { ...wish, energy: 'low' }))).toEqual(['A 1', 'A 2', 'B 1'])
    },
  )
})

describe('a question without an answer', () => {
  const { home } = new Person()

  it('stores nothing when it is skipped, and leaves reminders off', () => {
    expect(QUESTION_KEYS.flatMap((key) => answerQuestion(home, key, [], 'UTC'))).toEqual([])
    expect(reminderOf(home).enabled).toBe(false)
  })

  it('has its default once cleared, or when its stored value is unknown', () => {
    const me = new Person()
    me.answer('piles', 'dishes', 'paper')
    expect(preferencesOf(me.home).piles).toEqual(['dishes', 'paper'])
    me.answer('piles')
    me.answer('voice', 'pirate')
    expect(preferencesOf(me.home)).toEqual(preferencesOf(home))
  })
})
