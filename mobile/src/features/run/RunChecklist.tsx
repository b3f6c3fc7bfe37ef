/** Some of a run's steps, each to tick or untick. */
import type { Offer } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { RowsCard } from '../../ui/Card'
import { CheckRow } from '../../ui/CheckRow'
import { whereAndHowLong } from '../../ui/wording'
import type { RunControl } from './useRun'

interface Props {
  control: RunControl
  offers: readonly Offer[]
}

export function RunChecklist({ control, offers }: Props): ReactElement {
  const untimed = control.run.timer === undefined
  return (
    <RowsCard>
      {offers.map((offer) => (
        <CheckRow
          key={offer.id}
          text={offer.text}
          detail={untimed ? offer.hint : whereAndHowLong(offer)}
          checked={control.finished.has(offer.id)}
          onToggle={() => control.toggle(offer)}
        />
      ))}
    </RowsCard>
  )
}
