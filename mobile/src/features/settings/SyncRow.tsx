/** The state of sync in plain words. A tap syncs now. */
import type { Change, ReplicaStatus, SyncPhase } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { useOnline } from '../../adapters/network'
import { useHomeState } from '../../store/homeStore'
import { useServices } from '../../store/services'
import { CloudIcon, CloudOffIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { counted } from '../../ui/wording'

const NAMES_SHOWN = 3

const WORDS: Record<SyncPhase | 'offline' | 'noAccount', [title: string, detail: string]> = {
  idle: ['Everything is backed up', 'Tap to look for changes from your other devices.'],
  syncing: ['Backing up', 'You can carry on meanwhile.'],
  offline: ['Saved on this device', "You're offline. I'll back up when you're back."],
  unreachable: ['Saved on this device', "I can't reach the server just now, and will keep trying."],
  needsSignIn: ['Saved on this device', "I'll back up once your sign-in is confirmed."],
  accountGone: ['Saved on this device', 'The account is gone, so nothing is backed up.'],
  noAccount: ['Saved on this device', 'With an account, it is backed up too.'],
}

function nameOf({ kind, data }: Change): string {
  const name =
    'name' in data
      ? data.name
      : 'title' in data
        ? data.title
        : 'text' in data
          ? data.text
          : undefined
  return name === undefined ? `a ${kind} record` : `“${name}”`
}

function exceptions({ refused, setAside }: ReplicaStatus): string[] {
  const names = refused.slice(0, NAMES_SHOWN).map(nameOf).join(', ')
  const more = refused.length > NAMES_SHOWN ? ` and ${refused.length - NAMES_SHOWN} more` : ''
  return [
    ...(refused.length > 0
      ? [`The server would not take ${names}${more}. That stays safe on this device.`]
      : []),
    ...(setAside > 0
      ? [
          `${counted(setAside, 'stored piece')} on this device once could not be read. That is kept aside, untouched.`,
        ]
      : []),
  ]
}

export function SyncRow(): ReactElement {
  const { account } = useServices()
  const online = useOnline()
  const status = useHomeState((state) => state.status)
  const syncNow = useHomeState((state) => state.syncNow)
  const phase = useHomeState(({ syncPhase }) =>
    syncPhase === 'idle' && status.waiting > 0 ? 'syncing' : syncPhase,
  )
  const state = !account ? 'noAccount' : online ? phase : 'offline'
  const [title, detail] = WORDS[state]
  const notes = exceptions(status)
  return (
    <ListRow
      icon={state === 'idle' || state === 'syncing' ? CloudIcon : CloudOffIcon}
      title={
        state === 'idle' && status.refused.length > 0 ? 'Nearly everything is backed up' : title
      }
      detail={[...notes, detail].join(' ')}
      onPress={syncNow}
    />
  )
}
