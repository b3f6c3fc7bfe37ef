/** A button whose label wraps at large text sizes, where Paper's own would cut it off. */
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { Icon } from './Icon'
import type { IconShape } from './icons'
import { Row } from './Layout'
import type { Tone } from './palette'
import { Pill } from './Pill'
import { Tappable } from './Tappable'
import { radius, space, usePalette } from './theme'
import { Words } from './Words'

interface Props {
  label: string
  onPress(): void
  /** A screen has one `filled` button. `quiet` is a small link, and `chip` is small and outlined. */
  look?: keyof typeof LOOKS
  icon?: IconShape
  /** A short mark after the label, such as "Premium". */
  tag?: string
  /** For screen readers, where the label alone does not say what it acts on. */
  spoken?: string
  busy?: boolean
  disabled?: boolean
  /** Shares the width of its row. */
  grow?: boolean
  /** In a header, where text grows less. */
  limited?: boolean
}

const LOOKS = {
  filled: { ground: 'action', tone: 'onAction' },
  soft: { ground: 'tint', tone: 'action' },
  sunny: { ground: 'sunTint', tone: 'ink' },
  caution: { ground: 'sunTint', tone: 'sunLine' },
  link: { ground: undefined, tone: 'action' },
  quiet: { ground: undefined, tone: 'action' },
  chip: { ground: undefined, tone: 'action' },
} satisfies Record<string, { ground?: Tone; tone: Tone }>

const RESTING = { ground: 'tint', tone: 'quiet' } as const

export function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  tag,
  spoken,
  busy,
  disabled,
  grow,
  limited,
}: Props): ReactElement {
  const palette = usePalette()
  const saysWhy = disabled && tag !== undefined
  const { ground, tone } = saysWhy ? RESTING : LOOKS[look]
  const chip = look === 'chip'
  const small = chip || look === 'quiet'
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={spoken}
      saysWhy={saysWhy}
      aria-busy={busy}
      style={[
        styles.button,
        ground && [styles.large, { backgroundColor: palette[ground] }],
        chip && [styles.chip, { borderColor: palette.outline }],
        grow && styles.grow,
      ]}
    >
      <Row centered wrap={Boolean(tag)}>
        {busy ? (
          <ActivityIndicator aria-hidden size={18} color={palette[tone]} />
        ) : (
          icon && <Icon shape={icon} tone={tone} size={small ? 16 : 20} />
        )}
        <Words as={small ? 'strongNote' : 'strong'} tone={tone} centered={!chip} limited={limited}>
          {label}
        </Words>
        {tag ? <Pill label={tag} sunny /> : null}
      </Row>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill, paddingHorizontal: space.m, paddingVertical: space.s },
  large: { minHeight: 56, paddingHorizontal: space.l },
  chip: { borderWidth: 1 },
  grow: { flexGrow: 1 },
})
