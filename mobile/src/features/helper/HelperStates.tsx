/** What every AI feature shows before its first call, while it waits, and when it falls back. */
import type { ReactElement } from 'react'
import { useHomeState } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { CalmCard } from '../../ui/CalmCard'
import { Icon } from '../../ui/Icon'
import { ShieldIcon } from '../../ui/icons'
import { Row } from '../../ui/Layout'
import { Notice } from '../../ui/Notice'
import { Words } from '../../ui/Words'

const WHAT_IS_SENT = {
  steps: 'Your room names and open steps go to an AI helper. Photos are never kept.',
  task: 'Break it down sends the task and its room to an AI helper. Photos are never kept.',
  photo: 'Your photo goes once to an AI helper. Photos are never kept.',
}

/** A photo is personal enough to say it every time. */
export function HelperPrivacy({
  sends,
}: {
  sends: keyof typeof WHAT_IS_SENT
}): ReactElement | null {
  const firstTime = useHomeState(({ premium, notes }) => premium && !notes.usedHelper)
  if (!firstTime && sends !== 'photo') return null
  return (
    <Row>
      <Icon shape={ShieldIcon} tone="quiet" size={18} />
      <Words as="note">{WHAT_IS_SENT[sends]}</Words>
    </Row>
  )
}

export function HelperWaiting({ title, onSkip }: { title: string; onSkip(): void }): ReactElement {
  return (
    <CalmCard waiting title={title} text="A good moment to let your shoulders drop.">
      <Button look="link" label="Use a simple list instead" onPress={onSkip} />
    </CalmCard>
  )
}

export function HelperUnreachable(): ReactElement {
  return <Notice text="Couldn't reach the helper — here's a simple start" />
}
