/** Rooms but no tasks: one tap on an idea gives Today a next step. */
import type { Room } from '@sunpatch/core'
import { useState, type ReactElement } from 'react'
import { Button } from '../../ui/Button'
import { CalmCard } from '../../ui/CalmCard'
import { AddTaskSheet } from '../tasks/AddTaskSheet'
import { TaskIdeas } from '../tasks/TaskIdeas'

export function FirstTaskCard({ room }: { room: Room }): ReactElement {
  const [typing, setTyping] = useState(false)
  return (
    <CalmCard title="Pick one thing" text={`Ideas for ${room.name}. Each comes in small steps.`}>
      <TaskIdeas room={room} most={4} />
      <Button look="link" label="Type my own" onPress={() => setTyping(true)} />
      {typing && <AddTaskSheet room={room} onClose={() => setTyping(false)} />}
    </CalmCard>
  )
}
