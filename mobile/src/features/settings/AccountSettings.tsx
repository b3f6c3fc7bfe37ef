/** Sign out and delete account, or for someone who carried on offline, the way to an account. */
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useHomeState } from '../../store/homeStore'
import { useServices } from '../../store/services'
import { RowsCard, Section } from '../../ui/Card'
import { ConfirmDialog } from '../../ui/ConfirmDialog'
import { LogOutIcon, TrashIcon, UserIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { useGo } from '../../ui/routes'
import { showSnack } from '../../ui/Snack'

export function AccountSettings(): ReactElement {
  const go = useGo()
  const { account, accounts } = useServices()
  const unsynced = useHomeState(({ status }) => status.waiting > 0 || status.refused.length > 0)
  const [asking, setAsking] = useState(false)
  const signOut = useMutation({
    mutationFn: () => accounts.getState().leave('signedOut'),
    onError() {
      setAsking(false)
      showSnack("This device wouldn't save the sign-out. Free some space, then try again.")
    },
  })

  return (
    <Section label="Account">
      {account ? (
        <RowsCard>
          <ListRow icon={LogOutIcon} title="Sign out" onPress={() => setAsking(true)} />
          <ListRow
            caution
            opens
            icon={TrashIcon}
            title="Delete account"
            onPress={() => go.navigate('DeleteAccount')}
          />
        </RowsCard>
      ) : (
        <RowsCard>
          <ListRow
            opens
            icon={UserIcon}
            title="Create an account"
            detail="Everything here comes with you."
            onPress={() => go.navigate('SignUp')}
          />
        </RowsCard>
      )}
      {asking && (
        <ConfirmDialog
          title="Sign out?"
          text={
            unsynced
              ? 'Your latest changes are only on this device. They wait here safely until you sign in again.'
              : 'Everything is backed up, and will be there when you sign in again.'
          }
          confirm="Sign out"
          cancel="Stay signed in"
          onConfirm={signOut.mutate}
          onCancel={() => setAsking(false)}
        />
      )}
    </Section>
  )
}
