/** Which rooms show, and making and renaming them. */
import { ROOM_NAMES, ROOM_ORDERS, ROOM_WORDS } from '../data/rooms'
import type { Home } from '../domain/home'
import type { Change, Room } from '../domain/records'
import { foldText } from '../domain/text'
import type { RoomKind } from '../domain/values'
import type { Moment } from './days'
import type { Preferences } from './preferences'
import { byAge, isKept } from './progress'

/** A removed room shows again when another device has put a task in it. */
export function findRoom(home: Home, roomId: string): Room | undefined {
  const room = home.get('room', roomId)
  return room && (isKept(room) || home.tasksIn(roomId).some(isKept)) ? room : undefined
}

export function listRooms(home: Home): Room[] {
  return home
    .all('room')
    .filter((room) => findRoom(home, room.id))
    .sort(byAge)
}

/** "Upstairs loo" is a bathroom, so it gets a bathroom's suggestions. */
export function guessRoomKind(name: string): RoomKind | undefined {
  const folded = foldText(name)
  return ROOM_WORDS.find(([, words]) => words.test(folded))?.[0]
}

export function newRoom(name: string, now: Moment): Room {
  return { id: now.newId(), name, kind: guessRoomKind(name) ?? 'other', createdAt: now.at }
}

export function renameRoom(room: Room, name: string): Change[] {
  return [{ kind: 'room', data: { ...room, name, kind: guessRoomKind(name) ?? room.kind } }]
}

/** Names for the suggestion chips, without those already in use. */
export function suggestRooms(rooms: readonly Room[], { space, reliefRoom }: Preferences): string[] {
  const taken = new Set(rooms.map((room) => foldText(room.name)))
  return [...ROOM_ORDERS[space]]
    .sort((a, b) => Number(b === reliefRoom) - Number(a === reliefRoom))
    .map((kind) => ROOM_NAMES[kind])
    .filter((name) => !taken.has(foldText(name)))
}
