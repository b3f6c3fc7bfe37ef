/** Panic clean mode. The rule-based list shows at once, and the helper's steps join it if they come. */
import { PANIC_MINUTES, panicList, panicShortlist, type StepDraft } from '@sunpatch/core'
import { useMemo, useState, type ReactElement } from 'react'
import { ActivityIndicator } from 'react-native-paper'
import { useOnline } from '../../adapters/network'
import { useHome, usePreferences } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { CalmCard } from '../../ui/CalmCard'
import { Choices } from '../../ui/Choices'
import { Bar } from '../../ui/Headers'
import { PlayIcon } from '../../ui/icons'
import { Row } from '../../ui/Layout'
import { Screen } from '../../ui/Screen'
import { minuteChoices } from '../../ui/wording'
import { Words } from '../../ui/Words'
import { HelperPrivacy, HelperUnreachable } from '../helper/HelperStates'
import { useHelper } from '../helper/useHelper'
import { OfferList } from '../run/OfferList'
import { useStartRun } from '../run/useStartRun'

export function PanicModeScreen(): ReactElement {
  const { home, today } = useHome()
  const { avoid } = usePreferences()
  const online = useOnline()
  const [minutes, setMinutes] = useState(0)
  /** Null when the helper was asked and gave nothing. */
  const [helped, setHelped] = useState<readonly StepDraft[] | null>([])
  const helper = useHelper('aiPanic')
  const startRun = useStartRun('panicTimed')
  const offers = useMemo(
    () => (minutes > 0 ? panicList(home, { today, minutes, avoid }, helped ?? []) : []),
    [home, today, minutes, avoid, helped],
  )

  function choose(chosen: number): void {
    if (chosen === minutes) return
    setMinutes(chosen)
    setHelped([])
    helper.stopWaiting()
    const summary = online && panicShortlist(home, { today, minutes: chosen, avoid })
    if (summary)
      helper.ask({ ...summary, minutes: chosen }, (answer) => setHelped(answer?.steps ?? null))
  }

  return (
    <Screen
      header={<Bar title="Panic clean mode" />}
      footer={
        offers.length > 0 && (
          <Button icon={PlayIcon} label="Start" onPress={() => startRun(offers, minutes)} />
        )
      }
    >
      <Choices
        label="How long do you have?"
        perRow={4}
        options={minuteChoices(PANIC_MINUTES)}
        chosen={minutes}
        onChoose={choose}
      />
      {helped === null && <HelperUnreachable />}
      {offers.length > 0 ? (
        <OfferList offers={offers} />
      ) : (
        <CalmCard
          title="There is time"
          text="Pick how much. I'll line up what shows the most, first."
        />
      )}
      {helper.waiting && (
        <Row centered>
          <ActivityIndicator aria-hidden size={16} />
          <Words as="note">Looking for more ideas. You can start now.</Words>
        </Row>
      )}
      {online && <HelperPrivacy sends="steps" />}
    </Screen>
  )
}
