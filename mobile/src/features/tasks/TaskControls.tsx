/** The end of Task detail: more steps, when it comes back, putting it away and deleting it. */
import { stepsLeft, type TaskProgress } from '@sunpatch/core'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useActions } from '../../store/homeStore'
import { Button } from '../../ui/Button'
import { RowsCard } from '../../ui/Card'
import { Choices } from '../../ui/Choices'
import {
  ArchiveIcon,
  ArchiveRestoreIcon,
  CheckIcon,
  PlusIcon,
  RotateCcwIcon,
  SparklesIcon,
  TrashIcon,
} from '../../ui/icons'
import { Column } from '../../ui/Layout'
import { ListRow } from '../../ui/ListRow'
import { showFollowingSnack } from '../../ui/Snack'
import { space } from '../../ui/theme'
import { Words } from '../../ui/Words'
import { HelperPrivacy } from '../helper/HelperStates'
import { useHelperAction } from '../premium/usePremiumAction'
import { BreakdownSheet } from './BreakdownSheet'
import { LibraryMatches } from './LibraryMatches'
import { RHYTHMS } from './taskWords'

interface Props {
  progress: TaskProgress
  onAddStep(): void
}

export function TaskControls({ progress, onAddStep }: Props): ReactElement {
  const actions = useActions()
  const [breakingDown, setBreakingDown] = useState(false)
  const breakDown = useHelperAction(() => setBreakingDown(true))
  const { task, status, steps } = progress

  function remove(): void {
    const removalId = actions.removeTask(task)
    showFollowingSnack(`Deleted ${task.title}`, () => actions.restore(removalId))
  }

  return (
    <Column style={steps.length > 0 && styles.underSteps}>
      {steps.length === 0 && (
        <>
          <Words tone="quiet">
            No steps yet. What is the very first thing your hands would do?
          </Words>
          <LibraryMatches
            label="Or borrow the steps of"
            text={task.title}
            onChoose={(match) => actions.replaceOpenSteps(progress, match.steps)}
          />
        </>
      )}
      {status === 'done' && (
        <Button icon={RotateCcwIcon} label="Do again" onPress={() => actions.doAgain(progress)} />
      )}
      <Button
        look={steps.length === 0 ? 'filled' : 'soft'}
        icon={PlusIcon}
        label="Add step"
        onPress={onAddStep}
      />
      {steps.length === 0 && (
        <Button
          look="soft"
          icon={CheckIcon}
          label="I already did it"
          onPress={() => stepsLeft(progress).forEach(actions.tickStep)}
        />
      )}
      <Button look="link" icon={SparklesIcon} label="Break it down" {...breakDown} />
      <HelperPrivacy sends="task" />
      <Choices
        label="Comes back"
        options={RHYTHMS}
        chosen={task.repeatDays}
        onChoose={(days) => actions.setRepeat(progress, days)}
      />
      <RowsCard>
        <ListRow
          icon={task.archived ? ArchiveRestoreIcon : ArchiveIcon}
          title={task.archived ? 'Bring back' : 'Put away for now'}
          onPress={() => actions.setArchived([task], !task.archived)}
        />
        <ListRow caution icon={TrashIcon} title="Delete task" onPress={remove} />
      </RowsCard>
      {breakingDown && <BreakdownSheet task={task} onClose={() => setBreakingDown(false)} />}
    </Column>
  )
}

const styles = StyleSheet.create({ underSteps: { marginTop: space.m } })
