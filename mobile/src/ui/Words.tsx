/** All text in the app, in its five sizes. */
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'
import type { Tone } from './palette'
import { font, paletteStyles, textSize } from './theme'

interface Props extends TextProps {
  as?: keyof typeof variants
  tone?: Tone
  centered?: boolean
  /** For headers and tabs, which do not scroll: they grow less, to leave room for the body. */
  limited?: boolean
  children: ReactNode
}

const SIZES = {
  title: 28,
  step: 24,
  strong: 17,
  body: 17,
  note: 15,
  strongNote: 15,
  label: 13,
  small: 13,
  smallNote: 13,
}
const QUIET = ['note', 'smallNote', 'label']
const LIMITED_SCALE = 1.3

export function Words({
  as = 'body',
  tone,
  centered,
  limited,
  style,
  ...text
}: Props): ReactElement {
  const color = useTones()[tone ?? (QUIET.includes(as) ? 'quiet' : 'ink')]
  return (
    <Text
      {...text}
      maxFontSizeMultiplier={limited ? LIMITED_SCALE : undefined}
      style={[
        styles.wrapping,
        variants[as],
        (limited ? limitedSizes : sizes)[as],
        color,
        centered && styles.centered,
        style,
      ]}
    />
  )
}

// Registered styles become classes in a browser; inline ones are compiled at every render.
function styleEach<Name extends string, Value>(
  values: Record<Name, Value>,
  styleOf: (value: Value) => TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries<Value>(values).map(([name, value]) => [name, styleOf(value)])
  return Object.fromEntries(entries)
}

const useTones = paletteStyles((palette) => styleEach(palette, (color) => ({ color })))
const sizes = StyleSheet.create(styleEach(SIZES, (size) => ({ fontSize: textSize(size) })))
const limitedSizes = StyleSheet.create(
  styleEach(SIZES, (size) => ({ fontSize: textSize(size, LIMITED_SCALE) })),
)

const variants = StyleSheet.create({
  title: { fontFamily: font.heavy },
  step: { fontFamily: font.heavy },
  strong: { fontFamily: font.bold },
  body: { fontFamily: font.medium },
  note: { fontFamily: font.medium },
  strongNote: { fontFamily: font.bold },
  label: { fontFamily: font.bold, letterSpacing: 0.8, textTransform: 'uppercase' },
  small: { fontFamily: font.bold },
  smallNote: { fontFamily: font.medium },
})

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: '100%', textAlign: 'left' },
  centered: { textAlign: 'center' },
})
