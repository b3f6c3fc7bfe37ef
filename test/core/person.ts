/** Someone using core's rules as the app's store does, on a clock that the test moves. */
import { onTestFinished, vi } from 'vitest'
import * as core from '@sunpatch/core'
import type { Change, Moment, Offer, Room, Run, Step, StepDraft, Task } from '@sunpatch/core'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** Minutes, or minutes and visual impact. */
export type Size = number | readonly [number, number]

export const texts = (items: readonly { text: string }[]) => items.map(({ text }) => text)

export function draft(text: string, minutes = 2, visualImpact = 3): StepDraft {
  return { text, minutes, visualImpact }
}

export function travelTo(zone: string): void {
  vi.stubEnv('TZ', zone)
  onTestFinished(() => void vi.unstubAllEnvs())
}

export class Person {
  at: number
  private readonly index = core.createHomeIndex()
  private idsMade = 0
  private readonly deviceId = this.newId()

  /** Times are on the local clock. The default is a Monday. */
  constructor(localTime = '2026-09-14T10:00') {
    this.at = Date.parse(localTime)
  }

  get home() {
    return this.index.view()
  }

  get today() {
    return core.dayOf(this.at)
  }

  get now(): Moment {
    return { at: this.at, date: this.today, newId: () => this.newId() }
  }

  /** Scrambled, so that no rule passes because ids happen to sort by age. */
  private newId(): string {
    const scrambled = Math.imul(++this.idsMade, 0x9e3779b1) >>> 0
    return `${scrambled.toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`
  }

  wait(ms: number): void {
    this.at += ms
  }

  waitDays(days: number): void {
    const moment = new Date(this.at)
    this.at = moment.setDate(moment.getDate() + days)
  }

  /** Throws for a record that the server would refuse. */
  write(changes: readonly Change[]): void {
    for (const { kind, data } of changes) {
      const stored = core.RECORD_SCHEMAS[kind].parse(JSON.parse(JSON.stringify(data)))
      this.index.put({ kind, data: stored } as Change)
    }
  }

  answer(key: core.QuestionKey, ...choices: string[]): void {
    this.write(core.answerQuestion(this.home, key, choices, 'Europe/Berlin'))
  }

  addRoom(name = 'Kitchen'): Room {
    this.wait(1000)
    const room = core.newRoom(name, this.now)
    this.write([{ kind: 'room', data: room }])
    return room
  }

  /** The steps of "Dishes" are called "Dishes 1", "Dishes 2" and so on. */
  addTask(title: string, sizes: readonly Size[], more: { room?: Room; repeatDays?: number } = {}) {
    const steps = sizes.map((size, index) => draft(`${title} ${index + 1}`, ...[size].flat()))
    return this.addDraft({ title, source: 'typed', repeatDays: more.repeatDays, steps }, more.room)
  }

  addDraft(taskDraft: core.TaskDraft, room = core.listRooms(this.home)[0] ?? this.addRoom()): Task {
    this.wait(1000)
    const { task, changes } = core.newTask(room.id, taskDraft, this.now)
    this.write(changes)
    return task
  }

  progress(task: Task) {
    return core.progressOf(this.home, this.home.get('task', task.id) ?? task, this.today)
  }

  step(text: string): Step {
    const step = this.home.all('step').find((stored) => stored.text === text)
    if (!step) throw new Error(`No step is called "${text}"`)
    return step
  }

  offer(text: string): Offer {
    return core.offerStep(this.home, this.step(text))
  }

  /** Today's card. */
  card(context: Partial<core.TodayContext> = {}) {
    const { reliefRoom } = core.preferencesOf(this.home)
    return core.nextOffer(this.home, { today: this.today, passed: [], reliefRoom, ...context })
  }

  /** Takes a second, and returns the tick's id unless nothing was ticked. */
  tick(what: string | Offer, run?: Run): string | undefined {
    this.wait(1000)
    const { home, now } = this
    const offer = typeof what === 'string' ? this.offer(what) : what
    const session = run
      ? core.runSession(home, run, now)
      : core.freeSession(home, this.deviceId, now)
    const ticked = core.tickOffer(home, offer, session, now)
    this.write(ticked?.changes ?? [])
    return ticked?.tickId
  }

  untick(text: string): void {
    this.write(core.untickStep(this.home, this.step(text), this.now))
  }

  finish(task: Task): void {
    for (const step of core.stepsLeft(this.progress(task)))
      this.tick(core.offerStep(this.home, step))
  }

  /** Writes a removal, and returns its Undo. */
  remove({ id, changes }: core.Removal): () => void {
    this.write(changes)
    return () => this.write(core.restore(this.home, id))
  }

  /** Taps Start. */
  start(mode: core.RunMode, offers: Offer[], minutes: number | null): Run {
    const opened = core.newRun(mode, offers, minutes, this.now)
    const run = { ...opened, timer: opened.timer && core.startTimer(opened.timer, this.at) }
    this.write([{ kind: 'session', data: core.runSession(this.home, run, this.now) }])
    return run
  }

  end(run: Run): core.Session {
    const session = core.endedSession(this.home, run, this.now)
    this.write([{ kind: 'session', data: session }])
    return session
  }

  savePlan(offers: readonly Offer[], { started = true } = {}): core.Plan {
    const startedAt = started ? this.at : undefined
    const plan = { ...core.newPlan(offers, 'high', 60, this.now), startedAt }
    this.write([{ kind: 'plan', data: plan }])
    return plan
  }

  /** The days with a heart in the week of `date`. */
  hearts(date = this.today): string[] {
    return core.weekOf(this.home, date).days.flatMap((day) => (day.showedUp ? day.date : []))
  }
}
