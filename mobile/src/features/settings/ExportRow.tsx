/** Hands over everything that the user has stored, as one JSON file. */
import { exportHome } from '@sunpatch/core'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { moment, timezone } from '../../adapters/clock'
import { shareJson } from '../../adapters/sharing'
import { useHomeStore } from '../../store/homeStore'
import { useServices } from '../../store/services'
import { DownloadIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { showSnack } from '../../ui/Snack'

export function ExportRow(): ReactElement {
  const { account } = useServices()
  const store = useHomeStore()
  const exporting = useMutation({
    mutationFn() {
      const { home, notes } = store.getState()
      const now = moment()
      const owner = {
        id: null,
        email: null,
        ...account,
        timezone: timezone(),
        entitlement: notes.premium?.entitlement ?? null,
      }
      return shareJson(exportHome(home, owner, now), `sunpatch-${now.date}`, 'My Sunpatch data')
    },
    onError: () => showSnack("The file couldn't be made. Your things are safe, so try again."),
  })
  return (
    <ListRow
      icon={DownloadIcon}
      title="Export my data"
      detail="Everything, in one file."
      disabled={exporting.isPending}
      onPress={exporting.mutate}
    />
  )
}
