/** The top of Task detail: its title, its state, and what is good enough. */
import { goodEnoughFor, TEXT_LIMITS, type TaskProgress } from '@sunpatch/core'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useActions, useHomeState } from '../../store/homeStore'
import { Announced } from '../../ui/Announced'
import { IconButton } from '../../ui/IconButton'
import { CheckIcon, PencilIcon, RepeatIcon } from '../../ui/icons'
import { Column, Row } from '../../ui/Layout'
import { Pill } from '../../ui/Pill'
import { RenameSheet } from '../../ui/RenameSheet'
import { space } from '../../ui/theme'
import { Words } from '../../ui/Words'
import { comesBackWords, STATUS_WORDS, stepsDoneWords } from './taskWords'

export function TaskSummary({ progress }: { progress: TaskProgress }): ReactElement {
  const { renameTask } = useActions()
  const today = useHomeState((state) => state.today)
  const [renaming, setRenaming] = useState(false)
  const { task, status, steps } = progress
  const done = status === 'done'
  const goodEnough = goodEnoughFor(task)
  const comesBack = done && comesBackWords(progress, today)

  return (
    <Column gap="s" style={styles.summary}>
      <Row style={styles.title}>
        <Words as="title" role="heading" aria-level={2}>
          {task.title}
        </Words>
        <IconButton
          icon={PencilIcon}
          tone="quiet"
          spoken="Rename task"
          onPress={() => setRenaming(true)}
        />
      </Row>
      <Announced text={STATUS_WORDS[status]}>
        <Row wrap>
          <Pill sunny={done} icon={done ? CheckIcon : undefined} label={STATUS_WORDS[status]} />
          {steps.length > 0 && <Pill label={stepsDoneWords(progress)} />}
          {comesBack ? <Pill icon={RepeatIcon} label={comesBack} /> : null}
        </Row>
      </Announced>
      {goodEnough ? <Words tone="quiet">Good enough when {goodEnough}.</Words> : null}
      {renaming && (
        <RenameSheet
          title="Rename task"
          label="Task name"
          name={task.title}
          limit={TEXT_LIMITS.task}
          onSave={(title) => renameTask(progress, title)}
          onClose={() => setRenaming(false)}
        />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  summary: { marginBottom: space.l },
  title: { justifyContent: 'space-between' },
})
