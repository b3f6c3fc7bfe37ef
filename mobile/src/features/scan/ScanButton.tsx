/** The way to Scan my mess. */
import type { ReactElement } from 'react'
import { Button } from '../../ui/Button'
import { CameraIcon } from '../../ui/icons'
import { useGo } from '../../ui/routes'
import { useHelperAction } from '../premium/usePremiumAction'

export function ScanButton({ roomId }: { roomId?: string }): ReactElement {
  const go = useGo()
  const scan = useHelperAction(() => go.navigate('Scan', { roomId }))
  return <Button look="soft" icon={CameraIcon} label="Scan my mess" {...scan} />
}
