/** A room's menu, and the rename sheet and delete question that it or a swipe leads to. */
import { progressIn, RESTORE_DAYS, TEXT_LIMITS, type Room } from '@sunpatch/core'
import { useState, type ReactElement } from 'react'
import { useActions, useHome } from '../../store/homeStore'
import { RowsCard } from '../../ui/Card'
import { ConfirmDialog } from '../../ui/ConfirmDialog'
import { ArchiveIcon, ArchiveRestoreIcon, PencilIcon, TrashIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { RenameSheet } from '../../ui/RenameSheet'
import { Sheet } from '../../ui/Sheet'
import { showFollowingSnack } from '../../ui/Snack'
import { counted } from '../../ui/wording'

export type RoomAction = 'menu' | 'rename' | 'delete'

interface Props {
  room: Room
  action: RoomAction
  onClose(): void
}

export function RoomActions({ room, action, onClose }: Props): ReactElement {
  const { renameRoom, removeRoom, restore, setArchived } = useActions()
  const { home, today } = useHome()
  const [shown, setShown] = useState(action)
  const tasks = progressIn(home, room.id, today).map(({ task }) => task)

  function remove(): void {
    onClose()
    const removalId = removeRoom(room)
    showFollowingSnack(`Deleted ${room.name}`, () => restore(removalId))
  }

  function archiveAll(archived: boolean): void {
    const moved = tasks.filter((task) => task.archived !== archived)
    onClose()
    setArchived(moved, archived)
    showFollowingSnack(
      `${archived ? 'Put away' : 'Brought back'} ${counted(moved.length, 'task')}`,
      () => setArchived(moved, !archived),
    )
  }

  if (shown === 'rename') {
    return (
      <RenameSheet
        title="Rename room"
        label="Room name"
        name={room.name}
        limit={TEXT_LIMITS.room}
        onSave={(name) => renameRoom(room, name)}
        onClose={onClose}
      />
    )
  }
  if (shown === 'delete') {
    return (
      <ConfirmDialog
        title={`Delete ${room.name}?`}
        text={`Its tasks go with it, and your hearts stay. You can bring it back for ${RESTORE_DAYS} days.`}
        confirm="Delete room"
        cancel="Keep it"
        onConfirm={remove}
        onCancel={onClose}
      />
    )
  }
  return (
    <Sheet title={room.name} onClose={onClose}>
      <RowsCard>
        <ListRow icon={PencilIcon} title="Rename" onPress={() => setShown('rename')} />
        {tasks.some((task) => !task.archived) && (
          <ListRow
            icon={ArchiveIcon}
            title="Put away for now"
            detail="Its tasks leave Today until you want them."
            onPress={() => archiveAll(true)}
          />
        )}
        {tasks.some((task) => task.archived) && (
          <ListRow
            icon={ArchiveRestoreIcon}
            title="Bring its tasks back"
            onPress={() => archiveAll(false)}
          />
        )}
        <ListRow caution icon={TrashIcon} title="Delete" onPress={() => setShown('delete')} />
      </RowsCard>
    </Sheet>
  )
}
