/** Asks one of the AI functions. Whatever goes wrong, the answer is null within 20 seconds. */
import { AI_WAIT_MS, preferencesOf, type ReplyOf, type RequestOf } from '@sunpatch/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useHomeStore } from '../../store/homeStore'
import { useServices } from '../../store/services'
import { ENTITLEMENT_QUERY } from '../premium/useEntitlementCheck'

type Job = 'aiPlan' | 'aiPanic' | 'aiBreakdown' | 'aiScan'
type Question<J extends Job> = Omit<RequestOf<J>, 'userId' | 'avoid'>
type Answer<J extends Job> = Extract<ReplyOf<J>, { ok: true }>

interface Helper<J extends Job> {
  waiting: boolean
  /** Only the latest question is answered, and only while its screen is still there. */
  ask(question: Question<J>, onAnswer: (answer: Answer<J> | null) => void): void
  stopWaiting(): void
}

export function useHelper<J extends Job>(job: J): Helper<J> {
  const { account, call } = useServices()
  const store = useHomeStore()
  const queries = useQueryClient()
  const { isPending, mutate, reset } = useMutation({
    async mutationFn(question: Question<J>): Promise<Answer<J> | null> {
      const { home, keep } = store.getState()
      const request = {
        ...question,
        userId: account?.id,
        avoid: preferencesOf(home).avoid,
      } as RequestOf<J>
      let timeout: ReturnType<typeof setTimeout> | undefined
      const tooSlow = new Promise<null>(
        (resolve) => (timeout = setTimeout(resolve, AI_WAIT_MS, null)),
      )
      const reply = await Promise.race([call(job, request), tooSlow]).finally(() =>
        clearTimeout(timeout),
      )
      keep('usedHelper', true)
      if (reply?.ok) return reply as Answer<J>
      if (reply?.reason === 'notPremium') void queries.invalidateQueries(ENTITLEMENT_QUERY)
      return null
    },
  })
  return {
    waiting: isPending,
    ask: (question, onAnswer) =>
      mutate(question, { onSettled: (answer) => onAnswer(answer ?? null) }),
    stopWaiting: reset,
  }
}
