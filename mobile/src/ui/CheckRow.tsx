/** A round checkbox with its words. The whole row is the target. */
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { CheckIcon } from './icons'
import { Column, Row } from './Layout'
import { Tappable } from './Tappable'
import { paletteStyles, space } from './theme'
import { Words } from './Words'

interface Props {
  text: string
  detail?: string
  checked: boolean
  onToggle(): void
}

export function CheckRow({ text, detail, checked, onToggle }: Props): ReactElement {
  const styles = useStyles()
  return (
    <Tappable role="checkbox" aria-checked={checked} onPress={onToggle} style={styles.row}>
      <Row gap="m">
        <View style={[styles.ring, checked && styles.filled]}>
          {checked && <Icon shape={CheckIcon} tone="onAction" size={17} />}
        </View>
        <Column gap="none" fill>
          <Words tone={checked ? 'quiet' : 'ink'} style={checked && styles.struck}>
            {text}
          </Words>
          {detail ? <Words as="note">{detail}</Words> : null}
        </Column>
      </Row>
    </Tappable>
  )
}

const useStyles = paletteStyles((palette) => ({
  row: {
    paddingLeft: space.l,
    paddingRight: space.m,
    paddingVertical: space.m,
    outlineOffset: -2,
  },
  ring: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: palette.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { borderColor: palette.action, backgroundColor: palette.action },
  struck: { textDecorationLine: 'line-through' },
}))
