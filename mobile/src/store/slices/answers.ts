import { answerQuestion, reminderOf, type QuestionKey, type ReminderSetting } from '@sunpatch/core'
import { timezone } from '../../adapters/clock'
import type { GetBase } from './base'

export interface AnswersSlice {
  answer(key: QuestionKey, choices: readonly string[]): void
  changeReminder(fields: Partial<ReminderSetting>): void
}

export function answersSlice(get: GetBase): AnswersSlice {
  return {
    answer: (key, choices) => get().write(answerQuestion(get().home, key, choices, timezone())),
    changeReminder: (fields) =>
      get().write([{ kind: 'reminder', data: { ...reminderOf(get().home), ...fields } }]),
  }
}
