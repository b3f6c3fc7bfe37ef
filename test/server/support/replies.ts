/** What the AI functions reply. */
export const UNAVAILABLE = { ok: false, reason: 'unavailable' }

/** Fails the test when the reply is a refusal. */
export function stepsOf<Step>(reply: { ok: true; steps: Step[] } | { ok: false; reason: string }) {
  if (!reply.ok) throw new Error(`The job was refused: ${reply.reason}`)
  return reply.steps
}
