/** A whole screen that stands in for the app when it cannot go on. */
import { reloadAppAsync } from 'expo'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Button } from '../ui/Button'
import { Hero } from '../ui/Hero'
import { PhoneColumn } from '../ui/PhoneColumn'
import { space } from '../ui/theme'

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
          <Hero level={1} title={title} text={text} />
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
