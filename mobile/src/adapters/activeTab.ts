/** Browser tabs share one storage, so only the tab that was opened last may write to it. */
import { Platform } from 'react-native'

const ACTIVE_TAB_KEY = 'sunpatch-active-tab'
// A fixed length lets a claim replace the last one even when storage is full.
const thisTab = Math.random().toFixed(16)

export function isActiveTab(): boolean {
  return Platform.OS !== 'web' || (localStorage.getItem(ACTIVE_TAB_KEY) ?? thisTab) === thisTab
}

export function claimTab(onLost: () => void): void {
  if (Platform.OS !== 'web') return
  localStorage.setItem(ACTIVE_TAB_KEY, thisTab)
  window.addEventListener('storage', ({ key }) => {
    if (key === ACTIVE_TAB_KEY && !isActiveTab()) onLost()
  })
}
