/** A room in the list. A swipe shows Rename and Delete, which its menu has too. */
import type { Room } from '@sunpatch/core'
import { memo, useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon } from '../../ui/Icon'
import { IconButton } from '../../ui/IconButton'
import { EllipsisIcon, PencilIcon, TrashIcon } from '../../ui/icons'
import { Column } from '../../ui/Layout'
import { ListRow } from '../../ui/ListRow'
import { ROOM_ICONS } from '../../ui/roomIcons'
import { goToRoom, useGo } from '../../ui/routes'
import { Tappable } from '../../ui/Tappable'
import { paletteStyles } from '../../ui/theme'
import { openTaskCount } from '../../ui/wording'
import { Words } from '../../ui/Words'
import type { RoomAction } from './RoomActions'

interface Props {
  room: Room
  openTasks: number
  onAction(chosen: { room: Room; action: RoomAction }): void
}

const SWIPE_ACTIONS = [
  { action: 'rename', label: 'Rename', icon: PencilIcon, tone: 'action' },
  { action: 'delete', label: 'Delete', icon: TrashIcon, tone: 'sunLine' },
] as const

export const RoomRow = memo(function RoomRow({ room, openTasks, onAction }: Props): ReactElement {
  const go = useGo()
  const styles = useStyles()
  const swipeable = useRef<SwipeableMethods>(null)
  const [swiped, setSwiped] = useState(false)

  function choose(action: RoomAction): void {
    swipeable.current?.close()
    onAction({ room, action })
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={() => (
        // Empty until swiped, so that a keyboard or a screen reader meets no hidden buttons.
        <View style={styles.actions}>
          {swiped &&
            SWIPE_ACTIONS.map(({ action, label, icon, tone }) => (
              <Tappable key={action} onPress={() => choose(action)} style={styles[action]}>
                <Column gap="none" centered>
                  <Icon shape={icon} tone={tone} />
                  <Words as="small" tone={tone} limited>
                    {label}
                  </Words>
                </Column>
              </Tappable>
            ))}
        </View>
      )}
    >
      <View style={styles.front}>
        <ListRow
          icon={ROOM_ICONS[room.kind]}
          title={room.name}
          detail={openTaskCount(openTasks)}
          // The end of a swipe with a mouse is also a click.
          onPress={() => !swiped && goToRoom(go, room.id)}
          beside={
            <IconButton
              icon={EllipsisIcon}
              tone="quiet"
              spoken={`Options for ${room.name}`}
              onPress={() => choose('menu')}
            />
          }
        />
      </View>
    </Swipeable>
  )
})

const useStyles = paletteStyles((palette) => ({
  front: { backgroundColor: palette.card },
  actions: { width: 168, flexDirection: 'row' },
  rename: { flex: 1, backgroundColor: palette.tint },
  delete: { flex: 1, backgroundColor: palette.sunTint },
}))
