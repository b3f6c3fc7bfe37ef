/** A text field with its label above it and its problem below. */
import { createContext, use, type ReactElement, type Ref } from 'react'
import type { TextInput as NativeInput } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'
import { Announced } from './Announced'
import { Column } from './Layout'
import { font, paletteStyles, radius, textSize } from './theme'
import { Words } from './Words'

interface Props extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string
  problem?: string
  ref?: Ref<NativeInput>
}

/** A sheet supplies its own input, through which it follows the keyboard. */
export const InputContext = createContext<Pick<TextInputProps, 'render'>>({})

export function Field({ label, problem, ...input }: Props): ReactElement {
  const styles = useStyles()
  return (
    <Column gap="xs">
      <Words as="strongNote" tone="quiet" aria-hidden>
        {label}
      </Words>
      <TextInput
        {...input}
        {...use(InputContext)}
        mode="outlined"
        aria-label={label}
        aria-invalid={problem !== undefined}
        error={problem !== undefined}
        style={styles.input}
        contentStyle={styles.text}
        outlineStyle={styles.outline}
      />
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
  input: { backgroundColor: palette.card },
  text: { fontFamily: font.medium, fontSize: textSize(17) },
  outline: { borderRadius: radius.card },
}))
