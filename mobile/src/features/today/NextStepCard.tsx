/** Today's one card. */
import type { Offer } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useActions } from '../../store/homeStore'
import { Announced } from '../../ui/Announced'
import { Button } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { Icon } from '../../ui/Icon'
import { CheckIcon, ChevronRightIcon } from '../../ui/icons'
import { Column, Row } from '../../ui/Layout'
import { useGo } from '../../ui/routes'
import { Tappable } from '../../ui/Tappable'
import { space } from '../../ui/theme'
import { partOf } from '../../ui/wording'
import { Words } from '../../ui/Words'
import { OfferFacts } from '../run/OfferFacts'
import { useDone } from '../run/useDone'
import { useSmaller } from '../run/useSmaller'

export function NextStepCard({ offer }: { offer: Offer }): ReactElement {
  const go = useGo()
  const { tick, pass } = useActions()
  const smaller = useSmaller(offer)
  const done = useDone(tick)
  const { taskId } = offer
  const note = smaller.toward ?? partOf(offer)

  return (
    <Card style={styles.card}>
      <Announced text={smaller.shown.text}>
        <Column>
          <Words as="label">Your next small thing</Words>
          <Words as="step" role="heading" aria-level={2}>
            {smaller.shown.text}
          </Words>
          <OfferFacts offer={smaller.shown} />
        </Column>
      </Announced>
      {taskId === undefined ? (
        <Words as="note" style={styles.planNote}>
          {note ?? "Part of today's plan"}
        </Words>
      ) : (
        <Tappable onPress={() => go.navigate('Task', { taskId })}>
          <Row gap="xs">
            {note ? (
              <Words as="note">{note}</Words>
            ) : (
              <Words as="strongNote" tone="action">
                Add steps
              </Words>
            )}
            <Icon shape={ChevronRightIcon} tone="quiet" size={16} />
          </Row>
        </Tappable>
      )}
      <Button icon={CheckIcon} label="Done" onPress={() => done(smaller.shown, smaller)} />
      <Row wrap>
        <Button look="link" grow label="Not this one" onPress={() => pass(offer)} />
        <Button look="link" grow {...smaller.link} />
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.xl, paddingBottom: space.m },
  planNote: { marginVertical: space.m },
})
