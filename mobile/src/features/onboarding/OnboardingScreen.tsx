/** The fifteen questions, one at a time. The place is stored, so a restart picks up there. */
import { useIsFocused } from '@react-navigation/native'
import { QUESTION_KEYS, QUESTIONS, type Question } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useActions, useHomeState } from '../../store/homeStore'
import { Announced } from '../../ui/Announced'
import { Button } from '../../ui/Button'
import { Bar } from '../../ui/Headers'
import { IconButton } from '../../ui/IconButton'
import { ChevronLeftIcon } from '../../ui/icons'
import { Column, Row, Spacer } from '../../ui/Layout'
import { Mark } from '../../ui/Mark'
import { useGo } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { paletteStyles, space } from '../../ui/theme'
import { useAndroidBack } from '../../ui/useAndroidBack'
import { Words } from '../../ui/Words'
import { AnswerChips } from './AnswerChips'

export function OnboardingScreen(): ReactElement {
  const go = useGo()
  const styles = useStyles()
  const { keep } = useActions()
  const place = useHomeState((state) => state.notes.welcome?.question ?? 0)
  const questionKey = QUESTION_KEYS[place] ?? 'reason'
  const { asks, why, many }: Question = QUESTIONS[questionKey]

  function startNow(): void {
    keep('welcome', { stage: 'firstTask', question: place })
    go.replace('FirstTask')
  }
  const moveTo = (question: number): void =>
    question < QUESTION_KEYS.length ? keep('welcome', { stage: 'questions', question }) : startNow()
  const next = (): void => moveTo(place + 1)
  const back = (): void => moveTo(place - 1)
  useAndroidBack(back, useIsFocused() && place > 0)

  return (
    <Screen
      header={
        <>
          <Bar
            title={`${place + 1} of ${QUESTION_KEYS.length}`}
            start={place > 0 && <IconButton icon={ChevronLeftIcon} spoken="Back" onPress={back} />}
            end={<Button look="link" label="Skip" limited onPress={next} />}
          />
          <View aria-hidden style={styles.track}>
            <View
              style={[styles.progress, { width: `${((place + 1) / QUESTION_KEYS.length) * 100}%` }]}
            />
          </View>
        </>
      }
      footer={
        <>
          {many && <Button label="Next" onPress={next} />}
          <Button
            look={place === 0 ? 'sunny' : 'link'}
            label="I need to start now"
            onPress={startNow}
          />
          {place === 0 && (
            <Button look="link" label="I have an account" onPress={() => go.navigate('SignIn')} />
          )}
        </>
      }
    >
      {place === 0 && (
        <Row gap="m" style={styles.hello}>
          <Mark width={64} />
          <Column gap="none" fill>
            <Words as="strong" tone="action">
              Welcome to Sunpatch
            </Words>
            <Words as="note">One small bright spot is enough.</Words>
          </Column>
        </Row>
      )}
      <Announced text={asks}>
        <Column gap="s" style={styles.question}>
          <Words as="title" role="heading" aria-level={2}>
            {asks}
          </Words>
          <Words tone="quiet">{why}</Words>
        </Column>
      </Announced>
      <Spacer />
      <AnswerChips questionKey={questionKey} onSettled={next} />
      <Spacer />
    </Screen>
  )
}

const useStyles = paletteStyles((palette) => ({
  track: { height: 6, marginHorizontal: space.l, borderRadius: 3, backgroundColor: palette.tint },
  progress: { height: 6, borderRadius: 3, backgroundColor: palette.action },
  hello: { marginTop: space.s },
  question: { marginTop: space.l },
}))
