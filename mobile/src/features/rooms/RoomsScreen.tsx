/** Every room, with how many of its tasks are open. */
import { listRooms, progressIn } from '@sunpatch/core'
import { useState, type ComponentProps, type ReactElement } from 'react'
import { useHomeInView } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { block, CardList, cardRows } from '../../ui/CardList'
import { Band, SettingsButton } from '../../ui/Headers'
import { PlusIcon, RotateCcwIcon } from '../../ui/icons'
import { useGo } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { ScanButton } from '../scan/ScanButton'
import { AddRoomSheet } from './AddRoomSheet'
import { FirstRoomCard } from './FirstRoomCard'
import { RoomActions } from './RoomActions'
import { RoomRow } from './RoomRow'

export function RoomsScreen(): ReactElement {
  const go = useGo()
  const { home, today } = useHomeInView()
  const [adding, setAdding] = useState(false)
  const [acting, setActing] = useState<Omit<ComponentProps<typeof RoomActions>, 'onClose'>>()
  const rooms = listRooms(home)

  return (
    <Screen
      list
      header={<Band title="Rooms" subtitle="One corner at a time." end={<SettingsButton />} />}
      footer={<Button icon={PlusIcon} label="Add room" onPress={() => setAdding(true)} />}
    >
      <CardList
        parts={[
          block('first', rooms.length === 0 && <FirstRoomCard />),
          cardRows(
            null,
            rooms,
            (room) => room.id,
            (room) => (
              <RoomRow
                room={room}
                openTasks={
                  progressIn(home, room.id, today).filter(({ status }) => status === 'open').length
                }
                onAction={setActing}
              />
            ),
          ),
          block('scan', <ScanButton />),
          block(
            'removed',
            <Button
              look="quiet"
              icon={RotateCcwIcon}
              label="Recently removed"
              onPress={() => go.navigate('RecentlyRemoved')}
            />,
          ),
        ]}
      />
      {adding && <AddRoomSheet onClose={() => setAdding(false)} />}
      {acting && <RoomActions {...acting} onClose={() => setActing(undefined)} />}
    </Screen>
  )
}
