/** Settings, in groups. */
import type { ReactElement } from 'react'
import { useServices } from '../../store/services'
import { RowsCard, Section } from '../../ui/Card'
import { Band } from '../../ui/Headers'
import { FileTextIcon, ListChecksIcon, RotateCcwIcon, ShieldIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { useGo } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { AccountAlert } from '../account/AccountAlert'
import { AccountSettings } from './AccountSettings'
import { ExportRow } from './ExportRow'
import { ReminderSettings } from './ReminderSettings'
import { SubscriptionSettings } from './SubscriptionSettings'
import { SyncRow } from './SyncRow'

export function SettingsScreen(): ReactElement {
  const go = useGo()
  const { account } = useServices()
  return (
    <Screen header={<Band back title="Settings" subtitle={account?.email} />}>
      <AccountAlert />
      <ReminderSettings />
      <SubscriptionSettings />
      <Section label="Your things">
        <RowsCard>
          <SyncRow />
          <ListRow
            opens
            icon={ListChecksIcon}
            title="My answers"
            onPress={() => go.navigate('Answers')}
          />
          <ListRow
            opens
            icon={RotateCcwIcon}
            title="Recently removed"
            onPress={() => go.navigate('RecentlyRemoved')}
          />
          <ExportRow />
        </RowsCard>
      </Section>
      <Section label="About">
        <RowsCard>
          <ListRow opens icon={ShieldIcon} title="Privacy" onPress={() => go.navigate('Privacy')} />
          <ListRow opens icon={FileTextIcon} title="Terms" onPress={() => go.navigate('Terms')} />
        </RowsCard>
      </Section>
      <AccountSettings />
    </Screen>
  )
}
