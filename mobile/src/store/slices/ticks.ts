import {
  freeSession,
  offerStep,
  runSession,
  tickOffer,
  undoTick,
  untickStep,
  type Change,
  type Offer,
  type Run,
  type Step,
} from '@sunpatch/core'
import { moment } from '../../adapters/clock'
import { softTap } from '../../adapters/haptics'
import type { GetBase } from './base'

export interface TicksSlice {
  /** Returns the tick's id, or nothing if the step was already done. */
  tick(offer: Offer, run?: Run): string | undefined
  tickStep(step: Step): void
  untick(step: Step): void
  /** Returns the way to put the tick back. */
  undoTick(tickId: string): () => void
}

export function ticksSlice(get: GetBase): TicksSlice {
  function deviceId(): string {
    const { notes, keep } = get()
    const id = notes.deviceId ?? moment().newId()
    if (!notes.deviceId) keep('deviceId', id)
    return id
  }

  function tick(offer: Offer, run?: Run): string | undefined {
    const { home, write } = get()
    const now = moment()
    const session = run ? runSession(home, run, now) : freeSession(home, deviceId(), now)
    const ticked = tickOffer(home, offer, session, now)
    if (!ticked) return undefined
    write(ticked.changes)
    softTap()
    return ticked.tickId
  }

  return {
    tick,
    tickStep: (step) => void tick(offerStep(get().home, step)),
    untick: (step) => get().write(untickStep(get().home, step, moment())),
    undoTick(tickId) {
      const { home, write } = get()
      const changes = undoTick(home, tickId, moment())
      const before = changes.map(
        ({ kind, data }) => ({ kind, data: home.get(kind, data.id) }) as Change,
      )
      write(changes)
      return () => write(before)
    },
  }
}
