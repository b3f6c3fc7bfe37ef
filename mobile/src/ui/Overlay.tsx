/** The layer that a sheet or dialog sits on. It holds the focus, and Back or Escape closes it. */
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { Modal, Platform, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { create } from 'zustand'
import { PhoneColumn } from './PhoneColumn'
import { TapShield } from './TapShield'
import { usePalette } from './theme'
import { useAndroidBack } from './useAndroidBack'

interface Props {
  title: string
  onDismiss(): void
  /** Another overlay lies on top of this one. */
  covered?: boolean
  children: ReactNode
}

export const useOverlayCount = create(() => 0)

export function Overlay({ title, onDismiss, covered, children }: Props): ReactElement {
  useAndroidBack(onDismiss)
  useEffect(() => {
    useOverlayCount.setState((count) => count + 1)
    return () => useOverlayCount.setState((count) => count - 1)
  }, [])

  const layer = (
    <View
      // A browser's focus lands here first, not on a button that is still sliding in.
      tabIndex={-1}
      collapsable={false}
      aria-hidden={covered}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim, outlineWidth: 0 }]}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
      />
      <PhoneColumn>{children}</PhoneColumn>
    </View>
  )
  // A browser's Modal traps the focus. A phone's is a second window, out of reach of gestures.
  return Platform.OS === 'web' ? (
    <Modal transparent aria-label={title} aria-hidden={covered} onRequestClose={onDismiss}>
      {layer}
      <TapShield />
    </Modal>
  ) : (
    <Portal>{layer}</Portal>
  )
}

/** Hides the screens from a phone's screen reader while an overlay covers them. */
export function UnderOverlays({ children }: { children: ReactNode }): ReactElement {
  const covered = useOverlayCount((count) => count > 0)
  return (
    <View
      role="main"
      // A view that comes and goes with these props would re-attach every screen inside it.
      collapsable={false}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
