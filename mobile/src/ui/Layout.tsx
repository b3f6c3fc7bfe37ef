/** Columns and rows on the spacing scale. */
import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { space } from './theme'

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none'
  centered?: boolean
  /** Takes the room that is left in its row. */
  fill?: boolean
}

// Registered styles become classes in a browser; inline ones are compiled at every render.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
)

export function Column({ gap = 'm', centered, fill, style, ...view }: Props): ReactElement {
  return (
    <View
      {...view}
      style={[gaps[gap], centered && styles.centeredColumn, fill && styles.fill, style]}
    />
  )
}

export function Row({
  gap = 's',
  centered,
  fill,
  wrap,
  style,
  ...view
}: Props & { wrap?: boolean }): ReactElement {
  return (
    <View
      {...view}
      style={[
        styles.row,
        gaps[gap],
        centered && styles.centeredRow,
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
    />
  )
}

/** Pushes what follows it to the end of a screen that has room to spare. */
export function Spacer(): ReactElement {
  return <View style={styles.spacer} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  centeredColumn: { alignItems: 'center' },
  centeredRow: { justifyContent: 'center' },
  fill: { flex: 1 },
  spacer: { flexGrow: 1 },
})
