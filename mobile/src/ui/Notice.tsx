/** A calm line about something that did not work or is worth knowing. */
import type { ReactElement } from 'react'
import { Announced } from './Announced'
import { Icon } from './Icon'
import { InfoIcon, type IconShape } from './icons'
import { Row } from './Layout'
import { paletteStyles, radius, space } from './theme'
import { Words } from './Words'

interface Props {
  text: string
  icon?: IconShape
}

export function Notice({ text, icon = InfoIcon }: Props): ReactElement {
  const styles = useStyles()
  return (
    <Announced text={text} onArrival>
      <Row gap="m" style={styles.notice}>
        <Icon shape={icon} tone="sunLine" />
        <Words as="note" tone="ink">
          {text}
        </Words>
      </Row>
    </Announced>
  )
}

const useStyles = paletteStyles((palette) => ({
  notice: { borderRadius: radius.card, padding: space.m, backgroundColor: palette.sunTint },
}))
