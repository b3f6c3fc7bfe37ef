/** The newcomer's run. Done works without Start, and Skip moves on without a word. */
import { startTimer, type Offer } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { Button } from '../../ui/Button'
import { withGlow } from '../../ui/Glow'
import { Bar } from '../../ui/Headers'
import { CheckIcon, PlayIcon } from '../../ui/icons'
import { Screen } from '../../ui/Screen'
import { RUN_WORDS } from './modes'
import { SingleStep } from './SingleStep'
import type { RunControl } from './useRun'
import { useSmaller } from './useSmaller'

export function FirstRun({ control, offer }: { control: RunControl; offer: Offer }): ReactElement {
  const smaller = useSmaller(offer)
  const started = control.run.timer?.started

  function finish(): void {
    control.tick(smaller.shown)
    control.end()
  }

  return (
    <Screen
      header={
        <Bar
          title={RUN_WORDS.first.title}
          start={null}
          end={<Button look="link" label="Skip" limited onPress={control.end} />}
        />
      }
      footer={
        <>
          {!started && (
            <Button icon={PlayIcon} label="Start" onPress={() => control.moveTimer(startTimer)} />
          )}
          <Button
            look={started ? 'filled' : 'soft'}
            icon={CheckIcon}
            label="Done"
            onPress={() => withGlow(finish)}
          />
        </>
      }
    >
      <SingleStep
        control={control}
        offer={smaller.shown}
        note={smaller.toward ?? offer.hint}
        ringSize={220}
      />
      <Button look="link" {...smaller.link} />
    </Screen>
  )
}
