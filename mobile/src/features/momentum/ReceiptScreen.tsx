/** Today's tiny wins as a receipt, shared as a picture. */
import { receiptOf, type Day, type Receipt } from '@sunpatch/core'
import { useMutation } from '@tanstack/react-query'
import { useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { Divider } from 'react-native-paper'
import { sharePicture } from '../../adapters/sharing'
import { useHome } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { CalmCard } from '../../ui/CalmCard'
import { Card } from '../../ui/Card'
import { Bar } from '../../ui/Headers'
import { Icon } from '../../ui/Icon'
import { CheckIcon, HeartIcon, ShareIcon } from '../../ui/icons'
import { Column, Row } from '../../ui/Layout'
import { Mark } from '../../ui/Mark'
import { goToToday, useGo } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { showSnack } from '../../ui/Snack'
import { paletteStyles, space } from '../../ui/theme'
import { longDate } from '../../ui/wording'
import { Words } from '../../ui/Words'

/** Past this, a picture gets too tall for a phone to draw or a friend to read. */
const MOST_LINES = 40

export function ReceiptScreen(): ReactElement {
  const go = useGo()
  const styles = useStyles()
  const { home, today } = useHome()
  const receipt = receiptOf(home, today)
  const picture = useRef<View>(null)
  const sharing = useMutation({
    mutationFn: (view: View) => sharePicture(view, `sunpatch-receipt-${today}`, receipt.headline),
    onSuccess: (outcome) =>
      outcome === 'downloaded' && showSnack('The picture is in your downloads.'),
    onError: () => showSnack("The share sheet didn't open. Your receipt is safe, so try again."),
  })
  const header = <Bar title="Receipt" />

  if (receipt.ticks.length === 0) {
    return (
      <Screen
        header={header}
        footer={<Button label="Find one small thing" onPress={() => goToToday(go)} />}
      >
        <CalmCard title="A blank receipt" text="One ticked step is all it takes to print one." />
      </Screen>
    )
  }
  return (
    <Screen
      reading
      header={header}
      footer={
        <Button
          icon={ShareIcon}
          label="Share"
          busy={sharing.isPending}
          onPress={() => picture.current && sharing.mutate(picture.current)}
        />
      }
    >
      <View ref={picture} collapsable={false} style={styles.picture}>
        <Slip receipt={receipt} date={today} />
      </View>
    </Screen>
  )
}

function Slip({
  receipt: { headline, ticks, minutes },
  date,
}: {
  receipt: Receipt
  date: Day
}): ReactElement {
  const styles = useStyles()
  return (
    <Card style={styles.slip}>
      <Column gap="s" centered>
        <Mark width={80} />
        <Words as="label" centered>
          Sunpatch · {longDate(date)}
        </Words>
        <Words as="title" role="heading" aria-level={2} centered>
          {headline}
        </Words>
      </Column>
      <Divider bold />
      {ticks.slice(0, MOST_LINES).map((tick) => (
        <Row key={tick.id} gap="m">
          <Icon shape={CheckIcon} size={18} />
          <Words>{tick.text}</Words>
        </Row>
      ))}
      {ticks.length > MOST_LINES && (
        <Words tone="quiet">and {ticks.length - MOST_LINES} more</Words>
      )}
      <Divider bold />
      <Row gap="l" style={styles.line}>
        <Words as="strong">Time spent</Words>
        <Words as="strong" style={styles.amount}>
          {minutes} min
        </Words>
      </Row>
      <Column gap="xs" centered style={styles.signOff}>
        <Icon shape={HeartIcon} tone="sunLine" fill="sun" size={30} />
        <Words as="note">That counts.</Words>
      </Column>
    </Card>
  )
}

const useStyles = paletteStyles((palette) => ({
  picture: { margin: -space.s, padding: space.l, backgroundColor: palette.canvas },
  slip: { padding: space.xl },
  line: { alignItems: 'baseline', justifyContent: 'space-between' },
  amount: { flexShrink: 0 },
  signOff: { marginTop: space.s },
}))
