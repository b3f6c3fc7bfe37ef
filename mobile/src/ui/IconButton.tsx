/** A round button that shows only an icon. */
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from './Icon'
import type { IconShape } from './icons'
import type { Tone } from './palette'
import { Tappable } from './Tappable'
import { radius } from './theme'

interface Props {
  icon: IconShape
  spoken: string
  onPress(): void
  tone?: Tone
  size?: number
  disabled?: boolean
  repeats?: boolean
}

export function IconButton({
  icon,
  spoken,
  tone = 'ink',
  size = 24,
  ...press
}: Props): ReactElement {
  return (
    <Tappable {...press} aria-label={spoken} style={styles.button}>
      <Icon shape={icon} tone={tone} size={size} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill, alignItems: 'center' },
})
