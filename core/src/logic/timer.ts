/** A timer is a stored end time, so it runs on while the app is locked or closed. */
import { z } from 'zod/v3'

export const MINUTE_MS = 60_000
const EXTRA_MS = 5 * MINUTE_MS

export const timerSchema = z.object({
  lengthMs: z.number(),
  /** What was left when it last stood still. */
  leftMs: z.number(),
  /** Present while it runs. */
  endsAt: z.number().optional(),
  started: z.boolean(),
})
export type Timer = z.infer<typeof timerSchema>

export function newTimer(minutes: number): Timer {
  return { lengthMs: minutes * MINUTE_MS, leftMs: minutes * MINUTE_MS, started: false }
}

export function msLeft({ endsAt, leftMs }: Timer, now: number): number {
  return endsAt === undefined ? leftMs : Math.max(0, Math.min(leftMs, endsAt - now))
}

export function msRun(timer: Timer, now: number): number {
  return timer.lengthMs - msLeft(timer, now)
}

export function startTimer(timer: Timer, now: number): Timer {
  const leftMs = msLeft(timer, now)
  return { ...timer, leftMs, endsAt: now + leftMs, started: true }
}

export function pauseTimer(timer: Timer, now: number): Timer {
  return { ...timer, leftMs: msLeft(timer, now), endsAt: undefined }
}

export function addFiveMinutes(timer: Timer, now: number): Timer {
  const leftMs = msLeft(timer, now) + EXTRA_MS
  const endsAt = timer.endsAt === undefined ? undefined : now + leftMs
  return { ...timer, lengthMs: timer.lengthMs + EXTRA_MS, leftMs, endsAt }
}

export function formatCountdown(ms: number): string {
  const seconds = Math.ceil(ms / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}
