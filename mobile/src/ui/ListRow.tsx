/** A row in a card: an icon, a title, a quieter line, and something at its end. */
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import type { IconShape } from './icons'
import { Column, Row } from './Layout'
import { Tappable } from './Tappable'
import { space } from './theme'
import { Words } from './Words'

interface Props {
  title: string
  detail?: string
  icon?: IconShape
  caution?: boolean
  /** Shown inside the row's own target. */
  end?: ReactNode
  /** A control of its own, beside the row's target. */
  beside?: ReactNode
  onPress?: () => void
  disabled?: boolean
}

export function ListRow({
  title,
  detail,
  icon,
  caution,
  end,
  beside,
  onPress,
  disabled,
}: Props): ReactElement {
  const content = (
    <Row gap="m" style={styles.content}>
      {icon && <Icon shape={icon} tone={caution ? 'sunLine' : 'action'} size={22} />}
      <Row wrap fill>
        <Column gap="none" style={styles.words}>
          <Words as="strong" tone={caution ? 'sunLine' : 'ink'}>
            {title}
          </Words>
          {detail ? <Words as="note">{detail}</Words> : null}
        </Column>
        {end}
      </Row>
    </Row>
  )
  return (
    <Row gap="none">
      {onPress ? (
        <Tappable onPress={onPress} disabled={disabled} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {beside ? <View style={styles.beside}>{beside}</View> : null}
    </Row>
  )
}

const styles = StyleSheet.create({
  main: { flex: 1, outlineOffset: -2 },
  content: { minHeight: 56, paddingHorizontal: space.l, paddingVertical: space.m },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  beside: { paddingRight: space.s },
})
