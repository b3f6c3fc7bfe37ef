/** The store's plans with Buy and Restore, or the true reason why nothing can be bought. */
import type { Billing, ProductId } from '@sunpatch/core'
import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useOnline } from '../../adapters/network'
import { useServices } from '../../store/services'
import { BigChoice } from '../../ui/BigChoice'
import { Button } from '../../ui/Button'
import { CalmCard } from '../../ui/CalmCard'
import { CloudOffIcon } from '../../ui/icons'
import { Column } from '../../ui/Layout'
import { Notice } from '../../ui/Notice'
import { useGo } from '../../ui/routes'
import { Words } from '../../ui/Words'
import { LegalLinks } from '../legal/LegalLinks'
import {
  billedPrice,
  OUTCOME_WORDS,
  PLAN_NAMES,
  purchaseTerms,
  STORE_UNREACHABLE,
} from './purchaseWords'
import { usePurchase, useRestore } from './usePurchase'

export function PlanOffer(): ReactElement {
  const go = useGo()
  const { billing, account } = useServices()
  const online = useOnline()
  if (!billing)
    return (
      <Notice text="Purchases are not available in this version. Everything free is yours to use." />
    )
  if (!online)
    return (
      <Notice icon={CloudOffIcon} text="You're offline. The plans will show when you're back." />
    )
  if (account) return <Plans billing={billing} />
  return (
    <Notice text="Premium belongs to an account, so that comes first.">
      <Button look="chip" label="Create an account" onPress={() => go.navigate('SignUp')} />
    </Notice>
  )
}

function Plans({ billing }: { billing: Billing }): ReactElement {
  const products = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    retry: false,
  })
  const [chosenId, setChosenId] = useState<ProductId>('monthly')
  const purchase = usePurchase()
  const restore = useRestore()
  const chosen = products.data?.find(({ id }) => id === chosenId) ?? products.data?.[0]

  if (products.isPending)
    return <CalmCard waiting title="One moment" text="Asking the store for its prices." />
  if (!chosen) {
    return (
      <Notice text="Couldn't reach the store for its prices. Nothing was charged.">
        <Button look="chip" label="Try again" onPress={() => void products.refetch()} />
      </Notice>
    )
  }
  return (
    <>
      <Column gap="s" role="radiogroup" aria-label="Plans">
        {products.data?.map((product) => (
          <BigChoice
            key={product.id}
            role="radio"
            label={PLAN_NAMES[product.id]}
            detail={billedPrice(product)}
            checked={product === chosen}
            onPress={() => setChosenId(product.id)}
          />
        ))}
      </Column>
      {purchase.isError && <Notice text={STORE_UNREACHABLE} />}
      {purchase.data && purchase.data !== 'nothing' && (
        <Notice text={OUTCOME_WORDS[purchase.data]} />
      )}
      <Button
        label={chosen.trialDays > 0 ? `Start ${chosen.trialDays}-day free trial` : 'Subscribe'}
        busy={purchase.isPending}
        onPress={() => purchase.mutate((store) => store.purchase(chosen.id))}
      />
      <Column gap="none">
        <Words as="note" centered>
          {purchaseTerms(chosen)}
        </Words>
        <LegalLinks>
          <Button look="quiet" label="Restore" {...restore} />
        </LegalLinks>
      </Column>
    </>
  )
}
