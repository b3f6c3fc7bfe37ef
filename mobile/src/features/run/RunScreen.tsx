/** A run opened from Today. */
import type { ReactElement } from 'react'
import type { ScreenProps } from '../../ui/routes'
import { RunView } from './RunView'

export function RunScreen({ route, navigation }: ScreenProps<'Run'>): ReactElement {
  return (
    <RunView
      draft={route.params.run}
      onEnded={() => navigation.isFocused() && navigation.goBack()}
    />
  )
}
