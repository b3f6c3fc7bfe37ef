/** A step in Task detail. Its grip drags it; its edit sheet moves it without dragging. */
import type { Step } from '@sunpatch/core'
import { memo, type ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useReorderableDrag } from 'react-native-reorderable-list'
import { useActions } from '../../store/homeStore'
import { CheckRow } from '../../ui/CheckRow'
import { Icon } from '../../ui/Icon'
import { IconButton } from '../../ui/IconButton'
import { GripVerticalIcon, PencilIcon } from '../../ui/icons'
import { Row } from '../../ui/Layout'
import { TOUCH_TARGET, useTextWidth } from '../../ui/theme'

interface Props {
  step: Step
  done: boolean
  onEdit(step: Step): void
}

export const StepRow = memo(function StepRow({ step, done, onEdit }: Props): ReactElement {
  const { tickStep, untick } = useActions()
  const drag = useReorderableDrag()
  const toggle = (): void => (done ? untick(step) : tickStep(step))

  return (
    <Row wrap gap="none" style={styles.row}>
      <View style={[styles.words, { flexBasis: useTextWidth(140) }]}>
        <CheckRow
          text={step.text}
          detail={`${step.minutes} min`}
          checked={done}
          onToggle={toggle}
        />
      </View>
      <IconButton
        icon={PencilIcon}
        tone="quiet"
        size={20}
        spoken={`Edit ${step.text}`}
        onPress={() => onEdit(step)}
      />
      <Pressable aria-hidden tabIndex={-1} testID="grip" onPressIn={drag} style={styles.grip}>
        <Icon shape={GripVerticalIcon} tone="outline" />
      </Pressable>
    </Row>
  )
})

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1 },
  grip: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // Otherwise a browser takes a finger's drag for scrolling.
    touchAction: 'none',
  },
})
