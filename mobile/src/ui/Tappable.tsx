/** The base of everything that can be pressed: feedback, a thumb-sized target and a role. */
import type { ReactElement, ReactNode } from 'react'
import {
  Platform,
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { shieldSpot } from './TapShield'
import { TOUCH_TARGET } from './theme'

interface Props extends AccessibilityProps {
  onPress(): void
  disabled?: boolean
  /** When disabled, it shows the reason, which must not fade with it. */
  saysWhy?: boolean
  /** It is meant for quick taps in a row. */
  repeats?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Browsers press only buttons with the space bar, and people expect it of checkboxes too. */
function spaceBar(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return
      event.preventDefault()
      onPress()
    },
  }
}

export function Tappable({
  role = 'button',
  onPress,
  disabled,
  saysWhy,
  repeats,
  style,
  ...rest
}: Props): ReactElement {
  const look = [styles.target, disabled && !saysWhy && styles.faded, style]
  const target = {
    ...rest,
    role,
    disabled,
    onPress(event?: GestureResponderEvent): void {
      if (!repeats) shieldSpot(event?.nativeEvent)
      onPress()
    },
  }
  if (Platform.OS !== 'web') return <TouchableRipple {...target} borderless style={look} />
  // In a browser Paper's ripple nearly doubles the work of a tap, so there a press only dims.
  return (
    <Pressable
      {...target}
      {...(role !== 'button' && !disabled && spaceBar(onPress))}
      style={({ pressed }) => [look, pressed && styles.faded]}
    />
  )
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  faded: { opacity: 0.55 },
})
