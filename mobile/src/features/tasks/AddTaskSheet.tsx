/** Adds a task: ideas first, library matches while typing, and always the user's own words. */
import {
  draftFromLibrary,
  TEXT_LIMITS,
  warmSearch,
  type Room,
  type TaskDraft,
} from '@sunpatch/core'
import { useEffect, type ReactElement } from 'react'
import { useActions } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { TextField } from '../../ui/TextField'
import { Sheet, SLIDE_MS } from '../../ui/Sheet'
import { useTypedText } from '../../ui/useTypedText'
import { LibraryMatches } from './LibraryMatches'
import { TaskIdeas } from './TaskIdeas'

interface Props {
  room: Room
  onClose(): void
}

export function AddTaskSheet({ room, onClose }: Props): ReactElement {
  const { addTask } = useActions()
  const title = useTypedText(TEXT_LIMITS.task)

  useEffect(() => {
    const afterSlide = setTimeout(warmSearch, SLIDE_MS + 100)
    return () => clearTimeout(afterSlide)
  }, [])

  function add(draft: TaskDraft): void {
    addTask(room.id, draft)
    onClose()
  }
  const addTyped = (): void =>
    title.submit((text) => add({ title: text, source: 'typed', steps: [] }))

  return (
    <Sheet tall title="Add a task" unsaved={title.changed} onClose={onClose}>
      {!title.changed && <TaskIdeas room={room} label="Tap to add" onAdded={onClose} />}
      <TextField
        {...title.field}
        label="Task name"
        placeholder="Or type it as you would say it"
        enterKeyHint="done"
        onSubmitEditing={addTyped}
      />
      <Button label="Add" onPress={addTyped} />
      <LibraryMatches
        label="Or take one with steps"
        text={title.text}
        onChoose={(task) => add(draftFromLibrary(task))}
      />
    </Sheet>
  )
}
