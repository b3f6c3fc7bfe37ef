/** The reasons why no home is open. */
import type { ComponentType, ReactElement } from 'react'
import { Frame } from './Frame'
import { Interruption } from './Interruption'

export function OtherTab(): ReactElement {
  return (
    <Interruption
      title="Sunpatch is open in another tab"
      text="One tab at a time keeps everything safe. All you did here is already there."
      restart="Use it here instead"
    />
  )
}

export function Unreadable(): ReactElement {
  return (
    <Interruption
      title="Your things did not open"
      text="This device's storage did not answer. Nothing in it has been changed."
      restart="Try again"
    />
  )
}

export function createUnconfiguredApp(unset: readonly string[]): ComponentType {
  return function UnconfiguredApp(): ReactElement {
    return (
      <Frame ready>
        <Interruption
          title="This build needs its settings"
          text={['Set these in mobile/.env, then build again:', ...unset].join('\n')}
        />
      </Frame>
    )
  }
}
