/** The form that signs someone up or in, then opens their home. */
import { useMutation } from '@tanstack/react-query'
import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import type { TextInput } from 'react-native'
import { useOnline } from '../../adapters/network'
import { useServices } from '../../store/services'
import { Button } from '../../ui/Button'
import { CloudOffIcon } from '../../ui/icons'
import { Column } from '../../ui/Layout'
import { Notice } from '../../ui/Notice'
import { EmailField, PasswordField } from './AccountFields'
import {
  attemptProblem,
  cleanEmail,
  emailProblem,
  isUnreachable,
  passwordProblem,
} from './problems'

interface Props {
  purpose: 'signUp' | 'signIn'
  /** The other ways on, under the button. */
  children(form: { email: string; unreachable: boolean }): ReactNode
}

export function CredentialsForm({ purpose, children }: Props): ReactElement {
  const { loadBackend, accounts, account } = useServices()
  const online = useOnline()
  const [email, setEmail] = useState(account?.email ?? '')
  const [password, setPassword] = useState('')
  const [tried, setTried] = useState(false)
  const passwordInput = useRef<TextInput>(null)
  const attempt = useMutation({
    async mutationFn() {
      const backend = await loadBackend()
      await accounts.getState().enter(await backend[purpose](cleanEmail(email), password), purpose)
    },
  })
  const isNew = purpose === 'signUp'
  const problems = { email: emailProblem(email), password: passwordProblem(password, isNew) }

  function submit(): void {
    setTried(true)
    if (!problems.email && !problems.password && !attempt.isPending) attempt.mutate()
  }

  return (
    <Column>
      <EmailField
        value={email}
        onChangeText={setEmail}
        problem={tried ? problems.email : undefined}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        isNew={isNew}
        value={password}
        onChangeText={setPassword}
        problem={tried ? problems.password : undefined}
        onSubmitEditing={submit}
      />
      {attempt.isError ? (
        <Notice text={attemptProblem(attempt.error)} />
      ) : (
        !online && (
          <Notice icon={CloudOffIcon} text="You're offline. This part needs a connection." />
        )
      )}
      <Button label={isNew ? 'Sign up' : 'Sign in'} busy={attempt.isPending} onPress={submit} />
      {children({
        email,
        unreachable: !online || (attempt.isError && isUnreachable(attempt.error)),
      })}
    </Column>
  )
}
