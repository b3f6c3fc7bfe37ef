/** The one path that every AI job takes: entitlement, quota, model, checks, and a refund if any fails. */
import type { ReplyOf, RequestOf } from '@sunpatch/core'
import { AI_WAIT_MS, FUNCTIONS, isInForce } from '@sunpatch/core'
import { HttpsError } from 'firebase-functions/https'
import { warn } from 'firebase-functions/logger'
import type { z } from 'zod/v3'
import { currentEntitlement } from '../premium/entitlements'
import type { Services } from '../services'
import { checkWording } from './checkWording'
import { writeInstructions } from './instructions'
import type { JobName, Model, Question } from './model'
import { UnusableAnswer } from './model'
import { takeCall } from './quota'

/** Inside the app's wait, so that an answer which comes too late to be seen is not counted. */
const DEADLINE_MS = AI_WAIT_MS - 1500

interface Job<N extends JobName, Answer> extends Pick<
  Question,
  'facts' | 'photo' | 'answerFormat'
> {
  name: N
  request: RequestOf<N>
  /** This job's part of the instructions. */
  brief: string
  answer: z.ZodType<Answer, z.ZodTypeDef, unknown>
  /** Every text in the answer that the model wrote itself. */
  written(answer: NoInfer<Answer>): string[]
  /** What the user calls their rooms and tasks. */
  userNames: readonly string[]
  reply(answer: Answer): ReplyOf<N>
}

export async function runJob<N extends JobName, Answer>(
  { model, verifier }: Services,
  job: Job<N, Answer>,
): Promise<ReplyOf<N>> {
  const deadline = AbortSignal.timeout(DEADLINE_MS)
  const { userId } = job.request
  try {
    const entitlement = await currentEntitlement(userId, verifier)
    if (!isInForce(entitlement, Date.now())) return { ok: false, reason: 'notPremium' }
    if (!model) return { ok: false, reason: 'unavailable' }

    const reservation = await takeCall(userId, deadline)
    if (!reservation) return { ok: false, reason: 'quota' }
    return await consult(model, job, deadline).catch(async (error: unknown) => {
      await reservation.giveBack()
      throw error
    })
  } catch (error) {
    if (error instanceof HttpsError && error.code === 'failed-precondition') throw error
    warn('An AI job gave no answer', { job: job.name, cause: loggableCause(error) })
    return { ok: false, reason: 'unavailable' }
  }
}

async function consult<N extends JobName, Answer>(
  model: Model,
  job: Job<N, Answer>,
  deadline: AbortSignal,
): Promise<ReplyOf<N>> {
  const { userId, avoid } = job.request
  const question: Question = {
    job: job.name,
    userId,
    instructions: writeInstructions(job.brief, avoid),
    facts: { ...job.facts, avoid },
    photo: job.photo,
    answerFormat: job.answerFormat,
  }
  const answer = job.answer.parse(await model.answer(question, deadline))
  deadline.throwIfAborted()
  checkWording(job.written(answer), job.userNames)
  // Sizing can leave too few steps, which the reply's schema refuses.
  return FUNCTIONS[job.name].reply.parse(job.reply(answer))
}

/** Other errors' messages can quote the prompt or the answer, so only their names are logged. */
function loggableCause(error: unknown): string {
  if (error instanceof UnusableAnswer) return error.message
  return error instanceof Error ? error.name : typeof error
}
