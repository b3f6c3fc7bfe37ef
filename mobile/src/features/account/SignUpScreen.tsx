/** Sign Up, which follows the first task. Without a connection, it can wait. */
import { doneOn } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { useActions, useHomeState } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { BackBar } from '../../ui/Headers'
import { Hero } from '../../ui/Hero'
import { Spacer } from '../../ui/Layout'
import { useGo } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { LegalLinks } from '../legal/LegalLinks'
import { CredentialsForm } from './CredentialsForm'

export function SignUpScreen(): ReactElement {
  const go = useGo()
  const { keep } = useActions()
  const didOne = useHomeState(({ home, today }) => doneOn(home, today).length > 0)

  function carryOn(): void {
    keep('welcome', { stage: 'carryOn', question: 0 })
    go.reset({ routes: [{ name: 'Tabs' }] })
  }

  return (
    <Screen header={<BackBar title="Sign Up" />}>
      <Hero
        title={didOne ? 'You started. That counts.' : 'A place for small wins'}
        text="A free account keeps your rooms and hearts safe, on every device."
      />
      <CredentialsForm purpose="signUp">
        {({ unreachable }) => (
          <>
            {unreachable && <Button look="soft" label="Carry on for now" onPress={carryOn} />}
            <Button
              look="link"
              label="I have an account"
              onPress={() => go.navigate('SignIn', undefined, { pop: true })}
            />
          </>
        )}
      </CredentialsForm>
      <Spacer />
      <LegalLinks />
    </Screen>
  )
}
