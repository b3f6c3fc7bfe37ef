/** Stays under every screen for as long as the device refuses to save. */
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useHomeState } from '../store/homeStore'
import { Notice } from '../ui/Notice'
import { space } from '../ui/theme'

export function SaveAlert(): ReactElement | null {
  if (!useHomeState((state) => state.status.saveBlocked)) return null
  return (
    <SafeAreaView edges={['bottom']} style={styles.alert}>
      <Notice text="This device is out of room to save. Keep Sunpatch open and free some space. I'm holding your changes until then." />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({ alert: { padding: space.s } })
