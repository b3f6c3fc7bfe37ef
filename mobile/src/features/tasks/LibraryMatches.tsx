/** The library's tasks that fit some typed words. */
import { searchLibrary, totalMinutes, type LibraryTask } from '@sunpatch/core'
import { useMemo, type ReactElement } from 'react'
import { RowsCard, Section } from '../../ui/Card'
import { PlusIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { counted } from '../../ui/wording'

interface Props {
  label: string
  text: string
  onChoose(task: LibraryTask): void
}

const MATCHES_SHOWN = 3

export function LibraryMatches({ label, text, onChoose }: Props): ReactElement | null {
  const matches = useMemo(() => searchLibrary(text).slice(0, MATCHES_SHOWN), [text])
  if (matches.length === 0) return null
  return (
    <Section label={label}>
      <RowsCard>
        {matches.map((task, place) => (
          <ListRow
            // By place, so that a key press changes words and builds no rows.
            key={place}
            icon={PlusIcon}
            title={task.title}
            detail={`${counted(task.steps.length, 'step')} · ${totalMinutes(task.steps)} min`}
            onPress={() => onChoose(task)}
          />
        ))}
      </RowsCard>
    </Section>
  )
}
