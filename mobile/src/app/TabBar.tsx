/** The tab bar, in the band's colour and without badges. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '../ui/Icon'
import { HeartIcon, HouseIcon, SunIcon, type IconShape } from '../ui/icons'
import { Column, Row } from '../ui/Layout'
import type { TabRoutes } from '../ui/routes'
import { Tappable } from '../ui/Tappable'
import { paletteStyles, radius, space } from '../ui/theme'
import { Words } from '../ui/Words'

const ICONS: Record<keyof TabRoutes, IconShape> = {
  Today: SunIcon,
  Rooms: HouseIcon,
  Momentum: HeartIcon,
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  return (
    <Row gap="none" role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index
        const tone = selected ? 'onBand' : 'bandQuiet'
        function open(): void {
          // A stack in the selected tab answers this event by going back to its first screen.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
          if (!selected) navigation.navigate(name)
        }
        return (
          <Tappable key={key} role="tab" aria-selected={selected} onPress={open} style={styles.tab}>
            <Column gap="none" centered>
              <View style={[styles.icon, selected && styles.selected]}>
                <Icon shape={ICONS[name as keyof TabRoutes]} tone={tone} size={22} />
              </View>
              <Words as="small" tone={tone} limited>
                {name}
              </Words>
            </Column>
          </Tappable>
        )
      })}
    </Row>
  )
}

const useStyles = paletteStyles((palette) => ({
  bar: { backgroundColor: palette.band },
  tab: { flex: 1, paddingVertical: space.s, outlineOffset: -2 },
  icon: {
    marginBottom: 2,
    borderRadius: radius.pill,
    paddingHorizontal: 20,
    paddingVertical: space.xs,
    backgroundColor: palette.band,
  },
  selected: { backgroundColor: palette.bandRaised },
}))
