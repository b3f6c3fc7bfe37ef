/** Restore, for the Paywall and for Settings. It always says how it went. */
import { showSnack } from '../../ui/Snack'
import { OUTCOME_WORDS, STORE_UNREACHABLE } from './purchaseWords'
import { usePurchase } from './useEntitlement'

export function useRestore(): { busy: boolean; onPress(): void } {
  const { isPending, mutate } = usePurchase()
  return {
    busy: isPending,
    onPress: () =>
      mutate((billing) => billing.restore(), {
        onSettled: (outcome) => showSnack(outcome ? OUTCOME_WORDS[outcome] : STORE_UNREACHABLE),
      }),
  }
}
