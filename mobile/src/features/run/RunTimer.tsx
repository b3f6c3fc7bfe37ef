/** A run's timer with its controls, its coaching line and, in a long run, the offer of a break. */
import {
  addFiveMinutes,
  COACHING_LINES,
  isBreakDue,
  msRun,
  pauseTimer,
  startTimer,
} from '@sunpatch/core'
import type { ReactElement } from 'react'
import { moment, useClock } from '../../adapters/clock'
import { usePreferences } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { CoffeeIcon, PauseIcon, PlayIcon, PlusIcon } from '../../ui/icons'
import { Column, Row } from '../../ui/Layout'
import { Notice } from '../../ui/Notice'
import { useIsShortScreen } from '../../ui/theme'
import { Words } from '../../ui/Words'
import { TimerRing } from './TimerRing'
import type { RunControl } from './useRun'

interface Props {
  control: RunControl
  size: number
}

export function RunTimer({ control, size }: Props): ReactElement | null {
  const { run, finished, moveTimer } = control
  const { voice, obstacle, smallDigits } = usePreferences()
  const breakIsDue = useClock((now) => isBreakDue(run, now))
  // On a short screen the ring gives way, so that Done stays in view.
  const fit = useIsShortScreen() ? 0.65 : 1
  const { timer } = run
  if (!timer) return null
  const paused = timer.endsAt === undefined
  const lines = COACHING_LINES[voice][obstacle]
  const answerBreak = (move: typeof pauseTimer): void =>
    moveTimer(move, { lastBreakMs: msRun(timer, moment().at) })

  return (
    <Column>
      <TimerRing timer={timer} size={size * fit} smallDigits={smallDigits} />
      {timer.started && (
        <>
          <Row centered wrap>
            <Button
              look="chip"
              icon={paused ? PlayIcon : PauseIcon}
              label={paused ? 'Resume' : 'Pause'}
              onPress={() => moveTimer(paused ? startTimer : pauseTimer)}
            />
            <Button
              look="chip"
              icon={PlusIcon}
              label="5 more minutes"
              onPress={() => moveTimer(addFiveMinutes)}
            />
          </Row>
          <Words as="note" centered>
            {paused ? "Paused. I'll keep your place." : lines[finished.size % lines.length]}
          </Words>
        </>
      )}
      {breakIsDue && (
        <Notice icon={CoffeeIcon} text="You have been at it a while. Want some water and a sit?">
          <Button look="chip" label="Take a break" onPress={() => answerBreak(pauseTimer)} />
          <Button look="chip" label="Keep going" onPress={() => answerBreak(startTimer)} />
        </Notice>
      )}
    </Column>
  )
}
