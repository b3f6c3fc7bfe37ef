/** Adds a room: suggestions first, and typing for anything else. */
import { TEXT_LIMITS, type Room } from '@sunpatch/core'
import type { ReactElement, ReactNode } from 'react'
import { useActions } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { TextField } from '../../ui/TextField'
import { Sheet } from '../../ui/Sheet'
import { useTypedText } from '../../ui/useTypedText'
import { RoomIdeas } from './RoomIdeas'

interface Props {
  title?: string
  onAdded?: (room: Room) => void
  onClose(): void
  /** Goes above the suggestions. */
  children?: ReactNode
}

export function AddRoomSheet({
  title = 'Add a room',
  onAdded,
  onClose,
  children,
}: Props): ReactElement {
  const { addRoom } = useActions()
  const name = useTypedText(TEXT_LIMITS.room)

  function finish(room: Room): void {
    onClose()
    onAdded?.(room)
  }
  const addTyped = (): void => name.submit((text) => finish(addRoom(text)))

  return (
    <Sheet title={title} unsaved={name.changed} onClose={onClose}>
      {children}
      <RoomIdeas label="Tap to add" onAdded={finish} />
      <TextField
        {...name.field}
        label="Room name"
        placeholder="Or name your own"
        enterKeyHint="done"
        onSubmitEditing={addTyped}
      />
      <Button label="Add" onPress={addTyped} />
    </Sheet>
  )
}
