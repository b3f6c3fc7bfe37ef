/** Has a screen reader say its content when that changes. */
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo, Platform, View } from 'react-native'

interface Props {
  text: string
  /** Also when it first appears. */
  onArrival?: boolean
  children: ReactNode
}

/** Waits its turn, so that it cuts off nothing. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
}

export function Announced({ text, onArrival, children }: Props): ReactElement {
  const said = useRef(onArrival ? null : text)
  useEffect(() => {
    if (Platform.OS !== 'web' && said.current !== text) announce(text)
    said.current = text
  }, [text])
  if (Platform.OS !== 'web') return <View>{children}</View>
  return onArrival ? (
    <View role="alert">{children}</View>
  ) : (
    <View aria-live="polite">{children}</View>
  )
}
