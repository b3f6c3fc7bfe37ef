/** Feeds the network and foreground state to react-query, where the whole app reads them. */
import { focusManager, onlineManager } from '@tanstack/react-query'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

export function watchNetworkAndForeground(): void {
  onlineManager.setEventListener((setOnline) => {
    // An unknown state is not offline.
    const report = ({ isConnected }: NetworkState): void => setOnline(isConnected !== false)
    void getNetworkStateAsync().then(report)
    const listener = addNetworkStateListener(report)
    return () => listener.remove()
  })
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'))
    return () => listener.remove()
  })
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}
