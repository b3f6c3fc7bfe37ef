/** "Start here" and its steps, and saving them as a task in a chosen or new room. */
import { findRoom, listRooms, type Room } from '@sunpatch/core'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useActions, useHome } from '../../store/homeStore'
import type { ScanResult } from '../../store/slices/scans'
import { Announced } from '../../ui/Announced'
import { Button } from '../../ui/Button'
import { Card, RowsCard } from '../../ui/Card'
import { Column, Row } from '../../ui/Layout'
import { ListRow } from '../../ui/ListRow'
import { ROOM_ICONS } from '../../ui/roomIcons'
import { useGo } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { Words } from '../../ui/Words'
import { HelperUnreachable } from '../helper/HelperStates'
import { AddRoomSheet } from '../rooms/AddRoomSheet'
import { OfferList } from '../run/OfferList'

export interface Findings extends ScanResult {
  /** For the task that saving makes. */
  title: string
  fellBack?: boolean
}

interface Props {
  header: ReactNode
  findings: Findings
  /** The room that Scan was opened from. */
  roomId?: string
  onAgain(): void
}

export function ScanFindings({ header, findings, roomId, onAgain }: Props): ReactElement {
  const go = useGo()
  const { home } = useHome()
  const { saveScan } = useActions()
  const [choosing, setChoosing] = useState(false)
  const openedFrom = roomId === undefined ? undefined : findRoom(home, roomId)

  function saveTo(room: Room): void {
    setChoosing(false)
    go.replace('Task', { taskId: saveScan(room.id, findings.title, findings).id })
  }

  return (
    <Screen
      reading
      header={header}
      footer={
        <>
          {openedFrom ? (
            <Button label={`Save to ${openedFrom.name}`} onPress={() => saveTo(openedFrom)} />
          ) : (
            <Button label="Save to a room" onPress={() => setChoosing(true)} />
          )}
          <Row wrap>
            {openedFrom && (
              <Button look="link" grow label="Another room" onPress={() => setChoosing(true)} />
            )}
            <Button look="link" grow label="Another photo" onPress={onAgain} />
          </Row>
        </>
      }
    >
      {findings.fellBack && <HelperUnreachable />}
      <Card>
        <Announced text={`Start here. ${findings.startHere}`} onArrival>
          <Column gap="s">
            <Words as="label" role="heading" aria-level={2}>
              Start here
            </Words>
            <Words as="step">{findings.startHere}</Words>
          </Column>
        </Announced>
      </Card>
      <OfferList offers={findings.steps} />
      {choosing && (
        <AddRoomSheet title="Which room?" onAdded={saveTo} onClose={() => setChoosing(false)}>
          <RowsCard>
            {listRooms(home).map((room) => (
              <ListRow
                key={room.id}
                icon={ROOM_ICONS[room.kind]}
                title={room.name}
                onPress={() => saveTo(room)}
              />
            ))}
          </RowsCard>
        </AddRoomSheet>
      )}
    </Screen>
  )
}
