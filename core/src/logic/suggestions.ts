/** Which library tasks a room suggests, the best for this user first. */
import { LIBRARY } from '../data/library'
import type { Home } from '../domain/home'
import type { LibraryTask, Topic } from '../domain/library'
import type { Room, Task } from '../domain/records'
import { foldText } from '../domain/text'
import type { Energy } from '../domain/values'
import { countConflicts } from './offers'
import type { Preferences } from './preferences'
import { isKept } from './progress'
import { totalMinutes } from './sizing'

const HANDFUL = 6
const HOUSEHOLD_TOPICS: readonly Topic[] = ['shared', 'kids', 'pets']
const POINTS_PER_MINUTE: Record<Energy, number> = { low: -0.3, medium: 0, high: 0.15 }

function points(task: LibraryTask, room: Room, { piles, household, energy }: Preferences): number {
  const about = (topics: readonly Topic[]): boolean =>
    task.topics.some((topic) => topics.includes(topic))
  return (
    task.commonness * 2 +
    (task.rooms[0] === room.kind ? 3 : 0) +
    (about(piles) ? 6 : 0) +
    (about(household) ? 3 : 0) +
    totalMinutes(task.steps) * POINTS_PER_MINUTE[energy]
  )
}

function suitsHousehold(task: LibraryTask, household: readonly Topic[]): boolean {
  const needs = task.topics.filter((topic) => HOUSEHOLD_TOPICS.includes(topic))
  return needs.length === 0 || needs.some((topic) => household.includes(topic))
}

export function suggestTasks(home: Home, room: Room, preferences: Preferences): LibraryTask[] {
  const own = home.tasksIn(room.id).filter(isKept)
  const added = new Set(own.map((task) => task.libraryId))
  const titles = new Set(own.map((task) => foldText(task.title)))
  return LIBRARY.filter((task) => task.commonness > 1 && task.rooms.includes(room.kind))
    .filter((task) => !added.has(task.id) && !titles.has(foldText(task.title)))
    .filter((task) => suitsHousehold(task, preferences.household))
    .filter((task) => countConflicts(task, preferences.avoid) === 0)
    .map((task) => ({ task, points: points(task, room, preferences) }))
    .sort((a, b) => b.points - a.points)
    .slice(0, HANDFUL)
    .map(({ task }) => task)
}

/** Completes "Good enough when …" for a task that came from the library. */
export function goodEnoughFor(task: Task): string | undefined {
  return LIBRARY.find(({ id }) => id === task.libraryId)?.goodEnough
}
