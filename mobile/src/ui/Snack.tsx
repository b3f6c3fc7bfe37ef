/** One short message at a time, with Undo where there is something to take back. */
import { useFocusEffect, useIsFocused } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { Snackbar, useTheme } from 'react-native-paper'
import { create } from 'zustand'
import { announce } from './Announced'
import { Row } from './Layout'
import { Tappable } from './Tappable'
import { radius, space } from './theme'
import { Words } from './Words'

const PLAIN_MS = 5_000
const UNDO_MS = 10_000

const useSnack = create<{ text: string; undo?: () => void; follows?: boolean } | null>(() => null)
let timeout: ReturnType<typeof setTimeout> | undefined

export function hideSnack(): void {
  clearTimeout(timeout)
  useSnack.setState(null, true)
}

export function showSnack(text: string, undo?: () => void): void {
  clearTimeout(timeout)
  timeout = setTimeout(hideSnack, undo ? UNDO_MS : PLAIN_MS)
  useSnack.setState({ text, undo }, true)
  // The bar is a live region, which iOS does not have.
  if (Platform.OS === 'ios') announce(text)
}

/** This one stays through a change of screen, so a deletion keeps its whole time for Undo. */
export function showFollowingSnack(text: string, undo?: () => void): void {
  showSnack(text, undo)
  useSnack.setState({ follows: true })
}

export function isSnackFollowing(): boolean {
  return useSnack.getState()?.follows === true
}

function hideOnLeaving(): () => void {
  return () => isSnackFollowing() || hideSnack()
}

/** Each screen has a slot, so the message sits clear of that screen's buttons. */
export function SnackSlot({ lift }: { lift: number }): ReactElement | null {
  useFocusEffect(hideOnLeaving)
  const focused = useIsFocused()
  const snack = useSnack((current) => (focused ? current : null))
  const { inversePrimary } = useTheme().colors
  if (!snack) return null
  const { text, undo } = snack
  return (
    <Snackbar
      visible
      role="status"
      elevation={0}
      duration={Infinity}
      onDismiss={hideSnack}
      wrapperStyle={{ paddingBottom: lift }}
      style={styles.bar}
      contentStyle={styles.content}
    >
      <Row style={styles.row}>
        <Words as="note" tone="canvas" numberOfLines={3}>
          {text}
        </Words>
        {undo && (
          <Tappable
            style={styles.undo}
            onPress={() => {
              hideSnack()
              undo()
            }}
          >
            <Words as="strong" style={{ color: inversePrimary }}>
              Undo
            </Words>
          </Tappable>
        )}
      </Row>
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.card, marginHorizontal: space.l },
  content: { marginVertical: space.xs, marginRight: space.xs, justifyContent: 'center' },
  row: { justifyContent: 'space-between' },
  undo: { borderRadius: radius.card, paddingHorizontal: space.m },
})
