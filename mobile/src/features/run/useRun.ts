/** A run on screen. It is only a draft, and records nothing, until Start or the first tick. */
import {
  addFiveMinutes,
  finishedOffers,
  msLeft,
  pauseTimer,
  startTimer,
  type Offer,
  type Run,
  type Timer,
} from '@sunpatch/core'
import { useEffect, useEffectEvent, useMemo, useState } from 'react'
import { moment, useClock } from '../../adapters/clock'
import { useActions, useHome, useHomeState } from '../../store/homeStore'

export interface RunControl {
  run: Run
  begun: boolean
  /** The tick that finished each offer, by offer id. */
  finished: Map<string, string>
  /** The offers that are still to do, in order. */
  left: Offer[]
  timeIsUp: boolean
  /** Everything is done, the time is up, or the user has stopped. */
  over: boolean
  change(fields: Partial<Run>): void
  moveTimer(move: (timer: Timer, now: number) => Timer, fields?: Partial<Run>): void
  tick(offer: Offer): string | undefined
  toggle(offer: Offer): void
  stop(): void
  /** Goes on after a stop, or with five more minutes after the timer. */
  goOn(): void
  end(): void
}

export function useRun(draft: Run, onEnded: () => void): RunControl {
  const actions = useActions()
  const { home, today } = useHome()
  const kept = useHomeState(({ notes }) => (notes.run?.id === draft.id ? notes.run : undefined))
  const [local, setLocal] = useState({ run: kept ?? draft, begun: kept !== undefined })
  const [stopped, setStopped] = useState(false)
  const { run, begun } = local
  const finished = useMemo(() => finishedOffers(home, run, today), [home, run, today])
  const left = run.offers.filter(({ id }) => !finished.has(id))
  const timeIsUp = useClock((now) => run.timer !== undefined && msLeft(run.timer, now) === 0)

  // The store ends a run too, when it has been forgotten or another has begun.
  const ended = begun && !kept
  const leave = useEffectEvent(onEnded)
  useEffect(() => {
    if (ended) leave()
  }, [ended])

  function begin(next: Run): void {
    actions.keepRun(next)
    setLocal({ run: next, begun: true })
  }

  function moveTimer(move: (timer: Timer, now: number) => Timer, fields?: Partial<Run>): void {
    begin({ ...run, ...fields, timer: run.timer && move(run.timer, moment().at) })
  }

  function tick(offer: Offer): string | undefined {
    if (left.every(({ id }) => id === offer.id)) moveTimer(pauseTimer)
    else begin(run)
    return actions.tick(offer, run)
  }

  return {
    run,
    begun,
    finished,
    left,
    timeIsUp,
    over: left.length === 0 || timeIsUp || stopped,
    change: (fields) =>
      begun ? begin({ ...run, ...fields }) : setLocal({ run: { ...run, ...fields }, begun }),
    moveTimer,
    tick,
    toggle(offer) {
      const tickId = finished.get(offer.id)
      if (tickId) actions.undoTick(tickId)
      else tick(offer)
    },
    stop() {
      moveTimer(pauseTimer)
      setStopped(true)
    },
    goOn() {
      moveTimer((timer, now) =>
        timer.started ? startTimer(timeIsUp ? addFiveMinutes(timer, now) : timer, now) : timer,
      )
      setStopped(false)
    },
    end() {
      actions.endRun(run.id)
      setLocal({ run, begun: true })
    },
  }
}
