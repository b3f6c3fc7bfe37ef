/** Small homes as rows for the server: rooms, their tasks, and steps as [text, minutes, impact]. */
import { guessRoomKind } from '@sunpatch/core'
import { roomRow, stepRow, taskRow } from '../../support/rows'

type StepSketch = readonly [text: string, minutes: number, impact?: number]
export type HomeSketch = Record<string, Record<string, readonly StepSketch[]>>

export const SMALL_HOME: HomeSketch = {
  Kitchen: {
    'Clear the sink': [
      ['Rinse the mugs', 2],
      ['Scrub the pan', 8],
    ],
  },
  Bedroom: {
    'Find the floor': [
      ['Gather the socks', 3],
      ['Hang the coats', 4],
    ],
  },
}

export function rowsOf(home: HomeSketch) {
  let createdAt = Date.now() - 60_000
  return Object.entries(home).flatMap(([name, tasks]) => {
    const room = roomRow({ name, kind: guessRoomKind(name) ?? 'other', createdAt: createdAt++ })
    const rows = Object.entries(tasks).flatMap(([title, steps]) => {
      const task = taskRow(room.data.id, { title, createdAt: createdAt++ })
      const stepRows = steps.map(([text, minutes, visualImpact = 3], place) =>
        stepRow(task.data.id, { text, minutes, visualImpact, order: place * 1024, createdAt }),
      )
      return [task, ...stepRows]
    })
    return [room, ...rows]
  })
}
