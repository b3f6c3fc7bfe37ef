/** The two headers: the coloured band of the main screens, and the plain bar of focused ones. */
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { StatusBar, type StatusBarStyle } from 'expo-status-bar'
import { memo, type ReactElement, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './IconButton'
import { ChevronLeftIcon, SettingsIcon, XIcon } from './icons'
import { Column, Row } from './Layout'
import { Mark } from './Mark'
import { useGo } from './routes'
import { COLUMN_WIDTH, paletteStyles, space, TOUCH_TARGET } from './theme'
import { Words } from './Words'

interface BandProps {
  title: string
  subtitle?: string
  back?: boolean
  end?: ReactNode
}

export const Band = memo(function Band({ title, subtitle, back, end }: BandProps): ReactElement {
  const styles = useStyles()
  const { goBack } = useNavigation()
  // On a tablet the clock and battery sit beside the band, over the canvas.
  const underStatusBar = useWindowDimensions().width <= COLUMN_WIDTH
  return (
    <Row
      gap="xs"
      style={[
        styles.band,
        { paddingTop: useSafeAreaInsets().top + space.l },
        back && styles.bandWithBack,
      ]}
    >
      <FocusedStatusBar style={underStatusBar ? 'light' : 'auto'} />
      <View style={styles.mark}>
        <Mark width={132} />
      </View>
      {back && <IconButton icon={ChevronLeftIcon} spoken="Back" tone="onBand" onPress={goBack} />}
      <Column gap="none" fill>
        <Words as="title" tone="onBand" role="heading" aria-level={1} numberOfLines={2} limited>
          {title}
        </Words>
        {subtitle ? (
          <Words as="note" tone="bandQuiet" numberOfLines={2} limited>
            {subtitle}
          </Words>
        ) : null}
      </Column>
      {end}
    </Row>
  )
})

export function SettingsButton(): ReactElement {
  const go = useGo()
  return (
    <IconButton
      icon={SettingsIcon}
      tone="onBand"
      spoken="Settings"
      onPress={() => go.navigate('Settings')}
    />
  )
}

interface BarProps {
  title: string
  /** Close by default; null for nothing. */
  start?: ReactNode
  end?: ReactNode
}

export function Bar({ title, start, end }: BarProps): ReactElement {
  const styles = useStyles()
  const { goBack } = useNavigation()
  return (
    <Row gap="none" style={[styles.bar, { marginTop: useSafeAreaInsets().top }]}>
      <FocusedStatusBar style="auto" />
      <View style={[styles.start, Boolean(end) && styles.wide]}>
        {start === undefined ? <IconButton icon={XIcon} spoken="Close" onPress={goBack} /> : start}
      </View>
      <Words as="strong" role="heading" aria-level={1} numberOfLines={2} centered limited>
        {title}
      </Words>
      <View style={[styles.end, Boolean(end) && styles.wide]}>{end}</View>
    </Row>
  )
}

/** With a way back only when there is a screen to go back to. */
export function BackBar({ title }: { title: string }): ReactElement {
  const { goBack, canGoBack } = useNavigation()
  const back = canGoBack() && <IconButton icon={ChevronLeftIcon} spoken="Back" onPress={goBack} />
  return <Bar title={title} start={back} />
}

function FocusedStatusBar({ style }: { style: StatusBarStyle }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null
}

const useStyles = paletteStyles((palette) => ({
  band: {
    overflow: 'hidden',
    paddingLeft: space.l,
    paddingRight: space.s,
    paddingBottom: space.l,
    backgroundColor: palette.band,
  },
  bandWithBack: { paddingLeft: space.xs },
  mark: { position: 'absolute', right: -36, bottom: 0, opacity: 0.16 },
  bar: { minHeight: 60, paddingHorizontal: space.s },
  start: { flex: 1, minWidth: TOUCH_TARGET, alignItems: 'flex-start' },
  end: { flex: 1, minWidth: TOUCH_TARGET, alignItems: 'flex-end' },
  wide: { minWidth: 2 * TOUCH_TARGET },
}))
