/** Suggestions that are added in one tap. Under a label they line up left; without one, centered. */
import type { ReactElement } from 'react'
import { Button } from './Button'
import { Section } from './Card'
import { PlusIcon } from './icons'
import { Row } from './Layout'

interface Props<T> {
  label?: string
  ideas: readonly T[]
  onAdd(idea: T): void
}

export function IdeaChips<T extends { title: string }>({
  label,
  ideas,
  onAdd,
}: Props<T>): ReactElement | null {
  if (ideas.length === 0) return null
  const chips = (
    <Row wrap centered={!label}>
      {ideas.map((idea) => (
        <Button
          key={idea.title}
          look="chip"
          icon={PlusIcon}
          label={idea.title}
          onPress={() => onAdd(idea)}
        />
      ))}
    </Row>
  )
  return label ? <Section label={label}>{chips}</Section> : chips
}
