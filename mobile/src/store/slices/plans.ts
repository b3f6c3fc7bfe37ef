import { newPlan, type Energy, type Offer, type Plan } from '@sunpatch/core'
import { moment } from '../../adapters/clock'
import type { GetBase } from './base'

export interface PlansSlice {
  savePlan(offers: readonly Offer[], energy: Energy, minutes: number): void
  startPlan(plan: Plan): void
}

export function plansSlice(get: GetBase): PlansSlice {
  return {
    savePlan: (offers, energy, minutes) =>
      get().write([{ kind: 'plan', data: newPlan(offers, energy, minutes, moment()) }]),
    startPlan: (plan) => get().write([{ kind: 'plan', data: { ...plan, startedAt: moment().at } }]),
  }
}
