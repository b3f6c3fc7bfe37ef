/** A task in Room detail, with the one action that suits its state. */
import type { Task, TaskProgress } from '@sunpatch/core'
import { memo, type ReactElement } from 'react'
import { useActions, useHomeState } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { ListRow } from '../../ui/ListRow'
import { Pill } from '../../ui/Pill'
import { useGo } from '../../ui/routes'
import { BreakdownButton } from './BreakdownButton'
import { comesBackWords, stepsDoneWords } from './taskWords'

interface Props {
  progress: TaskProgress
  onBreakDown(task: Task): void
}

export const TaskRow = memo(function TaskRow({ progress, onBreakDown }: Props): ReactElement {
  const go = useGo()
  const { doAgain, setArchived } = useActions()
  const today = useHomeState((state) => state.today)
  const { task, status, openSteps } = progress
  const row = { title: task.title, onPress: () => go.navigate('Task', { taskId: task.id }) }
  const chip = (label: string, onPress: () => void): ReactElement => (
    <Button
      look="quiet"
      limited
      label={label}
      spoken={`${label}: ${task.title}`}
      onPress={onPress}
    />
  )

  if (status === 'archived')
    return <ListRow {...row} beside={chip('Bring back', () => setArchived([task], false))} />
  if (status === 'done') {
    return (
      <ListRow
        {...row}
        detail={comesBackWords(progress, today) ?? 'Done'}
        beside={chip('Do again', () => doAgain(progress))}
      />
    )
  }
  const [next] = openSteps
  return (
    <ListRow
      {...row}
      detail={next ? `Next: ${next.text}` : 'No steps yet'}
      afterTitle={next && <Pill label={stepsDoneWords(progress)} />}
      beside={<BreakdownButton title={task.title} onPress={() => onBreakDown(task)} />}
    />
  )
})
