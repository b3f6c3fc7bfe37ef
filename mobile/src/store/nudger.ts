/** Drives `Reminders`. The last nudge is remembered per device, so no sign-in brings a second one. */
import {
  lastNudgeAt,
  planNudges,
  type Nudge,
  type NudgePlanner,
  type PermissionState,
  type Reminders,
  type ReminderSetting,
  type Voice,
} from '@sunpatch/core'
import { z } from 'zod/v3'
import { deviceValue } from '../adapters/device'

const nudgeSchema = z.object({
  date: z.string(),
  time: z.string(),
  at: z.number(),
  words: z.string(),
})
const logSchema = z.object({ lastNudge: nudgeSchema.nullable(), planned: z.array(nudgeSchema) })
const storedLog = deviceValue('sunpatch-nudges-v1', logSchema)

export interface NudgeOutlook {
  permission: PermissionState
  planned: Nudge[]
}

export interface Nudger {
  follow(setting: ReminderSetting, voice: Voice): Promise<NudgeOutlook>
  cancel(): Promise<void>
}

export function createNudger(createReminders: (plan: NudgePlanner) => Reminders): Nudger {
  let log: z.infer<typeof logSchema> | undefined
  let voice: Voice = 'soft'
  let queue: Promise<unknown> = Promise.resolve()

  const lastNudge = (): Nudge | null => (log ? lastNudgeAt(Date.now(), log) : null)

  const reminders = createReminders((times, quietHours) => {
    const last = lastNudge()
    log = {
      lastNudge: last,
      planned: planNudges({ times, quietHours, voice, now: Date.now(), lastNudge: last }),
    }
    return log.planned
  })

  async function cancel(): Promise<void> {
    await reminders.cancelAll()
    log = { lastNudge: lastNudge(), planned: [] }
  }

  /** Changes run one at a time, so the last setting is the one that stays scheduled. */
  function inTurn(change: () => Promise<void>): Promise<void> {
    const changed = queue.then(async () => {
      log ??= await storedLog.read()
      await change()
    })
    queue = changed.then(() => log && storedLog.write(log)).catch(() => undefined)
    return changed
  }

  return {
    cancel: () => inTurn(cancel),
    async follow({ enabled, times, quietStart, quietEnd }, wanted) {
      voice = wanted
      await inTurn(() =>
        enabled ? reminders.schedule(times, { start: quietStart, end: quietEnd }) : cancel(),
      )
      return { permission: await reminders.permissionState(), planned: log?.planned ?? [] }
    },
  }
}
