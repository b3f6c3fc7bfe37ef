/** What one user keeps on this device alone. A note that cannot be read counts as absent. */
import { premiumCacheSchema, runSchema, type Replica } from '@sunpatch/core'
import { z } from 'zod/v3'

const NOTE_SCHEMAS = {
  deviceId: z.string().uuid(),
  /** How far someone without an account has come. */
  welcome: z.object({
    stage: z.enum(['questions', 'firstTask', 'signUp', 'carryOn']),
    question: z.number(),
  }),
  run: runSchema,
  passed: z.object({ date: z.string(), keys: z.array(z.string()) }),
  visits: z.object({ latest: z.string(), previous: z.string().optional() }),
  premium: premiumCacheSchema,
  usedHelper: z.boolean(),
}

export type Notes = { [N in keyof typeof NOTE_SCHEMAS]?: z.infer<(typeof NOTE_SCHEMAS)[N]> }

export function readNotes(replica: Replica): Notes {
  return Object.fromEntries(
    Object.entries(NOTE_SCHEMAS).map(([name, schema]) => [
      name,
      schema.safeParse(replica.note(name)).data,
    ]),
  )
}

/** What a guest was in the middle of goes on in their account. */
export function handOverNotes(guest: Replica, account: Replica): void {
  for (const name of ['run', 'passed'] satisfies (keyof Notes)[]) {
    if (guest.note(name) && !account.note(name)) account.setNote(name, guest.note(name))
  }
}
