/** Type, spacing and shape, and Paper themed with them. */
import { Platform, StyleSheet, useWindowDimensions } from 'react-native'
import { configureFonts, useTheme, type MD3Theme } from 'react-native-paper'
import { DARK, LIGHT, type Palette } from './palette'

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 }
export const radius = { card: 14, sheet: 18, pill: 28 }
export const font = {
  medium: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
}

export const TOUCH_TARGET = 44
export const COLUMN_WIDTH = 480

/** Phones scale points with the user's text size. Browsers scale only rem, which their styles take. */
export function textSize(points: number, mostScale?: number): number {
  if (Platform.OS !== 'web') return points
  const rem = `${points / 16}rem`
  return (mostScale ? `min(${rem}, ${points * mostScale}px)` : rem) as unknown as number
}

/** A width that grows with the user's text size. */
export function useTextWidth(points: number): number {
  const { fontScale } = useWindowDimensions()
  return Platform.OS === 'web' ? textSize(points) : points * fontScale
}

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < 740
}

/** Written out whole: importing one of Paper's own themes bundles all of its components. */
export function paperTheme(dark: boolean, stillMotion: boolean): MD3Theme {
  const [colors, inverse] = dark ? [DARK, LIGHT] : [LIGHT, DARK]
  const { action, onAction, tint, ink, quiet, card, sunLine, sunTint } = colors
  return {
    dark,
    version: 3,
    isV3: true,
    roundness: 4,
    animation: { scale: stillMotion ? 0 : 1 },
    fonts: configureFonts({
      config: { fontFamily: font.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      primary: action,
      onPrimary: onAction,
      primaryContainer: tint,
      onPrimaryContainer: ink,
      secondary: action,
      onSecondary: onAction,
      secondaryContainer: tint,
      onSecondaryContainer: ink,
      tertiary: sunLine,
      onTertiary: onAction,
      tertiaryContainer: sunTint,
      onTertiaryContainer: ink,
      error: sunLine,
      onError: onAction,
      errorContainer: sunTint,
      onErrorContainer: ink,
      background: colors.canvas,
      onBackground: ink,
      surface: card,
      onSurface: ink,
      surfaceVariant: tint,
      onSurfaceVariant: quiet,
      surfaceDisabled: tint,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: tint,
      inverseSurface: ink,
      inverseOnSurface: colors.canvas,
      inversePrimary: inverse.action,
      shadow: DARK.canvas,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  }
}

export function usePalette(): Palette {
  return useTheme().dark ? DARK : LIGHT
}

/** Makes a hook for styles that depend on the palette. Each palette's sheet is made once. */
export function paletteStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (palette: Palette) => T,
): () => T {
  const sheets = new Map<Palette, T>()
  function sheetFor(palette: Palette): T {
    const sheet = sheets.get(palette) ?? StyleSheet.create(describe(palette))
    sheets.set(palette, sheet)
    return sheet
  }
  return function useSheet() {
    return sheetFor(usePalette())
  }
}
