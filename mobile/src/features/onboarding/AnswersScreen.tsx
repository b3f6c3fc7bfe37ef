/** The onboarding answers, to look over and change. */
import { answerTo, QUESTION_KEYS, QUESTIONS, type Question, type QuestionKey } from '@sunpatch/core'
import { useState, type ReactElement } from 'react'
import { useHome } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { RowsCard } from '../../ui/Card'
import { Band } from '../../ui/Headers'
import { ListRow } from '../../ui/ListRow'
import { Screen } from '../../ui/Screen'
import { Sheet } from '../../ui/Sheet'
import { Words } from '../../ui/Words'
import { AnswerChips } from './AnswerChips'

export function AnswersScreen(): ReactElement {
  const { home } = useHome()
  const [changing, setChanging] = useState<QuestionKey>()
  const close = (): void => setChanging(undefined)
  return (
    <Screen header={<Band back title="My answers" subtitle="Change any of them, any time." />}>
      <RowsCard>
        {QUESTION_KEYS.map((key) => {
          const { asks, choices }: Question = QUESTIONS[key]
          const labels = answerTo(home, key).map((value) => choices[value])
          return (
            <ListRow
              key={key}
              title={asks}
              detail={labels.join(', ') || 'No answer yet'}
              opens
              onPress={() => setChanging(key)}
            />
          )
        })}
      </RowsCard>
      {changing && (
        <Sheet title={QUESTIONS[changing].asks} onClose={close}>
          <Words tone="quiet">{QUESTIONS[changing].why}</Words>
          <AnswerChips questionKey={changing} onSettled={close} />
          {'many' in QUESTIONS[changing] && <Button label="Done" onPress={close} />}
        </Sheet>
      )}
    </Screen>
  )
}
