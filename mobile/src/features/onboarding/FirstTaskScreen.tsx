/** One tiny timed task before sign-up, within reach of where the user is. */
import { FIRST_TASKS, newRun, offerBuiltIn } from '@sunpatch/core'
import { useState, type ReactElement } from 'react'
import { moment } from '../../adapters/clock'
import { useActions, usePreferences } from '../../store/homeStore'
import { useGo } from '../../ui/routes'
import { RunView } from '../run/RunView'

const FIRST_TASK_MINUTES = 5

export function FirstTaskScreen(): ReactElement {
  const go = useGo()
  const { keep } = useActions()
  const { spot, reason } = usePreferences()
  const [draft] = useState(() =>
    newRun('first', [offerBuiltIn(FIRST_TASKS[spot][reason])], FIRST_TASK_MINUTES, moment()),
  )

  function moveOn(): void {
    keep('welcome', { stage: 'signUp', question: 0 })
    go.replace('SignUp')
  }

  return <RunView draft={draft} onEnded={moveOn} />
}
