/** Answers the real Firebase SDK's requests in memory, for one account. */
import { FUNCTIONS, type Entitlement, type FunctionName } from '@sunpatch/core'
import { devStoreVerifier } from '../../../dev/functions/devStoreVerifier'
import { MemoryServer } from '../../sync/support/memoryServer'
import { phone } from './phone'

const USER_ID = 'robin'
const ID_TOKEN = `header.${btoa(JSON.stringify({ sub: USER_ID }))}.signature`

function newCloud() {
  return {
    email: '',
    entitlement: null as Entitlement | null,
    sync: new MemoryServer(() => Date.now()),
    /** What each AI function answers. One without an answer is unavailable. */
    answers: {} as Partial<Record<FunctionName, object>>,
    questions: [] as Record<string, unknown>[],
  }
}

export const cloud = newCloud()

export function resetCloud() {
  Object.assign(cloud, newCloud())
}

export function recordsOnServer(kind: string) {
  return cloud.sync.rowsOf(USER_ID).flatMap((row) => (row.kind === kind ? [row.data] : []))
}

async function answerCall(name: FunctionName, data: Record<string, unknown>) {
  if (name === 'syncPush' || name === 'syncPull') {
    return cloud.sync.handle(USER_ID, name, JSON.stringify(data))
  }
  FUNCTIONS[name].request.parse(data)
  if (name.startsWith('ai')) {
    cloud.questions.push(data)
    const answer = cloud.answers[name]
    return answer ? { ok: true, ...answer } : { ok: false, reason: 'unavailable' }
  }
  if (name === 'recordPurchase') {
    cloud.entitlement = await devStoreVerifier.verify(String(data.proof))
  }
  return { serverTime: Date.now(), outcome: 'recorded', entitlement: cloud.entitlement }
}

async function answer(endpoint: string, { body, headers }: RequestInit) {
  if (endpoint === 'token') {
    return { access_token: ID_TOKEN, refresh_token: 'refresh', expires_in: '3600' }
  }
  const request = JSON.parse(String(body))
  if (endpoint === 'accounts:lookup') return { users: [{ localId: USER_ID, email: cloud.email }] }
  if (endpoint === 'accounts:signUp') {
    cloud.email = request.email
    return { localId: USER_ID, idToken: ID_TOKEN, refreshToken: 'refresh', expiresIn: '3600' }
  }
  if (new Headers(headers).get('Authorization') !== `Bearer ${ID_TOKEN}`) {
    return { error: { status: 'UNAUTHENTICATED' } }
  }
  return { result: await answerCall(endpoint as FunctionName, request.data) }
}

export async function fetchFromCloud(url: string, request: RequestInit) {
  if (phone.network === 'NONE') throw new TypeError('Network request failed')
  const reply = await answer(url.replace(/\?.*/, '').replace(/.*\//, ''), request)
  const ok = !('error' in reply)
  // Node's own Response reads its body on the real event loop, which the fake clock cannot wait for.
  return { ok, status: ok ? 200 : 401, json: async () => reply }
}
