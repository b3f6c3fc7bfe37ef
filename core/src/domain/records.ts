/**
 * Everything that a user stores and syncs. The owner is where a record is kept, not a field.
 * Schemas are strict, so fields that only the server may write are refused.
 */
import { z } from 'zod/v3'
import {
  clockTime,
  day,
  ENERGIES,
  instant,
  oneOf,
  PLAN_MINUTES,
  ROOM_KINDS,
  roomName,
  stepDraft,
  stepText,
  taskTitle,
  uuid,
} from './values'

export const MAX_REMINDER_TIMES = 6
export const MAX_PLAN_STEPS = 60

const slug = z.string().regex(/^[A-Za-z0-9-]{1,60}$/)
const count = z.number().int().min(0).max(1_000_000)

/** A removed record keeps its content. `removalId` is shared by all that one removal took. */
const removable = { deletedAt: instant.optional(), removalId: uuid.optional() }

const room = z.object({
  id: uuid,
  name: roomName,
  kind: z.enum(ROOM_KINDS),
  createdAt: instant,
  ...removable,
})

const task = z.object({
  id: uuid,
  roomId: uuid,
  title: taskTitle,
  source: z.enum(['suggested', 'typed', 'ai', 'scan']),
  libraryId: slug.optional(),
  archived: z.boolean(),
  /** Days after it is finished until it comes back. Absent means never. */
  repeatDays: z.number().int().min(1).max(365).optional(),
  createdAt: instant,
  ...removable,
})

const step = stepDraft.extend({
  id: uuid,
  taskId: uuid,
  order: z.number().int().safe(),
  /** The round of its task in which it was made, ticked or unticked. */
  round: count,
  lastTick: z.object({ id: uuid, at: instant, date: day }).strict().optional(),
  createdAt: instant,
  ...removable,
})

const session = z.object({
  id: uuid,
  kind: z.enum(['first', 'reset', 'cantStart', 'panic', 'panicTimed', 'plan', 'free']),
  date: day,
  startedAt: instant,
  endedAt: instant.optional(),
  timerMinutes: count.optional(),
  stepsDone: count,
  minutesSpent: count,
})

/** One finished thing. It outlives its step, so hearts and receipts do too. */
const tick = z.object({
  id: uuid,
  sessionId: uuid,
  /** A stored step, a plan's suggested step or a built-in. */
  stepId: slug,
  text: stepText,
  minutes: stepDraft.shape.minutes,
  roomName: roomName.optional(),
  at: instant,
  date: day,
  deletedAt: instant.optional(),
})

const plan = z.object({
  id: uuid,
  date: day,
  energy: z.enum(ENERGIES),
  minutes: oneOf(PLAN_MINUTES),
  stepIds: z.array(uuid).max(MAX_PLAN_STEPS),
  /** The steps in `stepIds` that belong to no task. */
  suggested: z.array(stepDraft.extend({ id: uuid }).strict()).max(MAX_PLAN_STEPS),
  startedAt: instant.optional(),
})

const scan = z.object({
  id: uuid,
  roomId: uuid.optional(),
  createdAt: instant,
  startHere: stepText,
  steps: z.array(stepText).min(1).max(5),
})

/** An onboarding answer. The id is the question's key; several choices are joined by commas. */
const answer = z.object({ id: slug, value: z.string().regex(/^[A-Za-z0-9,]{0,120}$/) })

const reminder = z.object({
  id: z.literal('reminder'),
  enabled: z.boolean(),
  times: z.array(clockTime).max(MAX_REMINDER_TIMES),
  quietStart: clockTime,
  quietEnd: clockTime,
})

const profile = z.object({
  id: z.literal('profile'),
  energyDefault: z.enum(ENERGIES).optional(),
  timezone: z.string().regex(/^[\w+:/-]{1,64}$/),
})

export const RECORD_SCHEMAS = {
  room: room.strict(),
  task: task.strict(),
  step: step.strict(),
  session: session.strict(),
  tick: tick.strict(),
  plan: plan.strict(),
  scan: scan.strict(),
  answer: answer.strict(),
  reminder: reminder.strict(),
  profile: profile.strict(),
}

export type RecordKind = keyof typeof RECORD_SCHEMAS
export type RecordOf<K extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[K]>

export type Room = RecordOf<'room'>
export type Task = RecordOf<'task'>
export type Step = RecordOf<'step'>
export type Session = RecordOf<'session'>
export type Tick = RecordOf<'tick'>
export type Plan = RecordOf<'plan'>
export type ReminderSetting = RecordOf<'reminder'>

/** The whole new content of one record. */
export type Change = { [K in RecordKind]: { kind: K; data: RecordOf<K> } }[RecordKind]

/** A record as it travels: the higher `stamp` wins, then the higher `tie`. */
export type Row = Change & { stamp: number; tie: string }
