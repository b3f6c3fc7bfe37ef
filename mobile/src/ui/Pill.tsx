/** A small fact: a room, minutes or progress. */
import type { ReactElement } from 'react'
import { Icon } from './Icon'
import type { IconShape } from './icons'
import { Row } from './Layout'
import { paletteStyles, radius, space } from './theme'
import { Words } from './Words'

interface Props {
  label: string
  icon?: IconShape
  sunny?: boolean
}

export function Pill({ label, icon, sunny }: Props): ReactElement {
  const styles = useStyles()
  const tone = sunny ? 'sunLine' : 'action'
  return (
    <Row gap="xs" style={[styles.pill, sunny && styles.sunny]}>
      {icon && <Icon shape={icon} tone={tone} size={15} />}
      <Words as="small" tone={tone}>
        {label}
      </Words>
    </Row>
  )
}

const useStyles = paletteStyles((palette) => ({
  pill: {
    maxWidth: '100%',
    borderRadius: radius.card,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    backgroundColor: palette.tint,
  },
  sunny: { backgroundColor: palette.sunTint },
}))
