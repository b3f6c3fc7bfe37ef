/** A full-width choice, for answers and plans. */
import type { ReactElement } from 'react'
import { Icon } from './Icon'
import { CheckIcon, type IconShape } from './icons'
import { Column, Row } from './Layout'
import { Tappable } from './Tappable'
import { paletteStyles, radius, space } from './theme'
import { Words } from './Words'

interface Props {
  role: 'radio' | 'checkbox'
  label: string
  detail?: string
  icon?: IconShape
  checked: boolean
  onPress(): void
}

export function BigChoice({ role, label, detail, icon, checked, onPress }: Props): ReactElement {
  const styles = useStyles()
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.choice, checked && styles.chosen]}
    >
      <Row gap="m">
        {icon && <Icon shape={icon} size={24} />}
        <Column gap="none" fill>
          <Words as="strong">{label}</Words>
          {detail ? <Words as="note">{detail}</Words> : null}
        </Column>
        {checked && <Icon shape={CheckIcon} size={22} />}
      </Row>
    </Tappable>
  )
}

const useStyles = paletteStyles((palette) => ({
  choice: {
    minHeight: 64,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    paddingHorizontal: 20,
    paddingVertical: space.s,
    backgroundColor: palette.card,
  },
  chosen: {
    borderWidth: 2,
    borderColor: palette.action,
    paddingHorizontal: 19,
    paddingVertical: space.s - 1,
    backgroundColor: palette.tint,
  },
}))
