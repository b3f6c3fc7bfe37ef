/** The nine server functions: one schema for each request and reply, used by both sides. */
import { z } from 'zod/v3'
import { entitlementSchema } from '../domain/entitlement'
import { MAX_PLAN_STEPS } from '../domain/records'
import {
  DEMANDS,
  ENERGIES,
  instant,
  oneOf,
  PANIC_MINUTES,
  PLAN_MINUTES,
  roomName,
  stepDraft,
  stepText,
  taskTitle,
  uuid,
} from '../domain/values'

export const PUSH_LIMIT = 200
export const PULL_LIMIT = 500
/** How many of a user's steps or rooms a model sees. Small servers cut longer prompts silently. */
export const SHORTLIST_LIMIT = 25
export const PHOTO_BYTES_LIMIT = 2 * 1024 * 1024
export const AI_WAIT_MS = 20_000
export const DELETE_WAIT_MS = 540_000

const fromUser = z.object({ userId: z.string().min(1).max(128) })
const timed = z.object({ serverTime: instant })
const cursor = z.number().int().min(0).safe()

const aiRequest = fromUser.extend({ avoid: z.array(z.enum(DEMANDS)).max(DEMANDS.length) })

/** One of the user's open steps, as offered to a model. */
const candidate = stepDraft
  .extend({ id: uuid, taskId: uuid, order: z.number().int().safe(), roomName })
  .strict()
export type Candidate = z.infer<typeof candidate>

const aboutHome = aiRequest.extend({
  rooms: z.array(roomName).max(SHORTLIST_LIMIT),
  candidates: z.array(candidate).max(SHORTLIST_LIMIT),
})

const refusal = z.object({
  ok: z.literal(false),
  reason: z.enum(['notPremium', 'quota', 'unavailable']),
})
const answered = z.object({ ok: z.literal(true) })

export const FUNCTIONS = {
  syncPush: {
    /** Rows are checked one by one, so that a bad one does not hold up the rest. */
    request: fromUser.extend({ rows: z.array(z.unknown()).min(1).max(PUSH_LIMIT) }).strict(),
    /** One result for each row, in order. `stale` means the server has that write or a newer one. */
    reply: timed.extend({
      results: z.array(
        z.object({ outcome: z.enum(['saved', 'stale', 'refused']), reason: z.string().optional() }),
      ),
    }),
  },
  syncPull: {
    request: fromUser.extend({ cursor }).strict(),
    reply: timed.extend({ rows: z.array(z.unknown()), cursor, more: z.boolean() }),
  },
  getEntitlement: {
    request: fromUser.strict(),
    reply: timed.extend({ entitlement: entitlementSchema.nullable() }),
  },
  recordPurchase: {
    request: fromUser.extend({ proof: z.string().min(1).max(100_000) }).strict(),
    reply: timed.extend({
      outcome: z.enum(['recorded', 'unverified', 'otherAccount']),
      entitlement: entitlementSchema.nullable(),
    }),
  },
  deleteAccount: { request: fromUser.strict(), reply: timed },
  aiPlan: {
    request: aboutHome.extend({ energy: z.enum(ENERGIES), minutes: oneOf(PLAN_MINUTES) }).strict(),
    /** A step with an id is one of the candidates; the others are new. */
    reply: refusal.or(
      answered.extend({
        steps: z
          .array(stepDraft.extend({ id: uuid.optional() }))
          .min(1)
          .max(MAX_PLAN_STEPS),
      }),
    ),
  },
  aiPanic: {
    request: aboutHome.extend({ minutes: oneOf(PANIC_MINUTES) }).strict(),
    /** New steps only. The app pools them with the user's own. */
    reply: refusal.or(answered.extend({ steps: z.array(stepDraft).min(1).max(MAX_PLAN_STEPS) })),
  },
  aiBreakdown: {
    request: aiRequest
      .extend({
        title: taskTitle,
        roomName,
        energy: z.enum(ENERGIES),
        doneSteps: z.array(stepText).max(SHORTLIST_LIMIT),
      })
      .strict(),
    reply: refusal.or(answered.extend({ steps: z.array(stepDraft).min(1).max(10) })),
  },
  aiScan: {
    /** The photo is a JPEG, PNG or WebP in base64. */
    request: aiRequest
      .extend({
        photo: z
          .string()
          .min(1)
          .max(Math.ceil(PHOTO_BYTES_LIMIT / 3) * 4),
      })
      .strict(),
    /** `found` is null when the photo shows no room. */
    reply: refusal.or(
      answered.extend({
        found: z
          .object({ startHere: stepText, steps: z.array(stepDraft).min(3).max(5) })
          .nullable(),
      }),
    ),
  },
}

export type FunctionName = keyof typeof FUNCTIONS
export type RequestOf<N extends FunctionName> = z.infer<(typeof FUNCTIONS)[N]['request']>
export type ReplyOf<N extends FunctionName> = z.infer<(typeof FUNCTIONS)[N]['reply']>

/** Resolves with a checked reply. Rejects with an error whose `code` is like `functions/internal`. */
export type CallServer = <N extends FunctionName>(
  name: N,
  request: RequestOf<N>,
) => Promise<ReplyOf<N>>
