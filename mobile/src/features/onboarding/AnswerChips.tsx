/** One question's large chips. A tap saves the answer at once. */
import { answerTo, NONE_OF_THESE, QUESTIONS, type Question, type QuestionKey } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { useActions, useHome } from '../../store/homeStore'
import { BigChoice } from '../../ui/BigChoice'
import { BatteryFullIcon, BatteryLowIcon, BatteryMediumIcon, type IconShape } from '../../ui/icons'
import { Column } from '../../ui/Layout'
import { ROOM_ICONS } from '../../ui/roomIcons'

interface Props {
  questionKey: QuestionKey
  /** Called when a single choice has settled the question. */
  onSettled(): void
}

const ICONS: Partial<Record<QuestionKey, Record<string, IconShape>>> = {
  energy: { low: BatteryLowIcon, medium: BatteryMediumIcon, high: BatteryFullIcon },
  reliefRoom: ROOM_ICONS,
}

function toggled(chosen: readonly string[], value: string): string[] {
  if (chosen.includes(value)) return chosen.filter((other) => other !== value)
  if (value === NONE_OF_THESE) return [value]
  return [...chosen.filter((other) => other !== NONE_OF_THESE), value]
}

export function AnswerChips({ questionKey, onSettled }: Props): ReactElement {
  const { answer } = useActions()
  const { asks, choices, many }: Question = QUESTIONS[questionKey]
  const chosen: string[] = answerTo(useHome().home, questionKey)

  function choose(value: string): void {
    answer(questionKey, many ? toggled(chosen, value) : [value])
    if (!many) onSettled()
  }

  return (
    <Column role={many ? 'group' : 'radiogroup'} aria-label={asks}>
      {Object.entries(choices).map(([value, label], place) => (
        <BigChoice
          // By place, so that the keyboard's focus stays put from one question to the next.
          key={place}
          role={many ? 'checkbox' : 'radio'}
          label={label}
          icon={ICONS[questionKey]?.[value]}
          checked={chosen.includes(value)}
          onPress={() => choose(value)}
        />
      ))}
    </Column>
  )
}
