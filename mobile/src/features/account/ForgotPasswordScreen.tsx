/** Sends a reset link, and never tells whether an email has an account. */
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { errorCode } from '../../adapters/backend'
import { useServices } from '../../store/services'
import { Announced } from '../../ui/Announced'
import { Button } from '../../ui/Button'
import { BackBar } from '../../ui/Headers'
import { Hero } from '../../ui/Hero'
import { Notice } from '../../ui/Notice'
import type { ScreenProps } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { EmailField } from './AccountFields'
import { attemptProblem, cleanEmail, emailProblem } from './problems'

export function ForgotPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { loadBackend } = useServices()
  const [email, setEmail] = useState(route.params.email)
  const [problem, setProblem] = useState<string>()
  const request = useMutation({
    mutationFn: async () => (await loadBackend()).sendPasswordReset(cleanEmail(email)),
  })

  function submit(): void {
    setProblem(emailProblem(email))
    if (!emailProblem(email)) request.mutate()
  }

  const header = <BackBar title="Forgot password" />
  if (request.isSuccess || errorCode(request.error) === 'auth/user-not-found') {
    const text = `If ${cleanEmail(email)} has an account, a link is on its way.`
    return (
      <Screen header={header}>
        <Announced text={text} onArrival>
          <Hero title="Check your email" text={text} />
        </Announced>
        <Button label="Back to sign in" onPress={navigation.goBack} />
      </Screen>
    )
  }
  return (
    <Screen header={header}>
      <Hero title="It happens to everyone" text="I'll email you a link to choose a new one." />
      <EmailField
        value={email}
        onChangeText={setEmail}
        problem={problem}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {request.isError && <Notice text={attemptProblem(request.error)} />}
      <Button label="Send the link" busy={request.isPending} onPress={submit} />
    </Screen>
  )
}
