/**
 * Knows every edit and judges where each ends up. It never looks at a stamp: it numbers each edit
 * in a field of the record, and reasons from true time and from what the editor could see.
 */
import { findRoom, GUEST, isKept, type Change, type Home, type Replica } from '@sunpatch/core'
import { isInvalid } from './edits'

const NUMBERED_IN = {
  room: 'createdAt',
  task: 'createdAt',
  step: 'createdAt',
  tick: 'at',
  session: 'startedAt',
  answer: 'value',
} as const
type Kind = keyof typeof NUMBERED_IN

/** When the device could believe that it is, by the server's clock. */
export interface TimeBounds {
  earliest: number
  latest: number
}

export interface Edit extends TimeBounds {
  change: Change
  phone: string
  owner: string
  /** The edit that it replaced on screen. */
  parent?: Edit
  saved: boolean
  /** Who may end up with it: its owner, or for a guest's, those who then signed in on the phone. */
  heirs: Set<string>
  /** The account in which a guest's record was first seen. */
  seenIn?: string
}

const nameOf = ({ kind, data }: Change) => `${kind} ${data.id}`
const lineOf = (edit?: Edit): Edit[] => (edit ? [...lineOf(edit.parent), edit] : [])

function recordsIn(home: Home) {
  const kinds = Object.keys(NUMBERED_IN) as Kind[]
  return kinds.flatMap((kind) => home.all(kind).map((data) => ({ kind, data }) as Change))
}

export class Referee {
  readonly problems = new Set<string>()
  readonly edits: Edit[] = []
  private readonly onServer = new Map<string, Edit>()

  /** Registers an edit that is about to be written. Its `change` carries its number. */
  number({ kind, data }: Change, phone: string, replica: Replica, bounds: TimeBounds) {
    const number = kind === 'answer' ? String(this.edits.length) : this.edits.length
    const change = { kind, data: { ...data, [NUMBERED_IN[kind as Kind]]: number } } as Change
    const parent = this.shownIn(replica.home(), change)
    const { owner } = replica
    const latest = Math.max(bounds.latest, (parent?.latest ?? 0) + 1)
    const heirs = new Set([owner])
    const edit: Edit = { ...bounds, latest, change, phone, owner, parent, saved: false, heirs }
    this.edits.push(edit)
    return edit
  }

  checkOpened(replica: Replica) {
    for (const record of recordsIn(replica.home())) this.checkOwner(record, replica.owner)
  }

  checkServer(user: string, rows: readonly Change[]) {
    for (const row of rows) {
      const edit = this.editOf(row)
      const before = this.onServer.get(user + nameOf(row))
      if (edit === before) continue
      this.onServer.set(user + nameOf(row), edit)
      this.checkOwner(row, user)
      if (isInvalid(row)) this.report('invalid', row, 'was stored by the server')
      if (before && edit.owner === GUEST) this.report('lost', row, 'was replaced by a guest’s')
      else if (before && !this.mayReplace(edit, before)) this.report('lost', row, 'went backwards')
    }
  }

  /** Once all is quiet, a replica equals the server, but for the records that it lists as refused. */
  checkSettled(phone: string, replica: Replica, rows: readonly Change[]) {
    const home = replica.home()
    const refused = new Set(replica.status().refused.map(nameOf))
    const expected = new Map(rows.map((row) => [nameOf(row), JSON.stringify(row.data)]))
    for (const record of [...recordsIn(home), ...rows]) {
      const data = home.get(record.kind, record.data.id)
      const agrees = refused.has(nameOf(record))
        ? isInvalid({ ...record, data } as Change)
        : JSON.stringify(data) === expected.get(nameOf(record))
      if (!agrees) this.report('differs', record, `on ${phone}`)
    }
    for (const data of home.all('task').filter(isKept)) {
      const isHidden = home.get('room', data.roomId) && !findRoom(home, data.roomId)
      if (isHidden) this.report('lost', { kind: 'task', data }, 'is hidden in a removed room')
    }
  }

  /** `homes` holds this phone's final home for each account that still exists. */
  checkNothingLost(phone: string, homes: ReadonlyMap<string, Home>) {
    for (const edit of this.edits.filter((edit) => edit.saved && edit.phone === phone)) {
      const isSafeWith = (heir: string) => {
        const home = homes.get(heir)
        if (!home) return heir !== GUEST
        const shown = this.shownIn(home, edit.change)
        return shown !== undefined && this.mayReplace(shown, edit)
      }
      if (![...edit.heirs].some(isSafeWith)) this.report('lost', edit.change, `from ${phone}`)
    }
  }

  /** An edit never loses to one that it replaced, nor to one that was surely made earlier. */
  private mayReplace(winner: Edit, loser: Edit) {
    return !lineOf(loser.parent).includes(winner) && winner.latest >= loser.earliest
  }

  private checkOwner(record: Change, owner: string) {
    const edit = this.editOf(record)
    const first = lineOf(edit)[0] ?? edit
    if (owner !== GUEST) first.seenIn ??= owner
    const belongs = edit.heirs.has(owner) && (first.seenIn ?? GUEST) === owner
    if (!belongs) this.report('leaked', record, `to ${owner}`)
  }

  private editOf({ kind, data }: Change) {
    return this.edits[Number(Reflect.get(data, NUMBERED_IN[kind as Kind]))] as Edit
  }

  private shownIn(home: Home, { kind, data: { id } }: Change) {
    const data = home.get(kind, id)
    return data && this.editOf({ kind, data } as Change)
  }

  private report(problem: string, record: Change, detail: string) {
    this.problems.add(`${problem}: ${nameOf(record)} ${detail}`)
  }
}
