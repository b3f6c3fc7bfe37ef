/** Keeps its content phone-wide and centred in a wide window. */
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLUMN_WIDTH } from './theme'

export function PhoneColumn({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.column}>{children}</View>
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
})
