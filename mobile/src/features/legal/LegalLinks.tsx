/** The way to the terms and the privacy page. */
import type { ReactElement, ReactNode } from 'react'
import { Button } from '../../ui/Button'
import { Row } from '../../ui/Layout'
import { useGo } from '../../ui/routes'

export function LegalLinks({ children }: { children?: ReactNode }): ReactElement {
  const go = useGo()
  return (
    <Row centered wrap>
      {children}
      <Button look="quiet" label="Terms" onPress={() => go.navigate('Terms')} />
      <Button look="quiet" label="Privacy" onPress={() => go.navigate('Privacy')} />
    </Row>
  )
}
