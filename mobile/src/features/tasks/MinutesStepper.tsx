/** A step's minutes. */
import { MAX_STEP_MINUTES } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { Stepper } from '../../ui/Stepper'

export function MinutesStepper({
  minutes,
  onChange,
}: {
  minutes: number
  onChange(minutes: number): void
}): ReactElement {
  return (
    <Stepper
      value={minutes}
      most={MAX_STEP_MINUTES}
      shown={`${minutes} min`}
      less="Fewer minutes"
      more="More minutes"
      onChange={onChange}
    />
  )
}
