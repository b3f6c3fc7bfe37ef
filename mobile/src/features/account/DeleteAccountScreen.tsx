/** Confirms the password, has the server erase everything, then erases this device's copy. */
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useOnline } from '../../adapters/network'
import { useHomeState } from '../../store/homeStore'
import { useServices } from '../../store/services'
import { Button } from '../../ui/Button'
import { BackBar } from '../../ui/Headers'
import { CloudOffIcon, TrashIcon } from '../../ui/icons'
import { Notice } from '../../ui/Notice'
import { useGo } from '../../ui/routes'
import { Screen } from '../../ui/Screen'
import { Words } from '../../ui/Words'
import { PasswordField } from './AccountFields'
import { attemptProblem, passwordProblem } from './problems'

const CUT_SHORT = 'The connection dropped before everything was erased. Try again to finish.'

export function DeleteAccountScreen(): ReactElement {
  const go = useGo()
  const { account, accounts, loadBackend } = useServices()
  const premium = useHomeState((state) => state.premium)
  const online = useOnline()
  const [password, setPassword] = useState('')
  const [problem, setProblem] = useState<string>()
  const [confirmed, setConfirmed] = useState(false)
  const deletion = useMutation({
    async mutationFn() {
      if (!account) return
      const backend = await loadBackend()
      // A second try skips this, since the first may have removed the sign-in already.
      if (!confirmed) await backend.signIn(account.email, password)
      setConfirmed(true)
      await backend.call('deleteAccount', { userId: account.id })
      await backend.deleteSignIn()
      await accounts.getState().leave('deleted')
    },
  })

  function submit(): void {
    const found = passwordProblem(password, false)
    setProblem(found)
    if (!found && !deletion.isPending) deletion.mutate()
  }

  return (
    <Screen header={<BackBar title="Delete account" />}>
      <Words as="step" role="heading" aria-level={2}>
        This erases everything
      </Words>
      <Words tone="quiet">
        The rooms, tasks, hearts and answers of {account?.email} go from the server and from this
        device, for good. You can export them in Settings first.
      </Words>
      {premium && (
        <Notice text="Deleting does not stop your subscription. Cancel it in the store where you bought it." />
      )}
      <PasswordField value={password} onChangeText={setPassword} problem={problem} />
      {!online && (
        <Notice icon={CloudOffIcon} text="You're offline. Deleting needs a connection." />
      )}
      {deletion.isError && <Notice text={confirmed ? CUT_SHORT : attemptProblem(deletion.error)} />}
      <Button
        look="caution"
        icon={TrashIcon}
        label="Delete my account"
        busy={deletion.isPending}
        disabled={!online}
        onPress={submit}
      />
      <Button look="link" label="Keep my account" disabled={confirmed} onPress={go.goBack} />
    </Screen>
  )
}
