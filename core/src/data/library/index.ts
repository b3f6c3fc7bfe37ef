import type { LibraryTask } from '../../domain/library'
import { ANY_ROOM } from './anyRoom'
import { APPLIANCES } from './appliances'
import { BATHROOM } from './bathroom'
import { BEDROOM } from './bedroom'
import { CAR } from './car'
import { DECLUTTERING } from './decluttering'
import { DESK } from './desk'
import { ENTRY } from './entry'
import { FLOORS } from './floors'
import { KIDS } from './kids'
import { KITCHEN } from './kitchen'
import { LAUNDRY } from './laundry'
import { LIVING } from './living'
import { MISHAPS } from './mishaps'
import { OUTDOORS } from './outdoors'
import { PAPER } from './paper'
import { PETS } from './pets'
import { PLANTS } from './plants'
import { SHARED_HOME } from './sharedHome'
import { STORAGE } from './storage'
import { TRASH } from './trash'

/** The household tasks that come with the app. */
export const LIBRARY: readonly LibraryTask[] = [
  ...KITCHEN,
  ...BATHROOM,
  ...BEDROOM,
  ...LIVING,
  ...ENTRY,
  ...DESK,
  ...ANY_ROOM,
  ...TRASH,
  ...LAUNDRY,
  ...FLOORS,
  ...APPLIANCES,
  ...DECLUTTERING,
  ...PAPER,
  ...PETS,
  ...KIDS,
  ...SHARED_HOME,
  ...PLANTS,
  ...STORAGE,
  ...CAR,
  ...OUTDOORS,
  ...MISHAPS,
]
