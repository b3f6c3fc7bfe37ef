/** A brief cover that takes the second half of a double tap. On Done it is a warm light. */
import { useEffect, useState, type ReactElement } from 'react'
import { Animated, Platform, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { create } from 'zustand'
import { usePalette } from './theme'

const GLOW_MS = 250
const DOUBLE_TAP_MS = 350

const useCover = create<'clear' | 'glowing' | null>(() => null)
let lifting: ReturnType<typeof setTimeout> | undefined

function cover(kind: 'clear' | 'glowing'): void {
  clearTimeout(lifting)
  lifting = setTimeout(() => useCover.setState(null), DOUBLE_TAP_MS)
  useCover.setState(kind)
}

/** For a tap that puts another control under the finger. */
export function absorbDoubleTap(): void {
  cover('clear')
}

/** Runs `finish` and glows, unless the last glow is still there. */
export function withGlow(finish: () => void): void {
  if (useCover.getState() === 'glowing') return
  cover('glowing')
  finish()
}

export function Glow(): ReactElement | null {
  const kind = useCover()
  return (
    kind &&
    (kind === 'glowing' ? (
      <FadingLight />
    ) : (
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    ))
  )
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
