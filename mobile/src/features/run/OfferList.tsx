/** The steps of a run that has not started, in order, under their total. */
import { totalMinutes, type Offer } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { CardSlice, Section } from '../../ui/Card'
import { Column, Row } from '../../ui/Layout'
import { Pill } from '../../ui/Pill'
import { space } from '../../ui/theme'
import { counted, whereAndHowLong } from '../../ui/wording'
import { Words } from '../../ui/Words'

type Listed = Pick<Offer, 'text' | 'minutes' | 'roomName'>

const ROW = { paddingHorizontal: space.l, paddingVertical: space.m }

export function OfferList({ offers }: { offers: readonly Listed[] }): ReactElement {
  return (
    <Section
      label={`${counted(offers.length, 'step')} · ${counted(totalMinutes(offers), 'minute')}`}
    >
      <View role="list">
        {offers.map((offer, index) => (
          <View key={index} role="listitem">
            <CardSlice index={index} count={offers.length}>
              <Row gap="m" style={ROW}>
                <Pill label={String(index + 1)} />
                <Column gap="none" fill>
                  <Words>{offer.text}</Words>
                  <Words as="note">{whereAndHowLong(offer)}</Words>
                </Column>
              </Row>
            </CardSlice>
          </View>
        ))}
      </View>
    </Section>
  )
}
