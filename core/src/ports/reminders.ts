/** What a notification service has to offer for Sunpatch to nudge through it. */
import type { Day } from '../domain/values'

export interface QuietHours {
  start: string
  end: string
}

export interface Nudge {
  date: Day
  /** HH:MM on the local clock. */
  time: string
  at: number
  words: string
}

export type PermissionState = 'granted' | 'denied' | 'undetermined'

export interface Reminders {
  /** Replaces what was scheduled, and asks for permission if it is undetermined. */
  schedule(times: readonly string[], quietHours: QuietHours): Promise<void>
  cancelAll(): Promise<void>
  permissionState(): Promise<PermissionState>
}

/** The app hands this to an implementation. It knows the user's voice and their last nudge. */
export type NudgePlanner = (times: readonly string[], quietHours: QuietHours) => Nudge[]
