/** A labelled group of chips, of which one is chosen. */
import type { ReactElement } from 'react'
import type { ViewStyle } from 'react-native'
import { Section } from './Card'
import { Icon } from './Icon'
import { CheckIcon } from './icons'
import { Row } from './Layout'
import { Tappable } from './Tappable'
import { paletteStyles, radius, space } from './theme'
import { Words } from './Words'

interface Props<T> {
  label: string
  options: readonly { value: T; label: string }[]
  chosen: T
  /** Lines the chips up as a grid. */
  perRow?: number
  onChoose(value: T): void
}

export function Choices<T>({ label, options, chosen, perRow, onChoose }: Props<T>): ReactElement {
  const styles = useStyles()
  const cell: ViewStyle | undefined = perRow
    ? { flexGrow: 1, minWidth: `${85 / perRow}%` }
    : undefined
  return (
    <Section label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const checked = option.value === chosen
          return (
            <Tappable
              key={String(option.value)}
              role="radio"
              aria-checked={checked}
              onPress={() => onChoose(option.value)}
              style={[styles.chip, cell, checked && styles.chosen]}
            >
              <Row gap="xs" centered>
                {checked && <Icon shape={CheckIcon} size={14} />}
                <Words as="strongNote">{option.label}</Words>
              </Row>
            </Tappable>
          )
        })}
      </Row>
    </Section>
  )
}

const useStyles = paletteStyles((palette) => ({
  chip: {
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    paddingHorizontal: 20,
    paddingVertical: space.xs,
    backgroundColor: palette.card,
  },
  // Less padding makes room for the check, so that choosing moves no chip.
  chosen: {
    borderWidth: 2,
    borderColor: palette.action,
    paddingHorizontal: 10,
    backgroundColor: palette.tint,
  },
}))
