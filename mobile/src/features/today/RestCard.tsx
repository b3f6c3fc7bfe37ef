/** Everything is done or set aside. One optional micro-task stays in reach. */
import { microTasks } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { Divider } from 'react-native-paper'
import { useActions, useHome, useHomeState, usePreferences } from '../../store/homeStore'
import { passedToday } from '../../store/slices/today'
import { Announced } from '../../ui/Announced'
import { Button } from '../../ui/Button'
import { CalmCard } from '../../ui/CalmCard'
import { Section } from '../../ui/Card'
import { CheckIcon } from '../../ui/icons'
import { Words } from '../../ui/Words'
import { useDone } from '../run/useDone'

export function RestCard(): ReactElement {
  const { tick, forgetPasses } = useActions()
  const { home, today } = useHome()
  const [extra] = microTasks(home, today, usePreferences().avoid)
  const somePassed = useHomeState(passedToday).length > 0
  const done = useDone(tick)
  const title = 'Nothing more for now'

  return (
    <Announced text={title} onArrival>
      <CalmCard title={title} text="Resting is part of it.">
        <Divider bold />
        {extra && (
          <Section label="Only if you feel like it">
            <Words as="strong">{extra.text}</Words>
            <Button look="soft" icon={CheckIcon} label="Done" onPress={() => done(extra)} />
          </Section>
        )}
        {somePassed && <Button look="quiet" label="Show what I set aside" onPress={forgetPasses} />}
      </CalmCard>
    </Announced>
  )
}
