/** Soft cards: a padded one, one of rows, and the slice that a long list's row sits in. */
import { Children, type ReactElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { Divider } from 'react-native-paper'
import { Column } from './Layout'
import { paletteStyles, radius, space } from './theme'
import { Words } from './Words'

export function Card({ style, ...view }: ViewProps): ReactElement {
  const styles = useStyles()
  return (
    <Column {...view} style={[styles.slice, styles.first, styles.last, styles.padded, style]} />
  )
}

interface SliceProps {
  index: number
  count: number
  children: ReactNode
}

export function CardSlice({ index, count, children }: SliceProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.slice, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <Divider bold horizontalInset />}
      {children}
    </View>
  )
}

export function RowsCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children)
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSlice index={index} count={rows.length}>
          {row}
        </CardSlice>
      ))}
    </View>
  )
}

export function Section({
  label,
  children,
}: {
  label: string
  children?: ReactNode
}): ReactElement {
  const styles = useStyles()
  return (
    <Column gap="s" style={styles.section}>
      <Words as="label" role="heading" aria-level={2}>
        {label}
      </Words>
      {children}
    </Column>
  )
}

const useStyles = paletteStyles((palette) => ({
  slice: {
    overflow: 'hidden',
    backgroundColor: palette.card,
    borderColor: palette.tint,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  padded: { padding: space.l },
  section: { maxWidth: '100%', marginTop: space.s },
}))
