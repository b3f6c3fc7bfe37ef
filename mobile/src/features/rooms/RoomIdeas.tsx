/** Chips that add a suggested room in one tap. */
import { listRooms, suggestRooms, type Room } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { useActions, useHome, usePreferences } from '../../store/homeStore'
import { IdeaChips } from '../../ui/IdeaChips'

interface Props {
  label?: string
  onAdded?: (room: Room) => void
}

export function RoomIdeas({ label, onAdded }: Props): ReactElement {
  const { addRoom } = useActions()
  const names = suggestRooms(listRooms(useHome().home), usePreferences())
  return (
    <IdeaChips
      label={label}
      ideas={names.map((title) => ({ title }))}
      onAdd={({ title }) => {
        const room = addRoom(title)
        onAdded?.(room)
      }}
    />
  )
}
