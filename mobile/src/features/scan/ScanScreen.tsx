/** Scan my mess: a photo goes to the helper once, and a place to start comes back. */
import { ONE_KIND_PASS, TEXT_LIMITS, textLength } from '@sunpatch/core'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { Linking, Platform } from 'react-native'
import { useServices } from '../../store/services'
import { Button } from '../../ui/Button'
import { CalmCard } from '../../ui/CalmCard'
import { Bar } from '../../ui/Headers'
import { CameraIcon, ImageIcon } from '../../ui/icons'
import { Notice } from '../../ui/Notice'
import type { ScreenProps } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { HelperPrivacy, HelperWaiting } from '../helper/HelperStates'
import { useHelper } from '../helper/useHelper'
import { useHelperAction } from '../premium/usePremiumAction'
import { ScanFindings, type Findings } from './ScanFindings'

/** It fits any room, and does not claim to have seen this one. */
const SIMPLE_START: Findings = {
  title: 'One kind of thing at a time',
  startHere: 'Any trash you can see from where you are',
  steps: ONE_KIND_PASS.slice(0, 4),
}

function titleFor(startHere: string): string {
  return textLength(startHere) <= TEXT_LIMITS.task ? startHere : 'Steps from my photo'
}

export function ScanScreen({ route, navigation }: ScreenProps<'Scan'>): ReactElement {
  const { camera } = useServices()
  const helper = useHelper('aiScan')
  const [findings, setFindings] = useState<Findings | 'noRoom'>()
  const permission = useQuery({
    queryKey: ['camera'],
    queryFn: () => camera.requestPermission(),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  })
  const picking = useMutation({
    mutationFn: (source: 'takePhoto' | 'choosePhoto') => camera[source](),
  })
  const denied = permission.data === false || permission.isError

  function look(photo: string | null): void {
    if (photo === null) return
    setFindings(undefined)
    helper.ask({ photo }, (answer) => {
      if (!answer) setFindings({ ...SIMPLE_START, fellBack: true })
      else
        setFindings(
          answer.found ? { ...answer.found, title: titleFor(answer.found.startHere) } : 'noRoom',
        )
    })
  }

  /** Leaving makes the next visit ask for the permission afresh. */
  function openSettings(): void {
    navigation.goBack()
    void Linking.openSettings()
  }

  function skipHelper(): void {
    helper.stopWaiting()
    setFindings(SIMPLE_START)
  }

  const take = useHelperAction(() => picking.mutate('takePhoto', { onSuccess: look }))
  const choose = useHelperAction(() => picking.mutate('choosePhoto', { onSuccess: look }))
  const header = <Bar title="Scan my mess" />

  if (typeof findings === 'object') {
    return (
      <ScanFindings
        header={header}
        findings={findings}
        roomId={route.params.roomId}
        onAgain={() => setFindings(undefined)}
      />
    )
  }
  if (helper.waiting) {
    return (
      <Screen header={header}>
        <HelperWaiting title="Having a look" onSkip={skipHelper} />
      </Screen>
    )
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {!denied && <Button icon={CameraIcon} label="Take a photo" {...take} />}
          <Button
            look={denied ? 'filled' : 'soft'}
            icon={ImageIcon}
            label="Choose a photo"
            {...choose}
          />
        </>
      }
    >
      {denied ? (
        <CalmCard
          title="The camera is off"
          text="Sunpatch needs the camera only to see the room and find where to start. You can allow it in your device's settings, or choose a photo you already have."
        >
          {Platform.OS !== 'web' && (
            <Button look="link" label="Open settings" onPress={openSettings} />
          )}
        </CalmCard>
      ) : (
        <CalmCard
          title="Show me the room"
          text="Just as it is. No tidying first. I'll find one place to start."
        />
      )}
      {picking.isError && <Notice text="That photo would not open. Another one may work." />}
      {findings === 'noRoom' && (
        <Notice text="I couldn't find a room in that one. Try a step back, with a light on." />
      )}
      <HelperPrivacy sends="photo" />
    </Screen>
  )
}
