/** Makes the model fail on demand. The switch is a document, which every emulator worker sees. */
import { once } from 'node:events'
import type { Model } from '@sunpatch/functions/ai/model'
import { UnusableAnswer } from '@sunpatch/functions/ai/model'
import type { DocumentReference } from 'firebase-admin/firestore'
import { getFirestore } from 'firebase-admin/firestore'

export const MODEL_MODES = ['fail', 'stall', 'ok'] as const
export type ModelMode = (typeof MODEL_MODES)[number]

/** Modes by user id, and one for `everyone`. */
type Switches = Record<string, ModelMode>

function switches(): DocumentReference<Switches> {
  return getFirestore().doc('dev/model') as DocumentReference<Switches>
}

/** Without a user id it sets the mode for everyone, and clears each account's own. */
export async function switchModel(mode: ModelMode, userId?: string): Promise<void> {
  await switches().set({ [userId ?? 'everyone']: mode }, { merge: userId !== undefined })
}

export function behindSwitch(model: Model): Model {
  return {
    async answer(question, deadline) {
      const modes = (await switches().get()).data()
      const mode = modes?.[question.userId] ?? modes?.everyone ?? 'ok'
      if (mode === 'ok') return model.answer(question, deadline)
      if (mode === 'stall' && !deadline.aborted) await once(deadline, 'abort')
      throw new UnusableAnswer(`The model is switched to "${mode}"`)
    },
  }
}
