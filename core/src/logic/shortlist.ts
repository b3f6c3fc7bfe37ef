/** The part of a home that the helper is shown. */
import type { Home } from '../domain/home'
import type { Step } from '../domain/records'
import { SHORTLIST_LIMIT, type Candidate } from '../ports/functions'
import { offerStep } from './offers'
import { listRooms } from './rooms'
import { draftOf } from './steps'

export interface HomeSummary {
  rooms: string[]
  candidates: Candidate[]
}

export function describeHome(home: Home, bestFirst: readonly Step[]): HomeSummary {
  const shown = bestFirst.slice(0, SHORTLIST_LIMIT)
  // Stored orders run to a dozen digits, which a small model compares badly.
  const placeOf = ({ taskId, order }: Step): number =>
    shown.filter((other) => other.taskId === taskId && other.order <= order).length
  return {
    rooms: listRooms(home)
      .slice(0, SHORTLIST_LIMIT)
      .map((room) => room.name),
    candidates: shown.flatMap((step) => {
      const { roomName } = offerStep(home, step)
      return roomName
        ? { ...draftOf(step), id: step.id, taskId: step.taskId, order: placeOf(step), roomName }
        : []
    }),
  }
}
