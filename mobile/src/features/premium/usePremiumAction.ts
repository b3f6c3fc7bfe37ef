/** The one gate. Spread its result on a button: it is marked before the tap, and opens the Paywall. */
import { useOnline } from '../../adapters/network'
import { useHomeState } from '../../store/homeStore'
import { useGo } from '../../ui/routes'

export interface GatedAction {
  onPress(): void
  tag?: string
  disabled?: boolean
}

export function usePremiumAction(action: () => void): GatedAction {
  const go = useGo()
  const premium = useHomeState((state) => state.premium)
  return premium ? { onPress: action } : { tag: 'Premium', onPress: () => go.navigate('Paywall') }
}

/** For premium actions that cannot work offline. */
export function useHelperAction(action: () => void): GatedAction {
  const gated = usePremiumAction(action)
  return useOnline() ? gated : { ...gated, tag: 'Needs internet', disabled: true }
}
