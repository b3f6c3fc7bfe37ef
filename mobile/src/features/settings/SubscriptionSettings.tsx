/** The subscription's status, and Restore. */
import { dayOf, isInForce } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { useClock } from '../../adapters/clock'
import { useHomeState } from '../../store/homeStore'
import { useServices } from '../../store/services'
import { RowsCard, Section } from '../../ui/Card'
import { RepeatIcon, SparklesIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { useGo } from '../../ui/routes'
import { dateWithYear } from '../../ui/wording'
import { PLAN_NAMES } from '../premium/purchaseWords'
import { useRestore } from '../premium/usePurchase'

export function SubscriptionSettings(): ReactElement {
  const go = useGo()
  const { account, billing } = useServices()
  const premium = useHomeState((state) => state.premium)
  const entitlement = useHomeState((state) => state.notes.premium?.entitlement ?? null)
  const unconfirmed = useClock((now) => !premium && isInForce(entitlement, now))
  const restore = useRestore()

  return (
    <Section label="Subscription">
      <RowsCard>
        {premium && entitlement ? (
          <ListRow
            icon={SparklesIcon}
            title={`Premium · ${PLAN_NAMES[entitlement.productId]}`}
            detail={`${entitlement.inTrial ? 'Free trial' : 'Paid'} until ${dateWithYear(dayOf(entitlement.expiresAt))}. Change or cancel it in your store's subscription settings.`}
          />
        ) : unconfirmed ? (
          <ListRow
            icon={SparklesIcon}
            title="Premium is resting"
            detail="It comes back as soon as I can connect and confirm it."
          />
        ) : (
          <ListRow
            opens
            icon={SparklesIcon}
            title="Free plan"
            detail="See what Premium adds."
            onPress={() => go.navigate('Paywall')}
          />
        )}
        {account && billing && (
          <ListRow
            icon={RepeatIcon}
            title="Restore"
            detail="For a subscription you already bought."
            disabled={restore.busy}
            onPress={restore.onPress}
          />
        )}
      </RowsCard>
    </Section>
  )
}
