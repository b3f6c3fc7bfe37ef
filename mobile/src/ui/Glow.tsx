/** A moment of warm light on Done. It also takes the second half of a double tap. */
import { useEffect, useState, type ReactElement } from 'react'
import { Animated, Platform, StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { create } from 'zustand'
import { DOUBLE_TAP_MS } from './TapShield'
import { usePalette } from './theme'

const GLOW_MS = 250

const useGlowing = create(() => false)

/** Runs `finish` and glows, unless the last glow is still there. */
export function withGlow(finish: () => void): void {
  if (useGlowing.getState()) return
  useGlowing.setState(true)
  setTimeout(() => useGlowing.setState(false), DOUBLE_TAP_MS)
  finish()
}

export function Glow(): ReactElement | null {
  return useGlowing() ? <FadingLight /> : null
}

function FadingLight(): ReactElement {
  const { scale } = useTheme().animation
  const [opacity] = useState(() => new Animated.Value(0.2 * scale))
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 0,
      duration: GLOW_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start()
  }, [opacity])
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { opacity, backgroundColor: usePalette().sun }]}
    />
  )
}
