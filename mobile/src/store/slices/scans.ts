import { newTask, type StepDraft, type Task } from '@sunpatch/core'
import { moment } from '../../adapters/clock'
import type { GetBase } from './base'

export interface ScanResult {
  startHere: string
  steps: readonly StepDraft[]
}

export interface ScansSlice {
  saveScan(roomId: string, title: string, result: ScanResult): Task
}

export function scansSlice(get: GetBase): ScansSlice {
  return {
    saveScan(roomId, title, { startHere, steps }) {
      const now = moment()
      const { task, changes } = newTask(roomId, { title, source: 'scan', steps }, now)
      const scan = {
        id: now.newId(),
        roomId,
        createdAt: now.at,
        startHere,
        steps: steps.map((step) => step.text),
      }
      get().write([...changes, { kind: 'scan', data: scan }])
      return task
    },
  }
}
