/** What premium holds and costs. A subscriber is led on to Today without an offer. */
import { useIsFocused } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'
import { useHomeState } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { CalmCard } from '../../ui/CalmCard'
import { Card } from '../../ui/Card'
import { Bar } from '../../ui/Headers'
import { Icon } from '../../ui/Icon'
import { CameraIcon, HeartIcon, ListChecksIcon, SparklesIcon, TimerIcon } from '../../ui/icons'
import { Column, Row } from '../../ui/Layout'
import { goToToday, useGo, type ScreenProps } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { Words } from '../../ui/Words'
import { PlanOffer } from './PlanOffer'
import { useEntitlementCheck } from './useEntitlementCheck'

const BENEFITS = [
  { icon: SparklesIcon, text: 'A daily plan that fits your energy' },
  { icon: ListChecksIcon, text: 'Any task broken into tiny steps' },
  { icon: CameraIcon, text: 'A place to start, from one photo' },
  { icon: TimerIcon, text: 'A timed rescue for when guests are near' },
  { icon: HeartIcon, text: 'Past weeks, and receipts to share' },
]

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const go = useGo()
  const premium = useHomeState((state) => state.premium)
  const afterSignIn = route.params?.afterSignIn
  const checking = useEntitlementCheck() && afterSignIn
  const focused = useIsFocused()

  useEffect(() => {
    if (premium && focused) goToToday(go)
  }, [premium, focused, go])

  return (
    <Screen
      header={<Bar title="Sunpatch Premium" />}
      footer={<Button look="soft" label="Not now" onPress={() => goToToday(go)} />}
    >
      {checking || premium ? (
        <CalmCard waiting title="One moment" text="Looking up your account." />
      ) : (
        <>
          <Column gap="none">
            <Words as="step" role="heading" aria-level={2} centered>
              A little more help
            </Words>
            <Words as="note" centered>
              Rooms, tasks and getting started stay free.
            </Words>
          </Column>
          <Card>
            {BENEFITS.map(({ icon, text }) => (
              <Row key={text} gap="m">
                <Icon shape={icon} />
                <Words as="note" tone="ink">
                  {text}
                </Words>
              </Row>
            ))}
          </Card>
          <PlanOffer />
        </>
      )}
    </Screen>
  )
}
