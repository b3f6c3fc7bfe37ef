import {
  appendSteps,
  editStep,
  moveStep,
  removeSteps,
  replaceOpenSteps,
  type Step,
  type StepDraft,
  type TaskProgress,
} from '@sunpatch/core'
import { moment } from '../../adapters/clock'
import type { GetBase } from './base'

export interface StepsSlice {
  addStep(progress: TaskProgress, draft: StepDraft): void
  editStep(step: Step, draft: StepDraft): void
  moveStep(progress: TaskProgress, from: number, to: number): void
  removeStep(step: Step): string
  replaceOpenSteps(progress: TaskProgress, drafts: readonly StepDraft[]): void
}

export function stepsSlice(get: GetBase): StepsSlice {
  return {
    addStep: (progress, draft) => get().write(appendSteps(progress, [draft], moment())),
    editStep: (step, draft) => get().write(editStep(step, draft)),
    moveStep: ({ steps }, from, to) => get().write(moveStep(steps, from, to)),
    removeStep(step) {
      const { id, changes } = removeSteps([step], moment())
      get().write(changes)
      return id
    },
    replaceOpenSteps: (progress, drafts) =>
      get().write(replaceOpenSteps(progress, drafts, moment())),
  }
}
