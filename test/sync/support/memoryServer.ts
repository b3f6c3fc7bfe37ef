/** The real server logic over maps in place of Firestore, behind the checks of a callable. */
import {
  applyPush,
  FUNCTIONS,
  PULL_LIMIT,
  pullPage,
  rowKey,
  type CallServer,
  type FunctionName,
  type RequestOf,
  type StoredRow,
} from '@sunpatch/core'

export function callError(code: string) {
  return Object.assign(new Error(code), { code: `functions/${code}` })
}

/** The callable SDK sends an undefined field as null, and throws on a number that JSON lacks. */
export function encodeForWire(value: unknown) {
  return JSON.stringify(value, (_, field) => {
    if (typeof field === 'number' && !Number.isFinite(field)) throw new Error('Cannot be encoded')
    return field ?? null
  })
}

export class MemoryServer {
  readonly calls: { name: FunctionName; body: string }[] = []
  readonly deleted = new Set<string>()
  private readonly users = new Map<string, { sequence: number; rows: Map<string, StoredRow> }>()
  private lastTransaction: Promise<unknown> = Promise.resolve()

  constructor(private readonly now: () => number) {}

  rowsOf(userId: string) {
    return [...(this.users.get(userId)?.rows.values() ?? [])].sort((a, b) => a.seq - b.seq)
  }

  deleteAccount(userId: string) {
    this.deleted.add(userId)
    this.users.delete(userId)
  }

  /** Calls made with this user's token. */
  as(token: string | undefined) {
    return (async (name, request) => this.handle(token, name, encodeForWire(request))) as CallServer
  }

  async handle(token: string | undefined, name: FunctionName, body: string) {
    this.calls.push({ name, body })
    if (!token) throw callError('unauthenticated')
    const request = FUNCTIONS[name].request.safeParse(JSON.parse(body)).data
    if (!request) throw callError('invalid-argument')
    if (request.userId !== token) throw callError('permission-denied')
    if (this.deleted.has(token)) throw callError('failed-precondition')
    const reply =
      name === 'syncPush'
        ? await this.push(request as RequestOf<'syncPush'>)
        : this.pull(request as RequestOf<'syncPull'>)
    return FUNCTIONS[name].reply.parse(
      JSON.parse(encodeForWire({ ...reply, serverTime: this.now() })),
    )
  }

  private push({ userId, rows }: RequestOf<'syncPush'>) {
    const transaction = this.lastTransaction.then(async () => {
      const user = this.users.get(userId) ?? { sequence: 0, rows: new Map<string, StoredRow>() }
      const { results, writes, sequence } = await applyPush(rows, {
        sequence: user.sequence,
        read: async (keys) => keys.map((key) => user.rows.get(key)),
      })
      for (const row of writes) user.rows.set(rowKey(row), row)
      this.users.set(userId, { ...user, sequence })
      return { results }
    })
    this.lastTransaction = transaction.catch(() => {})
    return transaction
  }

  private pull({ userId, cursor }: RequestOf<'syncPull'>) {
    const after = this.rowsOf(userId).filter(({ seq }) => seq > cursor)
    return pullPage(after.slice(0, PULL_LIMIT), cursor)
  }
}
