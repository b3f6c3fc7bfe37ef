/** Leaves a screen whose subject was removed, once no sheet is holding something typed. */
import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { useOverlayCount } from './Overlay'
import { isSnackFollowing, showFollowingSnack } from './Snack'

export function useLeaveWhenRemoved(removed: boolean): void {
  const { goBack } = useNavigation()
  const leaving = useOverlayCount((count) => removed && count === 0)
  useFocusEffect(
    useCallback(() => {
      if (!leaving) return
      // A removal on this device has its own message, with Undo.
      if (!isSnackFollowing())
        showFollowingSnack('That was deleted on another device. It waits in Recently removed.')
      goBack()
    }, [leaving, goBack]),
  )
}
