import type { RoomKind } from '@sunpatch/core'
import {
  BathIcon,
  BedDoubleIcon,
  BoxIcon,
  CookingPotIcon,
  DoorOpenIcon,
  LampDeskIcon,
  SofaIcon,
  type IconShape,
} from './icons'

export const ROOM_ICONS: Record<RoomKind, IconShape> = {
  kitchen: CookingPotIcon,
  bedroom: BedDoubleIcon,
  bathroom: BathIcon,
  living: SofaIcon,
  entry: DoorOpenIcon,
  desk: LampDeskIcon,
  other: BoxIcon,
}
