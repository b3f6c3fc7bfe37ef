/** How often the user showed up. It counts nothing else, and never what was left undone. */
import { doneOn, pastMondays, weekOf, type Day, type Week } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useActions, useHomeInView, useHomeState } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { Card, Section } from '../../ui/Card'
import { block, CardList, cardRows } from '../../ui/CardList'
import { CheckRow } from '../../ui/CheckRow'
import { Band, SettingsButton } from '../../ui/Headers'
import { ChartIcon, ReceiptTextIcon } from '../../ui/icons'
import { Column } from '../../ui/Layout'
import { useGo } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { showSnack } from '../../ui/Snack'
import { space } from '../../ui/theme'
import { counted, dateWithYear, monthAndDay, whereAndHowLong } from '../../ui/wording'
import { Words } from '../../ui/Words'
import { usePremiumAction } from '../premium/usePremiumAction'
import { WeekHearts } from './WeekHearts'
import { WeeksChart } from './WeeksChart'

export function MomentumScreen(): ReactElement {
  const go = useGo()
  const { undoTick } = useActions()
  const { home, today } = useHomeInView()
  const premium = useHomeState((state) => state.premium)
  const receipt = usePremiumAction(() => go.navigate('Receipt'))
  const week = weekOf(home, today)
  const mondays = premium ? pastMondays(home, today) : []
  const ticks = doneOn(home, today)
  const subtitle =
    week.hearts > 0
      ? `You showed up on ${counted(week.hearts, 'day')} this week.`
      : 'Any small thing earns a heart.'

  return (
    <Screen list header={<Band title="Momentum" subtitle={subtitle} end={<SettingsButton />} />}>
      <CardList
        parts={[
          block(
            'week',
            <Section label="This week">
              <Card style={styles.thisWeek}>
                <WeekHearts week={week} today={today} />
              </Card>
            </Section>,
          ),
          block(
            'chart',
            premium && (
              <Section label="Days you showed up, by week">
                <WeeksChart home={home} today={today} pastWeeks={mondays.length} />
              </Section>
            ),
          ),
          block('nothing yet', ticks.length === 0 && <NothingYet />),
          cardRows(
            'Done today',
            ticks,
            (tick) => tick.id,
            (tick) => (
              <CheckRow
                checked
                text={tick.text}
                detail={whereAndHowLong(tick)}
                onToggle={() => showSnack('Unticked', undoTick(tick.id))}
              />
            ),
          ),
          block(
            'receipt',
            <Button look="soft" icon={ReceiptTextIcon} label="Today's receipt" {...receipt} />,
          ),
          block(
            'history',
            !premium && <Button look="soft" icon={ChartIcon} label="Past weeks" {...receipt} />,
          ),
          cardRows(
            'Past weeks',
            mondays,
            (monday) => monday,
            (monday) => <PastWeek week={weekOf(home, monday)} today={today} />,
          ),
        ]}
      />
    </Screen>
  )
}

function NothingYet(): ReactElement {
  return (
    <Section label="Done today">
      <Card>
        <Words tone="quiet">Whatever you tick today will gather here.</Words>
      </Card>
    </Section>
  )
}

function PastWeek({ week, today }: { week: Week; today: Day }): ReactElement {
  const thisYear = week.monday.slice(0, 4) === today.slice(0, 4)
  return (
    <Column gap="s" style={styles.pastWeek}>
      <Words as="strongNote" style={styles.weekName}>
        Week of {(thisYear ? monthAndDay : dateWithYear)(week.monday)}
      </Words>
      <WeekHearts week={week} />
    </Column>
  )
}

const styles = StyleSheet.create({
  thisWeek: { padding: space.s },
  pastWeek: { paddingHorizontal: space.s, paddingVertical: space.m },
  weekName: { marginHorizontal: space.s },
})
