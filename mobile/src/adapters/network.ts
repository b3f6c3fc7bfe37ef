/** Feeds the network and foreground state to react-query, where the whole app reads them. */
import { focusManager, onlineManager } from '@tanstack/react-query'
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

export function watchNetworkAndForeground(): void {
  onlineManager.setEventListener((setOnline) => {
    // Not `isConnected`, which Android sets to false for any network that it cannot name.
    const report = ({ type }: NetworkState): void => setOnline(type !== NetworkStateType.NONE)
    const look = (): void => void getNetworkStateAsync().then(report)
    look()
    const listeners = [
      addNetworkStateListener(report),
      // A phone can cut a background app off, and sends no event when it lets it back on.
      AppState.addEventListener('change', (state) => state === 'active' && look()),
    ]
    return () => listeners.forEach((listener) => listener.remove())
  })
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'))
    return () => listener.remove()
  })
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}
