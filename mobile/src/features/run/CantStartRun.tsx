/** "can't start?": exactly one micro-task, with two more ways in. */
import { cantStartOffer, newTimer, SOMETHING_ELSE, startTimer, type Offer } from '@sunpatch/core'
import { useState, type ReactElement } from 'react'
import { useActions, useHome, usePreferences } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { CheckIcon, PlayIcon } from '../../ui/icons'
import { Row } from '../../ui/Layout'
import { useGo } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { partOf } from '../../ui/wording'
import { OfferFacts } from './OfferFacts'
import { RunBar } from './RunBar'
import { SingleStep } from './SingleStep'
import { useDone } from './useDone'
import { draftRun } from './useOpenRun'
import type { RunControl } from './useRun'
import { useSmaller } from './useSmaller'

export function CantStartRun({
  control,
  offer,
}: {
  control: RunControl
  offer: Offer
}): ReactElement {
  const go = useGo()
  const { endRun } = useActions()
  const { home, today } = useHome()
  const { avoid } = usePreferences()
  const [walk, setWalk] = useState({ seated: false, seen: [offer.id] })
  const smaller = useSmaller(offer)
  const done = useDone(control.tick)
  const started = control.run.timer?.started

  function offerAnother(seated: boolean): void {
    const unseen = cantStartOffer(home, today, { avoid, seated, seen: walk.seen })
    const next = unseen ?? cantStartOffer(home, today, { avoid, seated, seen: [offer.id] }) ?? offer
    setWalk({ seated, seen: [...(unseen ? walk.seen : []), next.id] })
    control.change({ offers: [next], timer: started ? control.run.timer : newTimer(next.minutes) })
  }

  function openOneKind(): void {
    go.replace('Run', { run: draftRun('oneKind', home) })
    endRun(control.run.id)
  }

  return (
    <Screen
      header={<RunBar control={control} />}
      footer={
        <>
          {!started && (
            <Button
              icon={PlayIcon}
              label="Start timer"
              onPress={() => control.moveTimer(startTimer)}
            />
          )}
          <Button
            look={started ? 'filled' : 'soft'}
            icon={CheckIcon}
            label="Done"
            onPress={() => done(smaller.shown, smaller)}
          />
          <Row wrap>
            <Button
              look="link"
              grow
              label="Another one"
              onPress={() => offerAnother(walk.seated)}
            />
            <Button look="link" grow {...smaller.link} />
          </Row>
        </>
      }
    >
      <SingleStep
        control={control}
        offer={smaller.shown}
        note={smaller.toward ?? partOf(offer) ?? offer.hint}
        ringSize={168}
      >
        <OfferFacts offer={smaller.shown} centered />
      </SingleStep>
      {started ? (
        <Button look="quiet" label="I did something else" onPress={() => done(SOMETHING_ELSE)} />
      ) : (
        <Row centered wrap>
          <Button
            look="chip"
            label={walk.seated ? 'I can get up' : "From where I'm sitting"}
            onPress={() => offerAnother(!walk.seated)}
          />
          <Button look="chip" label="It's all too much" onPress={openOneKind} />
        </Row>
      )}
    </Screen>
  )
}
