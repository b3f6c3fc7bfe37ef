/** Break it down, small enough to sit at the end of a task's row. */
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from '../../ui/Icon'
import { SparklesIcon } from '../../ui/icons'
import { Column } from '../../ui/Layout'
import { Tappable } from '../../ui/Tappable'
import { radius, space } from '../../ui/theme'
import { Words } from '../../ui/Words'
import { useHelperAction } from '../premium/usePremiumAction'

export function BreakdownButton({
  title,
  onPress,
}: {
  title: string
  onPress(): void
}): ReactElement {
  const { tag, ...press } = useHelperAction(onPress)
  const tone = press.disabled ? 'outline' : 'action'
  return (
    <Tappable {...press} saysWhy accessibilityHint={title} style={styles.button}>
      <Column gap="none" centered>
        <Icon shape={SparklesIcon} tone={tone} />
        <Words as="small" tone={tone} limited>
          Break it down
        </Words>
        {tag ? (
          <Words as="smallNote" limited>
            {tag}
          </Words>
        ) : null}
      </Column>
    </Tappable>
  )
}

const styles = StyleSheet.create({ button: { borderRadius: radius.card, padding: space.s } })
