/** A labelled group of chips, of which one is chosen. */
import type { ReactElement } from 'react'
import type { ViewStyle } from 'react-native'
import { Section } from './Card'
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
    ? { flexGrow: 1, minWidth: `${85 / perRow}%`, paddingHorizontal: space.xs }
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
              <Words as="strongNote" tone={checked ? 'onAction' : 'ink'} centered>
                {option.label}
              </Words>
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
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.action, backgroundColor: palette.action },
}))
