/** The mark over a large line and a quiet one, at the top of a screen. */
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Column } from './Layout'
import { Mark } from './Mark'
import { space } from './theme'
import { Words } from './Words'

interface Props {
  title: string
  text: string
  /** 1 on a screen without a header. */
  level?: 1 | 2
}

export function Hero({ title, text, level = 2 }: Props): ReactElement {
  return (
    <Column gap="s" centered style={styles.hero}>
      <Mark />
      <Words as="title" role="heading" aria-level={level} centered>
        {title}
      </Words>
      <Words tone="quiet" centered>
        {text}
      </Words>
    </Column>
  )
}

const styles = StyleSheet.create({ hero: { paddingVertical: space.m } })
