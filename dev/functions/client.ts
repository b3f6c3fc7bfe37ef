/** Reaches the Auth and Functions emulators over their documented HTTP protocols, as the app does. */
import type { FunctionName, ReplyOf, RequestOf } from '@sunpatch/core'
import { FUNCTIONS, PUSH_LIMIT } from '@sunpatch/core'
import type { Ports } from '../ports'
import { LOOPBACK, PROJECT_ID } from '../ports'

export interface Login {
  email: string
  password: string
}

export interface Account extends Login {
  userId: string
  token: string
}

/** A request without its `userId`, which the caller's account supplies. */
export type Fields<N extends FunctionName> = Omit<RequestOf<N>, 'userId'>

export interface Client {
  /** Rejects with Auth's own word for what went wrong, such as EMAIL_EXISTS. */
  signUp(login: Login): Promise<Account>
  signIn(login: Login): Promise<Account>
  /** Sends any data, with or without a token. Rejects with a `code` like `functions/internal`. */
  send<N extends FunctionName>(name: N, data: unknown, token?: string): Promise<ReplyOf<N>>
  call<N extends FunctionName>(account: Account, name: N, fields: Fields<N>): Promise<ReplyOf<N>>
  /** Pushes any number of rows, and rejects if one is refused. */
  pushAll(account: Account, rows: readonly unknown[]): Promise<void>
}

interface Envelope {
  error?: { message: string; status?: string }
}

async function post<Reply>(url: string, body: unknown, token?: string): Promise<Reply> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  })
  const reply = (await response.json()) as Reply & Envelope
  if (!reply.error) return reply
  const code = `functions/${reply.error.status?.toLowerCase().replaceAll('_', '-')}`
  throw Object.assign(new Error(reply.error.message), { code })
}

export function clientFor(ports: Ports): Client {
  async function authenticate(action: string, { email, password }: Login): Promise<Account> {
    const { localId, idToken } = await post<{ localId: string; idToken: string }>(
      `http://${LOOPBACK}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=dev`,
      { email, password, returnSecureToken: true },
    )
    return { email, password, userId: localId, token: idToken }
  }

  const send: Client['send'] = async (name, data, token) => {
    const url = `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/us-central1/${name}`
    const { result } = await post<{ result: unknown }>(url, { data }, token)
    return FUNCTIONS[name].reply.parse(result)
  }

  const call: Client['call'] = ({ userId, token }, name, fields) =>
    send(name, { ...fields, userId }, token)

  return {
    signUp: (login) => authenticate('signUp', login),
    signIn: (login) => authenticate('signInWithPassword', login),
    send,
    call,
    async pushAll(account, rows) {
      for (let start = 0; start < rows.length; start += PUSH_LIMIT) {
        const batch = rows.slice(start, start + PUSH_LIMIT)
        const { results } = await call(account, 'syncPush', { rows: batch })
        const refused = results.find(({ outcome }) => outcome === 'refused')
        if (refused) throw new Error(`A row was refused: ${refused.reason}`)
      }
    },
  }
}
