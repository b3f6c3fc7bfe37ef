/** The body of a run that holds one step: its words, where it is, and the timer. */
import type { Offer } from '@sunpatch/core'
import type { ReactElement, ReactNode } from 'react'
import { Announced } from '../../ui/Announced'
import { Column, Spacer } from '../../ui/Layout'
import { Words } from '../../ui/Words'
import { RunTimer } from './RunTimer'
import type { RunControl } from './useRun'

interface Props {
  control: RunControl
  offer: Offer
  note?: string
  ringSize: number
  /** Goes between the step and its note. */
  children?: ReactNode
}

export function SingleStep({ control, offer, note, ringSize, children }: Props): ReactElement {
  return (
    <>
      <Spacer />
      <Column gap="xl">
        <Announced text={offer.text}>
          <Column centered>
            <Words as="title" role="heading" aria-level={2} centered>
              {offer.text}
            </Words>
            {children}
            {note ? (
              <Words tone="quiet" centered>
                {note}
              </Words>
            ) : null}
          </Column>
        </Announced>
        <RunTimer control={control} size={ringSize} />
      </Column>
      <Spacer />
    </>
  )
}
