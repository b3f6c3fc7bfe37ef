import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export function softTap(): void {
  void impactAsync(ImpactFeedbackStyle.Soft)
}
