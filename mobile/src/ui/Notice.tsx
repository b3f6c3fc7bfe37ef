/** A calm line about something that did not work or is worth knowing. */
import type { ReactElement, ReactNode } from 'react'
import { Announced } from './Announced'
import { Icon } from './Icon'
import { InfoIcon, type IconShape } from './icons'
import { Column, Row } from './Layout'
import { paletteStyles, radius, space } from './theme'
import { Words } from './Words'

interface Props {
  text: string
  icon?: IconShape
  /** Chips for what can be done about it. */
  children?: ReactNode
}

export function Notice({ text, icon = InfoIcon, children }: Props): ReactElement {
  const styles = useStyles()
  return (
    <Announced text={text} onArrival>
      <Column gap="s" style={styles.notice}>
        <Row gap="m">
          <Icon shape={icon} tone="sunLine" />
          <Words as="note" tone="ink">
            {text}
          </Words>
        </Row>
        {children ? (
          <Row wrap centered>
            {children}
          </Row>
        ) : null}
      </Column>
    </Announced>
  )
}

const useStyles = paletteStyles((palette) => ({
  notice: { borderRadius: radius.card, padding: space.m, backgroundColor: palette.sunTint },
}))
