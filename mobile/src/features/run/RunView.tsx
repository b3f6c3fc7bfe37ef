/** The one run screen: a single step, a list, or the ending. */
import type { Run } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { CantStartRun } from './CantStartRun'
import { FirstRun } from './FirstRun'
import { ListRun } from './ListRun'
import { RunEnding } from './RunEnding'
import { useRun } from './useRun'

interface Props {
  draft: Run
  onEnded(): void
}

export function RunView({ draft, onEnded }: Props): ReactElement {
  const control = useRun(draft, onEnded)
  const { run, over } = control
  const [current] = control.left
  if (over || !current) return <RunEnding control={control} />
  if (run.mode === 'first') return <FirstRun control={control} offer={current} />
  if (run.mode === 'cantStart') return <CantStartRun control={control} offer={current} />
  return <ListRun control={control} offer={current} />
}
