/** Covers the spot that was just tapped, so a double tap cannot press what slides in under it. */
import { DOUBLE_TAP_MS } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { create } from 'zustand'

const REACH = 32

const useSpot = create<{ left: number; top: number } | null>(() => null)
let lifting: ReturnType<typeof setTimeout> | undefined

/** A press by keyboard or screen reader has no spot. */
export function shieldSpot(tap?: { pageX?: number; pageY?: number }): void {
  if (!tap?.pageX || !tap.pageY) return
  clearTimeout(lifting)
  lifting = setTimeout(() => useSpot.setState(null, true), DOUBLE_TAP_MS)
  useSpot.setState({ left: tap.pageX - REACH, top: tap.pageY - REACH }, true)
}

export function TapShield(): ReactElement | null {
  const spot = useSpot()
  return spot && <View collapsable={false} style={[styles.shield, spot]} />
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' },
})
