/** Picks a time of day by tapping, with nothing to type. */
import { useState, type ReactElement } from 'react'
import { Button } from '../../ui/Button'
import { Choices } from '../../ui/Choices'
import { Sheet } from '../../ui/Sheet'
import { clockWords } from '../../ui/wording'

interface Props {
  title: string
  /** HH:MM */
  time: string
  onSave(time: string): void
  onClose(): void
}

const HOURS = Array.from({ length: 12 }, (_, index) => ({
  value: (index + 1) % 12,
  label: String(index + 1),
}))
const MINUTES = ['00', '15', '30', '45'].map((value) => ({ value, label: `:${value}` }))
const HALVES = [
  { value: 0, label: 'AM' },
  { value: 12, label: 'PM' },
]

export function TimeSheet({ title, time, onSave, onClose }: Props): ReactElement {
  const [hour, setHour] = useState(Number(time.slice(0, 2)) % 12)
  const [half, setHalf] = useState(time < '12:00' ? 0 : 12)
  const [minute, setMinute] = useState(time.slice(3))
  const picked = `${String(half + hour).padStart(2, '0')}:${minute}`

  function save(): void {
    onSave(picked)
    onClose()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Choices label="Hour" perRow={4} options={HOURS} chosen={hour} onChoose={setHour} />
      <Choices label="Minute" perRow={4} options={MINUTES} chosen={minute} onChoose={setMinute} />
      <Choices
        label="Half of the day"
        perRow={2}
        options={HALVES}
        chosen={half}
        onChoose={setHalf}
      />
      <Button label={`Set to ${clockWords(picked)}`} onPress={save} />
    </Sheet>
  )
}
