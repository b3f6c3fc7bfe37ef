/** Room detail: its open tasks, ideas for more, and what is done or put away. */
import { findRoom, progressIn, type Room, type Task, type TaskProgress } from '@sunpatch/core'
import { useState, type ReactElement } from 'react'
import { useHomeInView } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { CalmCard } from '../../ui/CalmCard'
import { block, CardList, cardRows } from '../../ui/CardList'
import { Band } from '../../ui/Headers'
import { IconButton } from '../../ui/IconButton'
import { EllipsisIcon, PlusIcon } from '../../ui/icons'
import { Column } from '../../ui/Layout'
import type { ScreenProps } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { useLeaveWhenRemoved } from '../../ui/useLeaveWhenRemoved'
import { openTaskCount } from '../../ui/wording'
import { HelperPrivacy } from '../helper/HelperStates'
import { ScanButton } from '../scan/ScanButton'
import { AddTaskSheet } from '../tasks/AddTaskSheet'
import { BreakdownSheet } from '../tasks/BreakdownSheet'
import { TaskIdeas } from '../tasks/TaskIdeas'
import { TaskRow } from '../tasks/TaskRow'
import { RoomActions } from './RoomActions'

export function RoomScreen({ route }: ScreenProps<'Room'>): ReactElement | undefined {
  const { home, today } = useHomeInView()
  const { roomId } = route.params
  const room = home.get('room', roomId)
  useLeaveWhenRemoved(!findRoom(home, roomId))
  return room && <RoomDetail key={roomId} room={room} tasks={progressIn(home, roomId, today)} />
}

function RoomDetail({ room, tasks }: { room: Room; tasks: TaskProgress[] }): ReactElement {
  const [sheet, setSheet] = useState<'menu' | 'add' | Task>()
  const close = (): void => setSheet(undefined)
  const those = (status: TaskProgress['status']): TaskProgress[] =>
    tasks.filter((progress) => progress.status === status)
  const rows = (
    label: string | null,
    status: TaskProgress['status'],
  ): ReturnType<typeof cardRows> =>
    cardRows(
      label,
      those(status),
      ({ task }) => task.id,
      (progress) => <TaskRow progress={progress} onBreakDown={setSheet} />,
    )

  return (
    <Screen
      list
      header={
        <Band
          back
          title={room.name}
          subtitle={openTaskCount(those('open').length)}
          end={
            <IconButton
              icon={EllipsisIcon}
              tone="onBand"
              spoken="Room options"
              onPress={() => setSheet('menu')}
            />
          }
        />
      }
      footer={<Button icon={PlusIcon} label="Add task" onPress={() => setSheet('add')} />}
    >
      <CardList
        parts={[
          block(
            'empty',
            tasks.length === 0 && (
              <CalmCard
                title="A fresh page"
                text="Tap an idea below. It comes with its own small steps."
              />
            ),
          ),
          rows(null, 'open'),
          block(
            'ideas',
            <Column>
              {tasks.length > 0 && <HelperPrivacy sends="task" />}
              <TaskIdeas room={room} label="Ideas for this room" />
              <ScanButton roomId={room.id} />
            </Column>,
          ),
          rows('Done', 'done'),
          rows('Put away for now', 'archived'),
        ]}
      />
      {sheet === 'menu' && <RoomActions room={room} action="menu" onClose={close} />}
      {sheet === 'add' && <AddTaskSheet room={room} onClose={close} />}
      {typeof sheet === 'object' && <BreakdownSheet task={sheet} onClose={close} />}
    </Screen>
  )
}
