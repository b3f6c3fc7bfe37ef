/** A run over several steps. Once it is going, one of them stands out as the thing to do now. */
import { SOMETHING_ELSE, startTimer, type Offer } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { Announced } from '../../ui/Announced'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { CheckIcon, PlayIcon, TimerIcon } from '../../ui/icons'
import { Column, Row } from '../../ui/Layout'
import { useGo } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { partOf, whereAndHowLong } from '../../ui/wording'
import { Words } from '../../ui/Words'
import { usePremiumAction } from '../premium/usePremiumAction'
import { RUN_WORDS } from './modes'
import { RunBar } from './RunBar'
import { RunChecklist } from './RunChecklist'
import { RunTimer } from './RunTimer'
import { useDone } from './useDone'
import type { RunControl } from './useRun'
import { useSmaller } from './useSmaller'

export function ListRun({ control, offer }: { control: RunControl; offer: Offer }): ReactElement {
  const go = useGo()
  const { run, finished } = control
  const { opening } = RUN_WORDS[run.mode]
  const smaller = useSmaller(offer)
  const done = useDone(control.tick)
  const panicMode = usePremiumAction(() => go.navigate('PanicMode'))
  const waitsForStart = run.timer?.started === false
  const standsOut = run.timer?.started || run.mode === 'oneKind' || smaller.isSmaller
  const listed = run.offers.filter(({ id }) =>
    run.mode === 'oneKind' ? finished.has(id) : !standsOut || id !== offer.id,
  )
  const note = smaller.toward ?? offer.hint ?? partOf(offer)
  const otherMoves = (
    <Row wrap gap="none">
      <Button look="link" grow {...smaller.link} />
      <Button look="link" grow label="I did something else" onPress={() => done(SOMETHING_ELSE)} />
    </Row>
  )

  return (
    <Screen
      header={<RunBar control={control} />}
      footer={
        waitsForStart ? (
          <Button icon={PlayIcon} label="Start" onPress={() => control.moveTimer(startTimer)} />
        ) : (
          run.mode === 'panic' && (
            <Button look="soft" icon={TimerIcon} label="Panic clean mode" {...panicMode} />
          )
        )
      }
    >
      <RunTimer control={control} size={168} />
      {opening && !run.timer?.started ? (
        <Words tone="quiet" centered>
          {opening}
        </Words>
      ) : null}
      {standsOut && (
        <Card>
          <Announced text={smaller.shown.text}>
            <Column gap="s">
              <Words as="label">Now · {whereAndHowLong(smaller.shown)}</Words>
              <Words as="step" role="heading" aria-level={2}>
                {smaller.shown.text}
              </Words>
              {note ? <Words as="note">{note}</Words> : null}
            </Column>
          </Announced>
          <Button
            look={waitsForStart ? 'soft' : 'filled'}
            icon={CheckIcon}
            label="Done"
            onPress={() => done(smaller.shown, smaller)}
          />
          {otherMoves}
        </Card>
      )}
      <RunChecklist control={control} offers={listed} />
      {!standsOut && otherMoves}
    </Screen>
  )
}
