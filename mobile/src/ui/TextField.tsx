/** A text field with its label above it and its problem below. */
import { createContext, use, useState, type ReactElement, type ReactNode, type Ref } from 'react'
import type { TextInput as NativeInput } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'
import { Announced } from './Announced'
import { Column, Row } from './Layout'
import { font, paletteStyles, radius, space, textSize } from './theme'
import { Words } from './Words'

interface Props extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string
  problem?: string
  /** A control beside the input. */
  end?: ReactNode
  besideLabel?: ReactNode
  /** For a sentence, which is easier to check when all of it shows. Return still submits. */
  wraps?: boolean
  ref?: Ref<NativeInput>
}

/** A sheet supplies its own input, through which it follows the keyboard. */
export const InputContext = createContext<Pick<TextInputProps, 'render'>>({})

// Phones read `submitBehavior`, and browsers `blurOnSubmit`.
const WRAPPING = {
  multiline: true,
  // iOS lifts a field above the keyboard only if it does not scroll by itself.
  scrollEnabled: false,
  submitBehavior: 'blurAndSubmit',
  blurOnSubmit: true,
} as const

export function TextField({
  label,
  problem,
  end,
  besideLabel,
  wraps,
  value,
  defaultValue = '',
  onChangeText,
  ...input
}: Props): ReactElement {
  const styles = useStyles()
  // Given a `defaultValue`, Paper would pass its input both that and a value.
  const [typed, setTyped] = useState(defaultValue)
  return (
    <Column gap="xs">
      <Row wrap gap="xs">
        <Words as="strongNote" tone="quiet" aria-hidden style={styles.label}>
          {label}
        </Words>
        {besideLabel}
      </Row>
      <Row gap="xs">
        <TextInput
          {...input}
          {...(wraps && WRAPPING)}
          {...use(InputContext)}
          value={value ?? typed}
          onChangeText={(text) => {
            setTyped(text)
            onChangeText?.(text)
          }}
          mode="outlined"
          aria-label={label}
          aria-invalid={problem !== undefined}
          error={problem !== undefined}
          style={styles.input}
          contentStyle={[styles.text, wraps && styles.wrapped]}
          outlineStyle={styles.outline}
        />
        {end}
      </Row>
      {problem ? (
        <Announced text={problem} onArrival>
          <Words as="strongNote" tone="sunLine">
            {problem}
          </Words>
        </Announced>
      ) : null}
    </Column>
  )
}

const useStyles = paletteStyles((palette) => ({
  label: { flexGrow: 1 },
  input: { flex: 1, backgroundColor: palette.card },
  text: { fontFamily: font.medium, fontSize: textSize(17), fieldSizing: 'content' },
  wrapped: { lineHeight: textSize(23), paddingTop: space.l, paddingBottom: space.l },
  outline: { borderRadius: radius.card },
}))
