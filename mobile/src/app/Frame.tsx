/** What surrounds every screen: fonts, theme, gestures, safe areas and the net under a crash. */
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium'
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold'
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold'
import { useFonts } from 'expo-font'
import { hide as hideSplash } from 'expo-splash-screen'
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { Platform, StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ThemeProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { TapShield } from '../ui/TapShield'
import { paperTheme } from '../ui/theme'
import { Interruption } from './Interruption'

interface Props {
  ready: boolean
  children: ReactNode
}

const FONTS = { Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold }

export function Frame({ ready, children }: Props): ReactElement | null {
  const [fontsLoaded, fontProblem] = useFonts(FONTS)
  const dark = useColorScheme() === 'dark'
  const stillMotion = useReducedMotion()
  const theme = useMemo(() => paperTheme(dark, stillMotion), [dark, stillMotion])
  // A browser fetches fonts over the network, and swaps them in by itself.
  const shown = ready && (fontsLoaded || fontProblem !== null || Platform.OS === 'web')

  useEffect(() => {
    if (shown) hideSplash()
  }, [shown])

  if (!shown) return null
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={theme}>
          <ErrorBoundary fallback={CRASH}>{children}</ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
      <TapShield />
    </GestureHandlerRootView>
  )
}

const CRASH = (
  <Interruption
    title="Sunpatch tripped"
    text="That was not your doing. Your rooms, tasks and hearts are safe on this device."
    restart="Open it again"
  />
)

const styles = StyleSheet.create({ fill: { flex: 1 } })
