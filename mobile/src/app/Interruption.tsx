/** A whole screen that stands in for the app when it cannot go on. */
import { reloadAppAsync } from 'expo'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Button } from '../ui/Button'
import { Mark } from '../ui/Mark'
import { Column } from '../ui/Layout'
import { PhoneColumn } from '../ui/PhoneColumn'
import { space } from '../ui/theme'
import { Words } from '../ui/Words'

interface Props {
  title: string
  text: string
  /** The label of a button that starts the app afresh. */
  restart?: string
}

export function Interruption({ title, text, restart }: Props): ReactElement {
  return (
    <PhoneColumn>
      <SafeAreaView role="main" style={styles.fill}>
        <ScrollView contentContainerStyle={styles.body}>
          <Column centered>
            <Mark />
            <Words as="title" role="heading" aria-level={1} centered>
              {title}
            </Words>
            <Words tone="quiet" centered>
              {text}
            </Words>
          </Column>
          {restart ? <Button label={restart} onPress={() => void reloadAppAsync()} /> : null}
        </ScrollView>
      </SafeAreaView>
    </PhoneColumn>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.xl, padding: space.xl },
})
