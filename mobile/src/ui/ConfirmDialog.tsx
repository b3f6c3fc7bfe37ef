/** Asks before something is deleted or discarded. It is open for as long as it is rendered. */
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Surface } from 'react-native-paper'
import { Button } from './Button'
import { Overlay } from './Overlay'
import { radius, space } from './theme'
import { Words } from './Words'

interface Props {
  title: string
  text: string
  confirm: string
  cancel: string
  onConfirm(): void
  onCancel(): void
}

export function ConfirmDialog({
  title,
  text,
  confirm,
  cancel,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Overlay title={title} onDismiss={onCancel}>
      <View style={styles.center}>
        <Surface mode="flat" style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Words as="step" role="heading" aria-level={1}>
              {title}
            </Words>
            <Words tone="quiet">{text}</Words>
            <Button look="soft" label={cancel} onPress={onCancel} />
            <Button look="caution" label={confirm} onPress={onConfirm} />
          </ScrollView>
        </Surface>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  center: { flex: 1, justifyContent: 'center', padding: space.xl, pointerEvents: 'box-none' },
  dialog: { maxHeight: '90%', borderRadius: radius.sheet },
  content: { gap: space.m, padding: space.xl },
})
