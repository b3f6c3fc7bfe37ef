/** Has a screen reader say its content when that changes. */
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo, Platform, View } from 'react-native'

interface Props {
  text: string
  /** For content that appears, where a browser's live region would stay silent. */
  onArrival?: boolean
  children: ReactNode
}

export function Announced({ text, onArrival, children }: Props): ReactElement {
  useEffect(() => {
    if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(text)
  }, [text])
  if (Platform.OS !== 'web') return <View>{children}</View>
  return onArrival ? (
    <View role="alert">{children}</View>
  ) : (
    <View aria-live="polite">{children}</View>
  )
}
