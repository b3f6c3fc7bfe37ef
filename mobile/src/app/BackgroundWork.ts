/** What goes on out of sight while a home is open. No screen waits for any of it. */
import { reminderOf, type Replica } from '@sunpatch/core'
import { focusManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { loadViewShot } from '../adapters/sharing'
import { useEntitlementCheck } from '../features/premium/useEntitlementCheck'
import { useActions, useHomeState, useHomeStore, usePreferences } from '../store/homeStore'
import { useServices } from '../store/services'
import { useSync } from './useSync'

const CATCH_UP_EVERY_MS = 15_000

export function BackgroundWork({ replica }: { replica: Replica }): null {
  useSync(replica)
  useSignInWatch()
  useEntitlementCheck()
  usePassingTime()
  useNudges()
  useCodeForOffline()
  return null
}

function onForeground(run: () => void): () => void {
  return focusManager.subscribe((focused) => focused && run())
}

function useSignInWatch(): void {
  const { account, loadBackend } = useServices()
  const store = useHomeStore()
  useEffect(() => {
    if (!account) return undefined
    const watching = loadBackend().then(
      (backend) => backend.watchUser((id) => store.setState({ signInLapsed: id !== account.id })),
      () => undefined,
    )
    return () => void watching.then((stop) => stop?.())
  }, [account, loadBackend, store])
}

function usePassingTime(): void {
  const { catchUp } = useActions()
  useEffect(() => onForeground(catchUp), [catchUp])
  useEffect(() => {
    const interval = setInterval(catchUp, CATCH_UP_EVERY_MS)
    return () => clearInterval(interval)
  }, [catchUp])
}

/** Coming back to the app plans again, since the zone or the permission may have changed. */
function useNudges(): void {
  const { nudger } = useServices()
  const store = useHomeStore()
  const setting = useHomeState((state) => reminderOf(state.home))
  const { voice } = usePreferences()
  useEffect(() => {
    function follow(): void {
      void nudger
        ?.follow(setting, voice)
        .catch(() => undefined)
        .then((nudges) => store.setState({ nudges }))
    }
    follow()
    return onForeground(follow)
  }, [nudger, setting, voice, store])
}

/** A browser cannot fetch a part of the app once it is offline. */
function useCodeForOffline(): void {
  const { loadBackend } = useServices()
  const premium = useHomeState((state) => state.premium)
  useEffect(() => {
    void Promise.allSettled([loadBackend(), premium && loadViewShot()])
  }, [loadBackend, premium])
}
