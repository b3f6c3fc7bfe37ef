/** Builds the app around the services that an entry hands in. */
import type { Billing, NudgePlanner, Reminders } from '@sunpatch/core'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ComponentType, ReactElement } from 'react'
import { useStore } from 'zustand'
import type { FirebaseSetup } from '../adapters/backend'
import type { Camera } from '../adapters/camera'
import { lazyBackend } from '../adapters/lazyBackend'
import { watchNetworkAndForeground } from '../adapters/network'
import { createAccountStore } from '../store/accountStore'
import { createNudger } from '../store/nudger'
import type { AppServices } from '../store/services'
import { Frame } from './Frame'
import { OtherTab, Unreadable } from './NoHomeScreens'
import { OpenApp } from './OpenApp'

interface Services {
  firebase(): Promise<FirebaseSetup>
  camera: Camera
  /** Without it, the Paywall says that purchases are not available. */
  billing?: Billing
  /** Without it, reminders are off. */
  createReminders?: (plan: NudgePlanner) => Reminders
}

export function createApp({ firebase, camera, billing, createReminders }: Services): ComponentType {
  const loadBackend = lazyBackend(firebase)
  const nudger = createReminders && createNudger(createReminders)
  const services: AppServices = {
    loadBackend,
    call: async (name, request) => (await loadBackend()).call(name, request),
    camera,
    billing,
    nudger,
    accounts: createAccountStore(loadBackend, nudger),
  }

  void preventAutoHideAsync()
  watchNetworkAndForeground()
  void services.accounts.getState().launch()

  return function App(): ReactElement {
    const { phase, displaced, opened } = useStore(services.accounts)
    return (
      <Frame ready={phase !== 'opening'}>
        {displaced ? (
          <OtherTab />
        ) : opened ? (
          <OpenApp key={opened.serial} services={services} opened={opened} />
        ) : (
          <Unreadable />
        )}
      </Frame>
    )
  }
}
