/** Asks for a sign-in when it has lapsed, and says when the account is gone. Nothing is cleared unasked. */
import type { ReactElement } from 'react'
import { useHomeState } from '../../store/homeStore'
import { useServices } from '../../store/services'
import { Button } from '../../ui/Button'
import { UserIcon } from '../../ui/icons'
import { Notice } from '../../ui/Notice'
import { useGo } from '../../ui/routes'

export function AccountAlert(): ReactElement | null {
  const go = useGo()
  const { accounts } = useServices()
  const gone = useHomeState((state) => state.syncPhase === 'accountGone')
  const lapsed = useHomeState((state) => state.signInLapsed)
  if (gone) {
    return (
      <Notice
        icon={UserIcon}
        text="This account has been deleted. What you see is only on this device."
      >
        <Button
          look="chip"
          label="Erase it here too"
          onPress={() => void accounts.getState().leave('deleted')}
        />
      </Notice>
    )
  }
  if (!lapsed) return null
  return (
    <Notice
      icon={UserIcon}
      text="Please sign in again so I can back things up. Everything here is safe."
    >
      <Button look="chip" label="Sign in" onPress={() => go.navigate('SignIn')} />
    </Notice>
  )
}
