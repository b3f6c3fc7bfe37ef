/** Task detail: a checklist of steps to tick, reorder, edit, add and delete. */
import { isKept, progressOf, type Step, type TaskProgress } from '@sunpatch/core'
import { useState, type ReactElement } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import ReorderableList from 'react-native-reorderable-list'
import { useActions, useHomeState } from '../../store/homeStore'
import { CardSlice } from '../../ui/Card'
import { BackBar } from '../../ui/Headers'
import type { ScreenProps } from '../../ui/routes'
import { LIST_PADDING, Screen } from '../../ui/Screen'
import { useLeaveWhenRemoved } from '../../ui/useLeaveWhenRemoved'
import { StepRow } from './StepRow'
import { StepSheet } from './StepSheet'
import { TaskControls } from './TaskControls'
import { TaskSummary } from './TaskSummary'

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactElement | undefined {
  const progress = useHomeState(({ home, today }) => {
    const task = home.get('task', route.params.taskId)
    return task && progressOf(home, task, today)
  })
  useLeaveWhenRemoved(!progress || !isKept(progress.task))
  return progress && <TaskDetail progress={progress} />
}

function TaskDetail({ progress }: { progress: TaskProgress }): ReactElement {
  const { moveStep } = useActions()
  const { task, steps, openSteps } = progress
  const roomName = useHomeState(({ home }) => home.get('room', task.roomId)?.name ?? 'Task')
  // The list's own gesture would also take iOS's swipe back.
  const [pan] = useState(() => Gesture.Pan().activeOffsetX([-20, 20]).activeOffsetY([0, 0]))
  const [editing, setEditing] = useState<Step | 'new'>()

  return (
    <Screen list header={<BackBar title={roomName} />}>
      <ReorderableList
        data={steps}
        panGesture={pan}
        keyExtractor={(step) => step.id}
        onReorder={({ from, to }) => moveStep(progress, from, to)}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={<TaskSummary progress={progress} />}
        ListFooterComponent={
          <TaskControls progress={progress} onAddStep={() => setEditing('new')} />
        }
        renderItem={({ item, index }) => (
          <CardSlice index={index} count={steps.length}>
            <StepRow step={item} done={!openSteps.includes(item)} onEdit={setEditing} />
          </CardSlice>
        )}
      />
      {editing && (
        <StepSheet
          progress={progress}
          stepId={editing === 'new' ? undefined : editing.id}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  )
}
