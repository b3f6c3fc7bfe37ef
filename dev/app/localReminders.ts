/** Reminders that deliver nothing, and record in memory what they would have said. */
import type { Nudge, NudgePlanner, Reminders } from '@sunpatch/core'

export function createLocalReminders(
  plan: NudgePlanner,
  allowed = true,
): Reminders & { scheduled(): Nudge[] } {
  let scheduled: Nudge[] = []
  return {
    async schedule(times, quietHours) {
      scheduled = allowed ? plan(times, quietHours) : []
    },
    async cancelAll() {
      scheduled = []
    },
    permissionState: async () => (allowed ? 'granted' : 'denied'),
    scheduled: () => scheduled,
  }
}
