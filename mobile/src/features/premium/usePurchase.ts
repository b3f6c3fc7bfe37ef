/** Buying and restoring: the store gives a proof, and the server decides what it is worth. */
import { isInForce, type Billing, type Purchase } from '@sunpatch/core'
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query'
import { useActions } from '../../store/homeStore'
import { useServices } from '../../store/services'
import { showFollowingSnack, showSnack } from '../../ui/Snack'
import { OUTCOME_WORDS, STORE_UNREACHABLE, type StoreVerdict } from './purchaseWords'
import { ENTITLEMENT_QUERY } from './useEntitlementCheck'

type AskStore = (billing: Billing) => Promise<Purchase | null>

export function usePurchase(): UseMutationResult<StoreVerdict, Error, AskStore> {
  const { account, call, billing } = useServices()
  const { setEntitlement } = useActions()
  const queries = useQueryClient()
  return useMutation({
    async mutationFn(askStore) {
      const purchase = billing && (await askStore(billing))
      if (!purchase || !account) return 'nothing'
      const reply = await call('recordPurchase', { userId: account.id, proof: purchase.proof })
      // An answer from before the purchase must not arrive after it.
      await queries.cancelQueries(ENTITLEMENT_QUERY)
      queries.setQueryData(ENTITLEMENT_QUERY.queryKey, reply)
      setEntitlement(reply)
      if (isInForce(reply.entitlement, reply.serverTime)) return 'premium'
      return reply.outcome === 'recorded' ? 'ended' : reply.outcome
    },
    onSuccess: (outcome) => outcome === 'premium' && showFollowingSnack(OUTCOME_WORDS.premium),
  })
}

/** Restore always says how it went. */
export function useRestore(): { busy: boolean; onPress(): void } {
  const { isPending, mutate } = usePurchase()
  return {
    busy: isPending,
    onPress: () =>
      mutate((billing) => billing.restore(), {
        onSuccess: (outcome) => outcome !== 'premium' && showSnack(OUTCOME_WORDS[outcome]),
        onError: () => showSnack(STORE_UNREACHABLE),
      }),
  }
}
