/** An offer is a step as Today and runs show it, whether stored, planned or built in. */
import { z } from 'zod/v3'
import type { Home } from '../domain/home'
import type { BuiltIn } from '../domain/library'
import type { Step, Task } from '../domain/records'
import { foldText } from '../domain/text'
import { ROOM_KINDS, stepDraft, type Day, type Demand } from '../domain/values'
import { openTasks, type TaskProgress } from './progress'
import { draftOf } from './steps'

export const offerSchema = stepDraft.extend({
  id: z.string(),
  taskId: z.string().optional(),
  order: z.number().optional(),
  taskTitle: z.string().optional(),
  roomName: z.string().optional(),
  roomKind: z.enum(ROOM_KINDS).optional(),
  hint: z.string().optional(),
})
export type Offer = z.infer<typeof offerSchema>

export function offerStep(home: Home, step: Step): Offer {
  const task = home.get('task', step.taskId)
  const room = task && home.get('room', task.roomId)
  const { id, taskId, order } = step
  return {
    ...draftOf(step),
    id,
    taskId,
    order,
    taskTitle: task?.title,
    roomName: room?.name,
    roomKind: room?.kind,
  }
}

export function offerBuiltIn(builtIn: BuiltIn): Offer {
  return { ...draftOf(builtIn), id: builtIn.id, hint: builtIn.hint }
}

export function countConflicts(
  item: { demands: readonly Demand[] },
  avoid: readonly Demand[],
): number {
  return item.demands.filter((demand) => avoid.includes(demand)).length
}

export function offerBuiltIns(builtIns: readonly BuiltIn[], avoid: readonly Demand[]): Offer[] {
  return builtIns.filter((builtIn) => countConflicts(builtIn, avoid) === 0).map(offerBuiltIn)
}

/** It has the task's id, so two devices that tick it store one step. */
function titleAsStep({ id, title, createdAt }: Task, round: number): Step {
  return { id, taskId: id, text: title, minutes: 5, visualImpact: 3, order: 0, round, createdAt }
}

/** True for a task's only step if it is still just the title that a tick stored. */
export function isOnlyTitle({ task, round, steps }: TaskProgress, step: Step): boolean {
  const title = titleAsStep(task, round)
  const fields = ['id', 'text', 'minutes', 'visualImpact'] as const
  return steps.length === 1 && fields.every((field) => step[field] === title[field])
}

/** What is left to do of a task. One without steps stands as a single step bearing its title. */
export function stepsLeft({ task, round, steps, openSteps }: TaskProgress): Step[] {
  return steps.length > 0 ? openSteps : [titleAsStep(task, round)]
}

export function allOpenSteps(home: Home, today: Day): Step[] {
  // This runs after every tick, and flatMap takes several times as long.
  const steps: Step[] = []
  for (const { openSteps } of openTasks(home, today)) steps.push(...openSteps)
  return steps
}

/** Drops a step that is listed twice, and a suggestion that only repeats another's words. */
export function withoutRepeats(offers: readonly Offer[]): Offer[] {
  const ids = new Set<string>()
  const texts = new Set(offers.filter((offer) => offer.taskId).map((offer) => foldText(offer.text)))
  return offers.filter((offer) => {
    const [known, key] = offer.taskId ? [ids, offer.id] : [texts, foldText(offer.text)]
    return !known.has(key) && known.add(key)
  })
}
