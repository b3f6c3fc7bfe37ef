/** Chips that add one of the library's tasks to a room, the best for this user first. */
import { draftFromLibrary, suggestTasks, type Room } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { useActions, useHome, usePreferences } from '../../store/homeStore'
import { IdeaChips } from '../../ui/IdeaChips'

interface Props {
  room: Room
  label?: string
  most?: number
  onAdded?: () => void
}

export function TaskIdeas({ room, label, most, onAdded }: Props): ReactElement {
  const { addTask } = useActions()
  return (
    <IdeaChips
      label={label}
      ideas={suggestTasks(useHome().home, room, usePreferences()).slice(0, most)}
      onAdd={(task) => {
        addTask(room.id, draftFromLibrary(task))
        onAdded?.()
      }}
    />
  )
}
