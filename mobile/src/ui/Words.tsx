/** All text in the app, in its five sizes. */
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, type TextProps } from 'react-native'
import { Text } from 'react-native-paper'
import type { Tone } from './palette'
import { font, textSize, usePalette } from './theme'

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
}
const LIMITED_SCALE = 1.3

export function Words({
  as = 'body',
  tone,
  centered,
  limited,
  style,
  ...text
}: Props): ReactElement {
  const color = usePalette()[tone ?? (as === 'note' || as === 'label' ? 'quiet' : 'ink')]
  const most = limited ? LIMITED_SCALE : undefined
  const fontSize = textSize(SIZES[as], most)
  return (
    <Text
      {...text}
      maxFontSizeMultiplier={most}
      style={[
        styles.wrapping,
        variants[as],
        { color, fontSize },
        centered && styles.centered,
        style,
      ]}
    />
  )
}

const variants = StyleSheet.create({
  title: { fontFamily: font.heavy },
  step: { fontFamily: font.heavy },
  strong: { fontFamily: font.bold },
  body: { fontFamily: font.medium },
  note: { fontFamily: font.medium },
  strongNote: { fontFamily: font.bold },
  label: { fontFamily: font.bold, letterSpacing: 0.8, textTransform: 'uppercase' },
  small: { fontFamily: font.bold },
})

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
})
