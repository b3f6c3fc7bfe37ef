/** The app for one open home. It is made anew at each sign-in and sign-out, caches included. */
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useMemo, useState, type ReactElement } from 'react'
import { Portal } from 'react-native-paper'
import type { OpenHome } from '../store/accountStore'
import { HomeStoreContext } from '../store/homeStore'
import { ServicesContext, type AppServices } from '../store/services'
import { Glow } from '../ui/Glow'
import { UnderOverlays } from '../ui/Overlay'
import { PhoneColumn } from '../ui/PhoneColumn'
import { hideSnack } from '../ui/Snack'
import { BackgroundWork } from './BackgroundWork'
import { SaveAlert } from './SaveAlert'
import { Screens } from './Screens'

interface Props {
  services: AppServices
  opened: OpenHome
}

export function OpenApp({ services, opened }: Props): ReactElement {
  const { account, arrival, store, replica } = opened
  const homeServices = useMemo(
    () => ({ ...services, account, arrival }),
    [services, account, arrival],
  )
  // Offline, an action says so at once. It is not held back to run later by surprise.
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } } }),
  )
  useEffect(
    () => () => {
      hideSnack()
      queries.clear()
    },
    [queries],
  )

  return (
    <ServicesContext value={homeServices}>
      <HomeStoreContext value={store}>
        <QueryClientProvider client={queries}>
          <Portal.Host>
            <PhoneColumn>
              <UnderOverlays>
                <Screens opened={opened} />
                <SaveAlert />
              </UnderOverlays>
              <Glow />
            </PhoneColumn>
          </Portal.Host>
          <BackgroundWork replica={replica} />
        </QueryClientProvider>
      </HomeStoreContext>
    </ServicesContext>
  )
}
