/** The rooms that Sunpatch suggests, and the words by which it knows them. */
import type { RoomKind } from '../domain/values'

export type SuggestedRoom = Exclude<RoomKind, 'other'>

export const ROOM_NAMES: Record<SuggestedRoom, string> = {
  kitchen: 'Kitchen',
  bedroom: 'Bedroom',
  bathroom: 'Bathroom',
  living: 'Living room',
  entry: 'Entry',
  desk: 'Desk',
}

export const ROOM_ORDERS: Record<'oneRoom' | 'apartment' | 'house', readonly SuggestedRoom[]> = {
  oneRoom: ['bedroom', 'desk', 'bathroom', 'kitchen', 'entry', 'living'],
  apartment: ['kitchen', 'bedroom', 'bathroom', 'living', 'entry', 'desk'],
  house: ['kitchen', 'living', 'entry', 'bathroom', 'bedroom', 'desk'],
}

/** The first match wins, so a "bedroom desk" is a desk. */
export const ROOM_WORDS: readonly (readonly [SuggestedRoom, RegExp])[] = [
  ['desk', /\b(desk|office|study|workspace)/],
  ['bathroom', /\b(bath|toilet|shower|washroom|restroom|powder room|en.?suite|loo\b|wc\b)/],
  ['kitchen', /\b(kitchen|pantry)/],
  ['bedroom', /\b(bed|nursery|dorm|(my|our|guest|kids?'?|\w+'s) room)/],
  ['living', /\b(living|lounge|den\b|(family|sitting|front|tv) room)/],
  ['entry', /\b(entry|entrance|hall|foyer|mud ?room|front door)/],
]
