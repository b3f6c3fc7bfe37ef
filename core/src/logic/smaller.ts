/** "Too big": a smaller move in place of a step, twice over. */
import { FIRST_TASKS } from '../data/firstTasks'
import { LIBRARY } from '../data/library'
import { MICRO_TASKS } from '../data/microTasks'
import { ONE_KIND_PASS, RESCUE_LIST } from '../data/passes'
import { QUICK_WINS } from '../data/quickWins'
import type { LibraryStep } from '../domain/library'
import type { Offer } from './offers'

const FOR_ANY_STEP = ['Do it for just one minute', 'Go and stand where it happens'] as const

function inLibrary(text: string): LibraryStep | undefined {
  const matches = (step: LibraryStep): boolean => step.text === text
  return LIBRARY.find((task) => task.steps.some(matches))?.steps.find(matches)
}

function amongBuiltIns(text: string): LibraryStep | undefined {
  return [
    ...MICRO_TASKS,
    ...QUICK_WINS,
    ...RESCUE_LIST,
    ...ONE_KIND_PASS,
    ...Object.values(FIRST_TASKS).flatMap((bySpot) => Object.values(bySpot)),
  ].find((step) => step.text === text)
}

/** Ticking one counts as showing up. It belongs to no task, so the step itself stays open. */
export function smallerMoves({ text, taskId, roomName, roomKind }: Offer): Offer[] {
  // A library step and a built-in can have the same words, and each has its own moves.
  const [library, builtIn] = [inLibrary(text), amongBuiltIns(text)]
  const known = taskId === undefined ? (builtIn ?? library) : (library ?? builtIn)
  return (known?.smaller ?? FOR_ANY_STEP).map((move, index) => ({
    id: `smaller-${index + 1}`,
    text: move,
    minutes: 1,
    visualImpact: 1,
    roomName,
    roomKind,
  }))
}
