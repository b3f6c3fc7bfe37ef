/** Keeps the cached entitlement fresh. */
import { isInForce, type ReplyOf } from '@sunpatch/core'
import { useQuery } from '@tanstack/react-query'
import { useActions } from '../../store/homeStore'
import { useServices } from '../../store/services'

export const ENTITLEMENT_QUERY = { queryKey: ['entitlement'] }

const SOONEST_CHECK_MS = 10_000
const LATEST_CHECK_MS = 6 * 3_600_000

/** At expiry the server learns of a renewal, so the app asks then. */
function untilNextCheck(reply?: ReplyOf<'getEntitlement'>): number {
  const left = reply?.entitlement ? reply.entitlement.expiresAt - reply.serverTime : 0
  return left > 0 ? Math.min(Math.max(left, SOONEST_CHECK_MS), LATEST_CHECK_MS) : LATEST_CHECK_MS
}

/** True while the first answer is on its way. */
export function useEntitlementCheck(): boolean {
  const { account, call, billing } = useServices()
  const { setEntitlement } = useActions()
  const userId = account?.id ?? ''
  const { isLoading, failureCount } = useQuery<ReplyOf<'getEntitlement'>>({
    ...ENTITLEMENT_QUERY,
    enabled: account !== null,
    staleTime: SOONEST_CHECK_MS,
    refetchInterval: ({ state }) => untilNextCheck(state.data),
    async queryFn({ signal }) {
      let reply = await call('getEntitlement', { userId })
      if (!isInForce(reply.entitlement, reply.serverTime)) {
        // The connection may have dropped between paying the store and telling the server.
        const held = await billing?.getEntitlement().catch(() => null)
        if (held) reply = await call('recordPurchase', { userId, proof: held.proof })
      }
      if (!signal.aborted) setEntitlement(reply)
      return reply
    },
  })
  return isLoading && failureCount === 0
}
