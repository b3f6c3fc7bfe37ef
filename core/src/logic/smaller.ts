/** "Too big": a smaller move in place of a step, twice over. */
import { FIRST_TASKS } from '../data/firstTasks'
import { LIBRARY } from '../data/library'
import { MICRO_TASKS } from '../data/microTasks'
import { ONE_KIND_PASS, RESCUE_LIST } from '../data/passes'
import { QUICK_WINS } from '../data/quickWins'
import type { Offer } from './offers'

const FOR_ANY_STEP = ['Do it for just one minute', 'Go and stand where it happens'] as const

/** Ticking one counts as showing up. It belongs to no task, so the step itself stays open. */
export function smallerMoves({ text, roomName, roomKind }: Offer): Offer[] {
  const known = [
    ...LIBRARY.flatMap((task) => task.steps),
    ...MICRO_TASKS,
    ...QUICK_WINS,
    ...RESCUE_LIST,
    ...ONE_KIND_PASS,
    ...Object.values(FIRST_TASKS).flatMap((bySpot) => Object.values(bySpot)),
  ].find((step) => step.text === text)
  return (known?.smaller ?? FOR_ANY_STEP).map((move, index) => ({
    id: `smaller-${index + 1}`,
    text: move,
    minutes: 1,
    visualImpact: 1,
    roomName,
    roomKind,
  }))
}
