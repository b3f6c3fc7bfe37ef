/** A home without rooms. A new device first looks for those that the account already has. */
import { useState, type ReactElement } from 'react'
import { useOnline } from '../../adapters/network'
import { useHomeState } from '../../store/homeStore'
import { useServices } from '../../store/services'
import { Button } from '../../ui/Button'
import { CalmCard } from '../../ui/CalmCard'
import { AddRoomSheet } from './AddRoomSheet'
import { RoomIdeas } from './RoomIdeas'

const FIRST = {
  title: 'Add your first room',
  text: 'Tap the one where a little relief would help most.',
}
const NOT_FETCHED = {
  title: 'Your rooms are on their way',
  text: "They'll show up once I can connect. You can add one meanwhile.",
}

export function FirstRoomCard(): ReactElement {
  const { account, arrival } = useServices()
  const online = useOnline()
  const pulledOnce = useHomeState((state) => state.status.pulledOnce)
  const reaching = useHomeState(({ syncPhase }) => syncPhase === 'idle' || syncPhase === 'syncing')
  const [typing, setTyping] = useState(false)
  const mayHaveRooms = account !== null && arrival !== 'signUp' && !pulledOnce

  if (mayHaveRooms && online && reaching && !typing) {
    return (
      <CalmCard waiting title="Fetching your rooms" text="This takes a moment on a new device." />
    )
  }
  return (
    <CalmCard {...(mayHaveRooms ? NOT_FETCHED : FIRST)}>
      <RoomIdeas />
      <Button look="link" label="Name my own" onPress={() => setTyping(true)} />
      {typing && <AddRoomSheet onClose={() => setTyping(false)} />}
    </CalmCard>
  )
}
