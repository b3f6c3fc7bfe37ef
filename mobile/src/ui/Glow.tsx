/** A moment of warm light on Done. It also takes the second half of a double tap. */
import { DOUBLE_TAP_MS } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import Animated from 'react-native-reanimated'
import { create } from 'zustand'
import { usePalette } from './theme'

const FADE = { animationName: { from: { opacity: 0.2 } }, animationDuration: 250 }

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
  const moves = useTheme().animation.scale > 0
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { opacity: 0, backgroundColor: usePalette().sun },
        moves && FADE,
      ]}
    />
  )
}
