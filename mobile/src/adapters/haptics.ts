import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics'
import { Platform } from 'react-native'

export function softTap(): void {
  // Android's impact is a raw buzz that needs a permission. This click is on every version of it.
  const tap =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : impactAsync(ImpactFeedbackStyle.Soft)
  tap.catch(() => undefined)
}
