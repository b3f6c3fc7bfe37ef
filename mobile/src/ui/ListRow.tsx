/** A row in a card: an icon, a title, a quieter line, and something at its end. */
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type AccessibilityProps } from 'react-native'
import { Icon } from './Icon'
import { ChevronRightIcon, type IconShape } from './icons'
import { Column, Row } from './Layout'
import { Tappable } from './Tappable'
import { space, useTextWidth } from './theme'
import { Words } from './Words'

interface Props extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string
  detail?: string
  icon?: IconShape
  caution?: boolean
  /** Shown inside the row's own target. */
  end?: ReactNode
  /** A control of its own, beside the row's target. */
  beside?: ReactNode
  /** It leads to another screen or a sheet. */
  opens?: boolean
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
  opens,
  onPress,
  ...target
}: Props): ReactElement {
  const content = (
    <Row gap="m" style={styles.content}>
      {icon && <Icon shape={icon} tone={caution ? 'sunLine' : 'action'} size={22} />}
      <Row wrap fill>
        <Column gap="none" style={[styles.words, { flexBasis: useTextWidth(110) }]}>
          <Words as="strong" tone={caution ? 'sunLine' : 'ink'}>
            {title}
          </Words>
          {detail ? <Words as="note">{detail}</Words> : null}
        </Column>
        {end}
      </Row>
      {opens && <Icon shape={ChevronRightIcon} tone="outline" />}
    </Row>
  )
  return (
    <Row gap="none">
      {onPress ? (
        <Tappable {...target} onPress={onPress} style={styles.main}>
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
  words: { flexGrow: 1, flexShrink: 1 },
  beside: { paddingRight: space.s },
})
