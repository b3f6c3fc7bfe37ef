/** What the onboarding answers mean. A question without an answer has a default, never stored. */
import { NONE_OF_THESE, QUESTIONS, type ChoiceOf, type QuestionKey } from '../data/questions'
import type { Home } from '../domain/home'
import type { Topic } from '../domain/library'
import type { Change, ReminderSetting } from '../domain/records'
import { ENERGIES, type Demand, type Energy, type RoomKind, type Voice } from '../domain/values'

export interface Preferences {
  reason: ChoiceOf<'reason'>
  obstacle: ChoiceOf<'obstacle'>
  energy: Energy
  space: ChoiceOf<'space'>
  household: Topic[]
  reliefRoom?: RoomKind
  piles: Topic[]
  avoid: Demand[]
  planMinutes: number
  /** How many things make a day's plenty. */
  enough: number
  voice: Voice
  smallDigits: boolean
  spot: ChoiceOf<'spot'>
}

const ENOUGH = { one: 1, three: 3, open: Infinity }
const NUDGE_TIMES: Record<string, string> = {
  morning: '09:00',
  afternoon: '14:00',
  evening: '18:00',
}
const NO_REMINDER: ReminderSetting = {
  id: 'reminder',
  enabled: false,
  times: ['18:00'],
  quietStart: '22:00',
  quietEnd: '08:00',
}

export function answerTo<K extends QuestionKey>(home: Home, key: K): ChoiceOf<K>[] {
  const known = Object.keys(QUESTIONS[key].choices)
  return (home.get('answer', key)?.value.split(',') ?? []).filter((value): value is ChoiceOf<K> =>
    known.includes(value),
  )
}

export function preferencesOf(home: Home): Preferences {
  const one = <K extends QuestionKey>(key: K, otherwise: ChoiceOf<K>): ChoiceOf<K> =>
    answerTo(home, key)[0] ?? otherwise
  return {
    reason: one('reason', 'stuck'),
    obstacle: one('obstacle', 'starting'),
    energy: one('energy', 'medium'),
    space: one('space', 'apartment'),
    household: answerTo(home, 'household').filter((choice) => choice !== NONE_OF_THESE),
    reliefRoom: answerTo(home, 'reliefRoom')[0],
    piles: answerTo(home, 'piles'),
    avoid: [...answerTo(home, 'body'), ...answerTo(home, 'senses')].filter(
      (choice) => choice !== NONE_OF_THESE,
    ),
    planMinutes: Number(one('minutes', '15')),
    enough: ENOUGH[one('enough', 'open')],
    voice: one('voice', 'soft'),
    smallDigits: one('timers', 'helpful') === 'stressful',
    spot: one('spot', 'sofa'),
  }
}

export function reminderOf(home: Home): ReminderSetting {
  return home.get('reminder', 'reminder') ?? NO_REMINDER
}

/** Two answers are also settings of their own: the default energy and the reminder. */
export function answerQuestion(
  home: Home,
  key: QuestionKey,
  choices: readonly string[],
  timezone: string,
): Change[] {
  if (choices.length === 0 && !home.get('answer', key)) return []
  const value = choices.join(',')
  const changes: Change[] = [{ kind: 'answer', data: { id: key, value } }]
  if (key === 'energy') {
    const energyDefault = ENERGIES.find((energy) => energy === value)
    changes.push({ kind: 'profile', data: { id: 'profile', energyDefault, timezone } })
  }
  if (key === 'nudge') {
    const time = NUDGE_TIMES[value]
    const wish = time ? { enabled: true, times: [time] } : { enabled: false }
    changes.push({ kind: 'reminder', data: { ...reminderOf(home), ...wish } })
  }
  return changes
}
