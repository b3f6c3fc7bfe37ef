/** What is wrong with an email, a password or an attempt to use them, in plain words. */
import { errorCode } from '../../adapters/backend'

const SHORTEST_PASSWORD = 6
const LONGEST_PASSWORD = 4096
const LONGEST_EMAIL = 254

const EMAIL_SHAPE = 'That does not look like an email yet. It goes like name@example.com.'
const NO_MATCH = 'That email and password do not match. Check them and try again.'
const NO_CONNECTION = "Couldn't connect. Everything on this device is safe. Try again in a moment."

const WORDS_BY_CODE = new Map([
  ['auth/invalid-credential', NO_MATCH],
  ['auth/wrong-password', NO_MATCH],
  ['auth/user-not-found', NO_MATCH],
  ['auth/invalid-email', EMAIL_SHAPE],
  ['auth/email-already-in-use', 'That email already has an account. You can sign in with it.'],
  ['auth/weak-password', 'That password is too easy to guess. Try a longer one.'],
  [
    'auth/password-does-not-meet-requirements',
    'Try a longer password, with a number and a symbol.',
  ],
  ['auth/too-many-requests', 'That was a lot of tries. Wait a few minutes, then try again.'],
  ['auth/user-disabled', 'This account has been switched off. Everything on this device is safe.'],
])

export function cleanEmail(typed: string): string {
  return typed
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
}

export function emailProblem(typed: string): string | undefined {
  const email = cleanEmail(typed)
  if (email === '') return 'Type your email first.'
  return email.length <= LONGEST_EMAIL && /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)
    ? undefined
    : EMAIL_SHAPE
}

export function passwordProblem(password: string, isNew: boolean): string | undefined {
  if (password.length > LONGEST_PASSWORD) return `There is room for ${LONGEST_PASSWORD} characters.`
  if (isNew && password.length < SHORTEST_PASSWORD)
    return `A password needs at least ${SHORTEST_PASSWORD} characters.`
  return password === '' ? 'Type your password first.' : undefined
}

/** True when the sign-in service gave no answer about the account itself. */
export function isUnreachable(error: unknown): boolean {
  return !WORDS_BY_CODE.has(errorCode(error) ?? '')
}

export function attemptProblem(error: unknown): string {
  return WORDS_BY_CODE.get(errorCode(error) ?? '') ?? NO_CONNECTION
}
