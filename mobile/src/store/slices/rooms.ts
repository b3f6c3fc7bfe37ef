import { newRoom, removeRoom, renameRoom, restore, type Room } from '@sunpatch/core'
import { moment } from '../../adapters/clock'
import type { GetBase } from './base'

export interface RoomsSlice {
  addRoom(name: string): Room
  renameRoom(room: Room, name: string): void
  /** Like every removal, it returns the id that `restore` takes. */
  removeRoom(room: Room): string
  restore(removalId: string): void
}

export function roomsSlice(get: GetBase): RoomsSlice {
  return {
    addRoom(name) {
      const room = newRoom(name, moment())
      get().write([{ kind: 'room', data: room }])
      return room
    },
    // A sync may have changed the room while its new name was being typed.
    renameRoom: (room, name) =>
      get().write(renameRoom(get().home.get('room', room.id) ?? room, name)),
    removeRoom(room) {
      const { id, changes } = removeRoom(get().home, room, moment())
      get().write(changes)
      return id
    },
    restore: (removalId) => get().write(restore(get().home, removalId)),
  }
}
