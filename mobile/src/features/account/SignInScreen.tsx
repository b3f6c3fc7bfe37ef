/** Sign In, for a new device, after a sign-out, or when a sign-in has lapsed. */
import type { ReactElement } from 'react'
import { useServices } from '../../store/services'
import { Button } from '../../ui/Button'
import { BackBar } from '../../ui/Headers'
import { Hero } from '../../ui/Hero'
import { Column } from '../../ui/Layout'
import { Notice } from '../../ui/Notice'
import { useGo } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { CredentialsForm } from './CredentialsForm'

export function SignInScreen(): ReactElement {
  const go = useGo()
  const { account, arrival } = useServices()
  return (
    <Screen header={<BackBar title="Sign In" />}>
      {arrival === 'deleted' ? (
        <Notice text="Your account and everything in it has been erased. Thank you for trying Sunpatch." />
      ) : (
        <Hero title="Good to see you" text="Your rooms are just as you left them." />
      )}
      <CredentialsForm purpose="signIn">
        {({ email }) => (
          <Column gap="none">
            <Button
              look="link"
              label="Forgot password"
              onPress={() => go.navigate('ForgotPassword', { email })}
            />
            {!account && (
              <Button
                look="link"
                label="Create an account"
                onPress={() => go.navigate('SignUp', undefined, { pop: true })}
              />
            )}
          </Column>
        )}
      </CredentialsForm>
    </Screen>
  )
}
