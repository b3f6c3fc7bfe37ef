/** The mark over a large line and a quiet one, at the top of a screen. */
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Column } from './Layout'
import { Mark } from './Mark'
import { space } from './theme'
import { Words } from './Words'

export function Hero({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Column gap="s" centered style={styles.hero}>
      <Mark />
      <Words as="title" role="heading" aria-level={2} centered>
        {title}
      </Words>
      <Words tone="quiet" centered>
        {text}
      </Words>
    </Column>
  )
}

const styles = StyleSheet.create({ hero: { paddingVertical: space.m } })
