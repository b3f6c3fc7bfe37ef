/** The way back to a run that was left going. */
import { hasOffersLeft } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { useActions, useHomeState } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { RowsCard } from '../../ui/Card'
import { PlayIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { useGo } from '../../ui/routes'
import { RUN_WORDS } from '../run/modes'

export function RunUnderWay(): ReactElement | null {
  const go = useGo()
  const { endRun } = useActions()
  const run = useHomeState(({ home, notes, today }) =>
    notes.run && hasOffersLeft(home, notes.run, today) ? notes.run : undefined,
  )
  if (!run) return null
  return (
    <RowsCard>
      <ListRow
        icon={PlayIcon}
        title="Pick up where you were"
        detail={RUN_WORDS[run.mode].title}
        onPress={() => go.navigate('Run', { run })}
        beside={<Button look="quiet" limited label="Finish" onPress={() => endRun(run.id)} />}
      />
    </RowsCard>
  )
}
