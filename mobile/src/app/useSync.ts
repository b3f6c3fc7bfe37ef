/** Keeps an account's replica in step with the server, and hurries it on reconnect and return. */
import { startSync, type Replica } from '@sunpatch/core'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { timezone } from '../adapters/clock'
import { device } from '../adapters/device'
import { useHomeStore } from '../store/homeStore'
import { useServices } from '../store/services'

function recordTimezone(replica: Replica): void {
  const profile = replica.home().get('profile', 'profile')
  if (profile?.timezone === timezone()) return
  replica.write([{ kind: 'profile', data: { ...profile, id: 'profile', timezone: timezone() } }])
}

export function useSync(replica: Replica): void {
  const { account, call } = useServices()
  const store = useHomeStore()
  useEffect(() => {
    if (!account) return undefined
    let caughtUp = false
    const loop = startSync(device, replica, call, (syncPhase) => {
      store.setState({ syncPhase })
      if (syncPhase !== 'idle' || caughtUp) return
      // Only once and after a pull, so that it overwrites nothing and two zones do not take turns.
      caughtUp = true
      recordTimezone(replica)
    })
    const syncNow = (): void => void loop.syncNow()
    store.setState({ syncNow })
    const stops = [
      loop.stop,
      onlineManager.subscribe((online) => online && syncNow()),
      // On the way out too: a phone may suspend the app before the debounce ends.
      focusManager.subscribe((focused) => (focused || replica.status().waiting > 0) && syncNow()),
    ]
    return () => stops.forEach((stop) => stop())
  }, [account, call, replica, store])
}
