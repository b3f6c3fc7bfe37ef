/** What every call passes first: a token, a well-formed request, and the same user in both. */
import type { FunctionName, ReplyOf, RequestOf } from '@sunpatch/core'
import { FUNCTIONS } from '@sunpatch/core'
import type { CallableFunction, CallableOptions } from 'firebase-functions/https'
import { HttpsError, onCall } from 'firebase-functions/https'
import type { ZodIssue } from 'zod/v3'
import type { Services } from './services'

export type Guarded<N extends FunctionName> = CallableFunction<unknown, Promise<ReplyOf<N>>>

const ISSUES_NAMED = 3

/** A handler may trust `request.userId`: it is the verified token's uid. */
export function guard<N extends FunctionName>(
  name: N,
  handle: (request: RequestOf<N>, services: Services) => Promise<ReplyOf<N>>,
  services: Services,
  options: CallableOptions<unknown> = {},
): Guarded<N> {
  return onCall(options, async ({ auth, data }): Promise<ReplyOf<N>> => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.')
    const request = FUNCTIONS[name].request.safeParse(data)
    if (!request.success) {
      const issues = request.error.issues.slice(0, ISSUES_NAMED).map(describeIssue).join(', ')
      throw new HttpsError('invalid-argument', `The request is malformed: ${issues}.`)
    }
    if (request.data.userId !== auth.uid) {
      throw new HttpsError('permission-denied', 'The request names another account.')
    }
    return handle(request.data, services)
  })
}

/** Zod's own messages quote the input, which can be any size. */
function describeIssue(issue: ZodIssue): string {
  return `${issue.path.join('.') || 'request'} (${issue.code})`
}
