import type { LibraryTask } from '../../domain/library'
import { ANY_ROOM } from './anyRoom'
import { BATHROOM } from './bathroom'
import { BEDROOM } from './bedroom'
import { DESK } from './desk'
import { ENTRY } from './entry'
import { KITCHEN } from './kitchen'
import { LIVING } from './living'

/** The household tasks that come with the app. */
export const LIBRARY: readonly LibraryTask[] = [
  ...KITCHEN,
  ...BATHROOM,
  ...BEDROOM,
  ...LIVING,
  ...ENTRY,
  ...DESK,
  ...ANY_ROOM,
]
