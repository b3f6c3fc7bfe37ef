/** A value between a minus and a plus button. */
import type { ReactElement } from 'react'
import { Announced } from './Announced'
import { IconButton } from './IconButton'
import { MinusIcon, PlusIcon } from './icons'
import { Row } from './Layout'
import { paletteStyles, radius } from './theme'
import { Words } from './Words'

interface Props {
  value: number
  most: number
  /** The value in words, such as "3 min". */
  shown: string
  /** What the two buttons are called. */
  less: string
  more: string
  onChange(value: number): void
}

export function Stepper({ value, most, shown, less, more, onChange }: Props): ReactElement {
  const styles = useStyles()
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon={MinusIcon}
        tone="action"
        repeats
        spoken={less}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Announced text={shown}>
        <Words as="strong" centered style={styles.value}>
          {shown}
        </Words>
      </Announced>
      <IconButton
        icon={PlusIcon}
        tone="action"
        repeats
        spoken={more}
        disabled={value >= most}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  )
}

const useStyles = paletteStyles((palette) => ({
  stepper: { alignSelf: 'flex-start', borderRadius: radius.pill, backgroundColor: palette.tint },
  value: { minWidth: 56 },
}))
