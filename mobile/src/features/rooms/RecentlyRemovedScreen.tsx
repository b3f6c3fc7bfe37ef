/** What was deleted in the last 30 days, each with a way back. */
import { dayOf, recentlyRemoved, RESTORE_DAYS, type Day, type RemovedItem } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { useActions, useHome } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { CalmCard } from '../../ui/CalmCard'
import { block, CardList, cardRows } from '../../ui/CardList'
import { Band } from '../../ui/Headers'
import { ListRow } from '../../ui/ListRow'
import { Screen } from '../../ui/Screen'
import { showSnack } from '../../ui/Snack'
import { counted, relativeDay } from '../../ui/wording'

function describe({ kind, others, deletedAt }: RemovedItem, today: Day): string {
  const what = {
    room: others > 0 ? `Room with ${counted(others, 'task')}` : 'Room',
    task: others > 0 ? counted(others + 1, 'task') : 'Task',
    step: others > 0 ? counted(others + 1, 'step') : 'Step',
  }[kind]
  return `${what} · removed ${relativeDay(dayOf(deletedAt), today)}`
}

export function RecentlyRemovedScreen(): ReactElement {
  const { restore } = useActions()
  const { home, today } = useHome()
  const items = recentlyRemoved(home, today)

  function bringBack({ removalId, name }: RemovedItem): void {
    restore(removalId)
    showSnack(`Brought back ${name}`)
  }

  return (
    <Screen
      list
      header={
        <Band
          back
          title="Recently removed"
          subtitle={`Things wait here for ${RESTORE_DAYS} days.`}
        />
      }
    >
      <CardList
        parts={[
          block(
            'empty',
            items.length === 0 && (
              <CalmCard
                title="Nothing here"
                text="If you delete a room, task or step, this is where to find it."
              />
            ),
          ),
          cardRows(
            null,
            items,
            (item) => item.removalId,
            (item) => (
              <ListRow
                title={item.name}
                detail={describe(item, today)}
                end={
                  <Button
                    look="chip"
                    label="Bring back"
                    spoken={`Bring back ${item.name}`}
                    onPress={() => bringBack(item)}
                  />
                }
              />
            ),
          ),
        ]}
      />
    </Screen>
  )
}
