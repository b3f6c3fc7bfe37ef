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
  afterTitle?: ReactNode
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
  afterTitle,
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
    <Row gap="m" style={[styles.content, Boolean(beside) && styles.snug]}>
      {icon && <Icon shape={icon} tone={caution ? 'sunLine' : 'action'} size={22} />}
      <Row wrap fill>
        <Column gap="none" style={[styles.words, { flexBasis: useTextWidth(110) }]}>
          <Row wrap style={styles.title}>
            <Words as="strong" tone={caution ? 'sunLine' : 'ink'}>
              {title}
            </Words>
            {afterTitle}
          </Row>
          {detail ? <Words as="note">{detail}</Words> : null}
        </Column>
        {end}
      </Row>
      {opens && <Icon shape={ChevronRightIcon} tone="outline" />}
    </Row>
  )
  // With large text, what is beside the words moves under them.
  const main = [styles.main, { flexBasis: useTextWidth(140) }]
  return (
    <Row wrap gap="none" style={styles.row}>
      {onPress ? (
        <Tappable {...target} onPress={onPress} style={main}>
          {content}
        </Tappable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {beside ? <View style={styles.beside}>{beside}</View> : null}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  title: { rowGap: 0 },
  snug: { paddingRight: space.xs },
  main: { flexGrow: 1, flexShrink: 1, outlineOffset: -2 },
  content: { minHeight: 56, paddingHorizontal: space.l, paddingVertical: space.m },
  words: { flexGrow: 1, flexShrink: 1 },
  beside: { paddingRight: space.s },
})
