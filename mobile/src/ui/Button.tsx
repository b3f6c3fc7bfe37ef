/** A button whose label wraps at large text sizes, where Paper's own would cut it off. */
import type { ReactElement } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { Icon } from './Icon'
import type { IconShape } from './icons'
import { Row } from './Layout'
import type { Tone } from './palette'
import { Pill } from './Pill'
import { Tappable } from './Tappable'
import { radius, space, usePalette } from './theme'
import { Words } from './Words'

export interface ButtonProps {
  label: string
  onPress(): void
  /** A screen has one `filled` button. A `chip` is small and outlined. */
  look?: keyof typeof LOOKS
  icon?: IconShape
  /** A short mark after the label, such as "Premium". */
  tag?: string
  /** For screen readers, where the label alone does not say what it acts on. */
  spoken?: string
  busy?: boolean
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

const LOOKS = {
  filled: { ground: 'action', tone: 'onAction' },
  soft: { ground: 'tint', tone: 'action' },
  sunny: { ground: 'sunTint', tone: 'ink' },
  caution: { ground: 'sunTint', tone: 'sunLine' },
  link: { ground: undefined, tone: 'action' },
  chip: { ground: undefined, tone: 'action' },
} satisfies Record<string, { ground?: Tone; tone: Tone }>

export function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  tag,
  spoken,
  busy,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette()
  const { ground, tone } = LOOKS[look]
  const chip = look === 'chip'
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={spoken}
      aria-busy={busy}
      style={[
        styles.button,
        ground && [styles.large, { backgroundColor: palette[ground] }],
        chip && [styles.chip, { borderColor: palette.outline }],
        style,
      ]}
    >
      <Row centered wrap={Boolean(tag)}>
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={palette[tone]} />
        ) : (
          icon && <Icon shape={icon} tone={tone} size={chip ? 16 : 20} />
        )}
        <Words as={chip ? 'strongNote' : 'strong'} tone={tone} centered={!chip}>
          {label}
        </Words>
        {tag ? <Pill label={tag} sunny /> : null}
      </Row>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill, paddingHorizontal: space.l, paddingVertical: space.s },
  large: { minHeight: 56 },
  chip: { borderWidth: 1, paddingHorizontal: space.m },
})
