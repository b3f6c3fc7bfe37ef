import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Takes over Android's back button while `active`. */
export function useAndroidBack(onBack: () => void, active = true): void {
  const handle = useEffectEvent(onBack)
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handle()
      return true
    })
    return () => listener.remove()
  }, [active])
}
