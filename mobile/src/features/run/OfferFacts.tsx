/** An offer's room and minutes, as pills. */
import type { Offer } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { ClockIcon } from '../../ui/icons'
import { Row } from '../../ui/Layout'
import { Pill } from '../../ui/Pill'
import { ROOM_ICONS } from '../../ui/roomIcons'

export function OfferFacts({
  offer,
  centered,
}: {
  offer: Offer
  centered?: boolean
}): ReactElement {
  return (
    <Row wrap centered={centered}>
      {offer.roomName ? (
        <Pill icon={ROOM_ICONS[offer.roomKind ?? 'other']} label={offer.roomName} />
      ) : null}
      <Pill sunny icon={ClockIcon} label={`${offer.minutes} min`} />
    </Row>
  )
}
