/** A valid request for each function, without its `userId`, and the parts to make others from. */
import { randomBytes, randomUUID } from 'node:crypto'
import type { Candidate, FunctionName, StepDraft } from '@sunpatch/core'
import type { JobName } from '@sunpatch/functions/ai/model'
import type { Fields } from '../../../dev/functions/client'
import { proofOf } from '../../support/accounts'
import { roomRow } from '../../support/rows'

export const DAY_MS = 86_400_000

export function draft(text: string, minutes = 2, visualImpact = 3): StepDraft {
  return { text, minutes, visualImpact }
}

export function candidate(step: StepDraft, fields: Partial<Candidate> = {}): Candidate {
  return {
    ...step,
    id: randomUUID(),
    taskId: randomUUID(),
    order: 0,
    roomName: 'Kitchen',
    ...fields,
  }
}

/** Noise behind a JPEG's signature, which is all of a photo that the server reads. */
export function photoOf(bytes = 30_000, signature = 'ffd8ffe0') {
  const photo = randomBytes(bytes)
  photo.write(signature, 'hex')
  return photo.toString('base64')
}

const aboutHome = () => ({
  avoid: [],
  rooms: ['Kitchen'],
  candidates: [candidate(draft('Rinse the blue teapot'))],
})

const REQUESTS: { [N in FunctionName]: () => Fields<N> } = {
  syncPush: () => ({ rows: [roomRow()] }),
  syncPull: () => ({ cursor: 0 }),
  getEntitlement: () => ({}),
  recordPurchase: () => ({ proof: proofOf() }),
  deleteAccount: () => ({}),
  aiPlan: () => ({ ...aboutHome(), energy: 'medium', minutes: 15 }),
  aiPanic: () => ({ ...aboutHome(), minutes: 20 }),
  aiBreakdown: () => ({
    avoid: [],
    title: 'Wash the dishes',
    roomName: 'Kitchen',
    energy: 'medium',
    doneSteps: [],
  }),
  aiScan: () => ({ avoid: [], photo: photoOf() }),
}

export const FUNCTION_NAMES = Object.keys(REQUESTS) as FunctionName[]
export const AI_JOBS = FUNCTION_NAMES.filter((name): name is JobName => name.startsWith('ai'))

export function requestFor<N extends FunctionName>(
  name: N,
  fields: Partial<Fields<N>> = {},
): Fields<N> {
  return { ...REQUESTS[name](), ...fields }
}
