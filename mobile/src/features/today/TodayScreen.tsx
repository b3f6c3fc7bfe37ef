/** Home: one next step, and the ways in for when that is too much. */
import { doneOn, isKept, listRooms, preferencesOf, type Home } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { useClock } from '../../adapters/clock'
import { useHomeInView, useHomeState } from '../../store/homeStore'
import { Band, SettingsButton } from '../../ui/Headers'
import { HeartIcon } from '../../ui/icons'
import { Notice } from '../../ui/Notice'
import { Screen } from '../../ui/Screen'
import { useIsShortScreen } from '../../ui/theme'
import { AccountAlert } from '../account/AccountAlert'
import { FirstRoomCard } from '../rooms/FirstRoomCard'
import { FirstTaskCard } from './FirstTaskCard'
import { NextStepCard } from './NextStepCard'
import { RestCard } from './RestCard'
import { RunUnderWay } from './RunUnderWay'
import { useTodayOffer } from './useTodayOffer'
import { SHORTCUTS_HEIGHT, WaysIn } from './WaysIn'

function greetingAt(now: number): string {
  const hour = new Date(now).getHours()
  if (hour < 5) return 'Hello there'
  return hour < 12 ? 'Good morning' : hour < 17 ? 'Good afternoon' : 'Good evening'
}

const SETTINGS = <SettingsButton />

export function TodayScreen(): ReactElement {
  const { home, today } = useHomeInView()
  const { offer, returning } = useTodayOffer(home, today)
  const greeting = useClock(greetingAt)
  const plenty = doneOn(home, today).length >= preferencesOf(home).enough
  const pushedDown = useHomeState(
    ({ notes, signInLapsed }) => notes.run !== undefined || signInLapsed,
  )
  // With no gap above the shortcuts, a message covers them rather than the card.
  const crowded = useIsShortScreen() || pushedDown || plenty

  return (
    <Screen
      snackLift={crowded ? 0 : SHORTCUTS_HEIGHT}
      header={
        <Band
          title={returning ? 'Good to see you' : greeting}
          subtitle={
            returning ? "Here's the smallest thing there is." : 'One small thing is enough.'
          }
          end={SETTINGS}
        />
      }
    >
      <AccountAlert />
      <RunUnderWay />
      {offer ? <NextStepCard offer={offer} /> : <NoStepCard home={home} />}
      {plenty && offer && (
        <Notice icon={HeartIcon} text="That's plenty for today. Anything more is extra." />
      )}
      <WaysIn />
    </Screen>
  )
}

function NoStepCard({ home }: { home: Home }): ReactElement {
  const [firstRoom] = listRooms(home)
  if (!firstRoom) return <FirstRoomCard />
  return home.all('task').some(isKept) ? <RestCard /> : <FirstTaskCard room={firstRoom} />
}
