/** The shapes of the tasks and steps that come with the app. */
import type { Demand, RoomKind, StepDraft } from './values'

export interface LibraryStep extends StepDraft {
  /** What "Too big" offers: a smaller move, then a smaller one still. */
  smaller: readonly [string, string]
}

export type Topic =
  | 'dishes'
  | 'laundry'
  | 'trash'
  | 'paper'
  | 'surfaces'
  | 'floors'
  | 'appliances'
  | 'decluttering'
  | 'storage'
  | 'plants'
  | 'car'
  | 'outdoors'
  | 'pets'
  | 'kids'
  | 'shared'
  | 'mishaps'

export interface LibraryTask {
  /** Stored on users' tasks, so it never changes. */
  id: string
  title: string
  /** Where it is suggested, its most natural room first. */
  rooms: readonly RoomKind[]
  topics: readonly Topic[]
  /** 3: nearly every home, often. 2: most homes, sometimes. 1: found by search. */
  commonness: 1 | 2 | 3
  /** Absent for a task that does not come back. */
  repeatDays?: 1 | 3 | 7 | 30
  /** Completes "Good enough when …". */
  goodEnough: string
  demands: readonly Demand[]
  /** Other ways that people say it, for search. */
  alsoCalled: readonly string[]
  steps: readonly LibraryStep[]
}

export type Spot = 'bed' | 'sofa' | 'desk' | 'feet'

/** A step that needs no room or task. */
export interface BuiltIn extends LibraryStep {
  /** Stored on ticks, so it never changes. */
  id: string
  demands: readonly Demand[]
  hint?: string
}
