/** A run's header. Close leaves the run going, and Finish leads to its ending. */
import type { ReactElement } from 'react'
import { Button } from '../../ui/Button'
import { Bar } from '../../ui/Headers'
import { RUN_WORDS } from './modes'
import type { RunControl } from './useRun'

export function RunBar({ control: { run, begun, stop } }: { control: RunControl }): ReactElement {
  return (
    <Bar
      title={RUN_WORDS[run.mode].title}
      end={begun && <Button look="link" label="Finish" limited onPress={stop} />}
    />
  )
}
