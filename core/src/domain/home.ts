/** One user's records in memory, indexed so that a change costs the same at any size. */
import type { Change, RecordKind, RecordOf, Session, Step, Task, Tick } from './records'
import type { Day } from './values'

/** Lists include removed records, and keep their identity until one of their records changes. */
export interface Home {
  get<K extends RecordKind>(kind: K, id: string): RecordOf<K> | undefined
  all<K extends RecordKind>(kind: K): RecordOf<K>[]
  tasksIn(roomId: string): readonly Task[]
  stepsOf(taskId: string): readonly Step[]
  ticksOn(date: Day): readonly Tick[]
  sessionsOn(date: Day): readonly Session[]
}

export interface HomeIndex {
  put(change: Change): void
  /** A live view with a new identity, which tells React that something changed. */
  view(): Home
}

const NONE: readonly never[] = []

class Groups<T extends { id: string }> {
  private readonly groups = new Map<string, T[]>()
  /** Lists that nobody has read yet change in place, so a run of changes makes one copy. */
  private readonly unread = new Set<string>()

  constructor(private readonly keyOf: (record: T) => string) {}

  get = (key: string): readonly T[] => {
    if (this.unread.size > 0) this.unread.clear()
    return this.groups.get(key) ?? NONE
  }

  replace(previous: T | undefined, next: T): void {
    if (previous) {
      const list = this.draft(this.keyOf(previous))
      list.splice(list.indexOf(previous), 1)
    }
    this.draft(this.keyOf(next)).push(next)
  }

  private draft(key: string): T[] {
    const list = this.groups.get(key) ?? []
    if (this.unread.has(key)) return list
    const copy = list.slice()
    this.groups.set(key, copy)
    this.unread.add(key)
    return copy
  }
}

export function createHomeIndex(): HomeIndex {
  const tables = new Map<RecordKind, Map<string, Change['data']>>()
  const tasks = new Groups<Task>((task) => task.roomId)
  const steps = new Groups<Step>((step) => step.taskId)
  const ticks = new Groups<Tick>((tick) => tick.date)
  const sessions = new Groups<Session>((session) => session.date)

  function table<K extends RecordKind>(kind: K): Map<string, RecordOf<K>> {
    if (!tables.has(kind)) tables.set(kind, new Map())
    return tables.get(kind) as Map<string, RecordOf<K>>
  }

  const get: Home['get'] = (kind, id) => table(kind).get(id)

  return {
    put({ kind, data }) {
      if (kind === 'task') tasks.replace(get(kind, data.id), data)
      else if (kind === 'step') steps.replace(get(kind, data.id), data)
      else if (kind === 'tick') ticks.replace(get(kind, data.id), data)
      else if (kind === 'session') sessions.replace(get(kind, data.id), data)
      table(kind).set(data.id, data)
    },
    view: () => ({
      get,
      all: (kind) => Array.from(table(kind).values()),
      tasksIn: tasks.get,
      stepsOf: steps.get,
      ticksOn: ticks.get,
      sessionsOn: sessions.get,
    }),
  }
}
