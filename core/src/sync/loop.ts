/** When to sync: at once, soon after a change, and ever more patiently while it fails. */
import type { CallServer } from '../ports/functions'
import { pullNextPage, pushBatch, reconsider } from './exchange'
import { DeviceReplica } from './replica'
import { retryDelay, shareNextTurn, takeTurns } from './timing'
import type { Device, Replica, SyncLoop, SyncPhase } from './types'

/** Counted from the first change, so that steady ticking cannot put a sync off for ever. */
const DEBOUNCE_MS = 1_000

const PHASE_BY_CODE = new Map<unknown, SyncPhase>([
  ['functions/unauthenticated', 'needsSignIn'],
  ['functions/permission-denied', 'needsSignIn'],
  ['functions/failed-precondition', 'accountGone'],
])

export function startSync(
  device: Device,
  replica: Replica,
  call: CallServer,
  onPhase: (phase: SyncPhase) => void,
): SyncLoop {
  const local = DeviceReplica.of(replica)
  const queueRound = shareNextTurn(takeTurns(), round)
  let phase: SyncPhase = 'idle'
  let failures = 0
  let stopped = false
  let cancelTimer: (() => void) | undefined

  const isActive = (): boolean => !stopped && !local.store.closed

  function enter(next: SyncPhase): void {
    if (next === phase) return
    phase = next
    onPhase(next)
  }

  function clearTimer(): void {
    cancelTimer?.()
    cancelTimer = undefined
  }

  function syncSoon(): void {
    if (!isActive() || phase !== 'idle' || cancelTimer) return
    const { waiting, pulledOnce } = local.status()
    if (waiting === 0 && pulledOnce) return
    cancelTimer = device.after(DEBOUNCE_MS, () => void queueRound('syncing'))
  }

  async function exchange(): Promise<SyncPhase> {
    try {
      while (isActive() && (await pushBatch(device, local, call)));
      while (isActive() && (await pullNextPage(device, local, call)));
      return 'idle'
    } catch (error) {
      return PHASE_BY_CODE.get((error as { code?: unknown } | undefined)?.code) ?? 'unreachable'
    }
  }

  async function round(shownAs?: SyncPhase): Promise<void> {
    clearTimer()
    if (shownAs && isActive()) enter(shownAs)
    const outcome = await exchange()
    if (!isActive()) return
    clearTimer()
    failures = outcome === 'idle' ? 0 : failures + 1
    if (outcome === 'unreachable' || outcome === 'needsSignIn') {
      // A retry keeps the phase, so that a notice about it does not flicker.
      cancelTimer = device.after(retryDelay(failures, device.random()), () => void queueRound())
    }
    enter(outcome)
    syncSoon()
  }

  reconsider(local)
  const unsubscribe = local.subscribe(syncSoon)
  void queueRound('syncing')
  return {
    syncNow: () => queueRound('syncing'),
    stop() {
      stopped = true
      clearTimer()
      unsubscribe()
    },
  }
}
