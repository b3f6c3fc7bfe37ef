/** A row that is a switch. The whole row is the target. */
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { IconShape } from './icons'
import { ListRow } from './ListRow'
import { paletteStyles } from './theme'

interface Props {
  icon: IconShape
  title: string
  detail: string
  on: boolean
  onToggle(): void
}

export function SwitchRow({ on, onToggle, ...row }: Props): ReactElement {
  const styles = useStyles()
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={on}
      onPress={onToggle}
      end={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.thumb, on && styles.thumbOn]} />
        </View>
      }
    />
  )
}

const useStyles = paletteStyles((palette) => ({
  track: {
    width: 52,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: palette.outline,
    padding: 3,
    backgroundColor: palette.tint,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.action, backgroundColor: palette.action },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: palette.outline },
  thumbOn: { backgroundColor: palette.onAction },
}))
