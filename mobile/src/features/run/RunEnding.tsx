/** How a run ends: with what got done, and kindly when that is nothing. Ticks still count here. */
import { runTicks, tinyThingsDone } from '@sunpatch/core'
import { useEffect, type ReactElement } from 'react'
import { useActions, useHome } from '../../store/homeStore'
import { Announced } from '../../ui/Announced'
import { Button } from '../../ui/Button'
import { RowsCard, Section } from '../../ui/Card'
import { CheckRow } from '../../ui/CheckRow'
import { Bar } from '../../ui/Headers'
import { Hero } from '../../ui/Hero'
import { useGo } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { whereAndHowLong } from '../../ui/wording'
import { RUN_WORDS } from './modes'
import { RunChecklist } from './RunChecklist'
import { draftRun } from './useOpenRun'
import type { RunControl } from './useRun'

/** Enough to tick what was in hand at the bell, and too few to read as a pile left over. */
const STILL_TICKABLE = 3

export function RunEnding({ control }: { control: RunControl }): ReactElement {
  const go = useGo()
  const { run, left, timeIsUp } = control
  const { endRun, undoTick } = useActions()
  const { home, today } = useHome()
  const ticks = runTicks(home, run, today)
  const first = run.mode === 'first'
  const title = ticks.length > 0 ? tinyThingsDone(ticks.length) : 'You showed up'
  const praise =
    ticks.length > 0 ? 'Today has its heart.' : 'Starting is the hard part, and you did it.'
  const text = timeIsUp ? `That's the timer. ${praise}` : praise

  // Elsewhere, going back leaves a run to come back to. From here there is nothing left to resume.
  useEffect(() => go.addListener('beforeRemove', () => endRun(run.id)), [go, endRun, run.id])

  return (
    <Screen
      header={<Bar title={RUN_WORDS[run.mode].title} start={first ? null : undefined} />}
      footer={
        <>
          <Button label={first ? 'Continue' : 'Back to Today'} onPress={control.end} />
          {left.length > 0 && (
            <Button
              look="soft"
              label={timeIsUp ? '5 more minutes' : 'Keep going'}
              onPress={control.goOn}
            />
          )}
          {run.mode === 'cantStart' && left.length === 0 && (
            <Button
              look="soft"
              label="One more"
              onPress={() => go.replace('Run', { run: draftRun('cantStart', home) })}
            />
          )}
        </>
      }
    >
      <Announced text={`${title}. ${text}`} onArrival>
        <Hero title={title} text={text} />
      </Announced>
      {ticks.length > 0 && (
        <Section label="What got done">
          <RowsCard>
            {ticks.map((tick) => (
              <CheckRow
                key={tick.id}
                text={tick.text}
                detail={whereAndHowLong(tick)}
                checked
                onToggle={() => undoTick(tick.id)}
              />
            ))}
          </RowsCard>
        </Section>
      )}
      {left.length > 0 && (
        <Section label="Anything else to tick?">
          <RunChecklist control={control} offers={left.slice(0, STILL_TICKABLE)} />
        </Section>
      )}
    </Screen>
  )
}
