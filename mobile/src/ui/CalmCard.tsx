/** The one card for empty, waiting and resting states. */
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { Card } from './Card'
import { Column } from './Layout'
import { Mark } from './Mark'
import { space } from './theme'
import { Words } from './Words'

interface Props {
  title: string
  text: string
  waiting?: boolean
  /** What to do next. */
  children?: ReactNode
}

export function CalmCard({ title, text, waiting, children }: Props): ReactElement {
  return (
    <Card>
      <Column gap="s" centered style={styles.message}>
        <Mark width={72} />
        <Words as="step" role="heading" aria-level={2} centered>
          {title}
        </Words>
        <Words tone="quiet" centered>
          {text}
        </Words>
        {waiting && <ActivityIndicator aria-label={title} />}
      </Column>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({ message: { paddingVertical: space.s } })
