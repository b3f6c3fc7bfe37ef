/** What counts as a name, a title or a step, the same in the app and on the server. */
import { z } from 'zod/v3'

export const TEXT_LIMITS = { room: 40, task: 80, step: 120 } as const

const HALF_EMOJI = /[\uD800-\uDFFF]/gu
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u

/** Blanks that `trim` leaves. Joiners, tags and variation selectors are parts of emoji, and stay. */
const BLANK = /[\s\u00AD\u115F\u1160\u180E\u200B\u200E\u200F\u2060\u2800\u3164\uFFA0]/

function trimBlanks(text: string): string {
  let [start, end] = [0, text.length]
  while (start < end && BLANK.test(text.charAt(start))) start += 1
  while (start < end && BLANK.test(text.charAt(end - 1))) end -= 1
  return text.slice(start, end)
}

/** Length in code points, so that an emoji counts as one. */
export function textLength(text: string): number {
  return Array.from(text).length
}

export function isWellFormed(text: string): boolean {
  return text.search(HALF_EMOJI) < 0
}

export type CheckedText = { ok: true; text: string } | { ok: false; problem: string }

/** Tidies what someone typed or pasted, or says kindly why it cannot be kept. */
export function checkText(typed: string, limit: number): CheckedText {
  const oneLine = typed.replace(HALF_EMOJI, '').replace(/[\s\p{Cc}]+/gu, ' ')
  const text = trimBlanks(oneLine).normalize('NFC')
  if (!VISIBLE.test(text)) return { ok: false, problem: 'Type a word or two first.' }
  const over = textLength(text) - limit
  if (over > 0) {
    return {
      ok: false,
      problem: `There is room for ${limit} characters. That is ${over} too many.`,
    }
  }
  return { ok: true, text }
}

/** Stored text: trimmed, visible, whole and within its limit. */
export function storedText(limit: number): z.ZodType<string> {
  return z
    .string()
    .refine(
      (text) =>
        text.length <= limit * 2 &&
        (text.length <= limit || textLength(text) <= limit) &&
        text === text.trim() &&
        VISIBLE.test(text) &&
        isWellFormed(text),
      `Needs 1 to ${limit} whole characters, trimmed`,
    )
}

/** A form for comparing, in which case, accents and spacing do not matter. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
}
