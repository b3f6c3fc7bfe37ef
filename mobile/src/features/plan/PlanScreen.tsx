/** Plan my day: energy and time go in, and an ordered plan comes out. */
import {
  helperPlan,
  offersLeftIn,
  PLAN_MINUTES,
  planOf,
  planShortlist,
  rulePlan,
  totalMinutes,
  type Energy,
  type PlanWish,
  type StepDraft,
} from '@sunpatch/core'
import { useState, type ReactElement } from 'react'
import { useActions, useHome, useHomeState, usePreferences } from '../../store/homeStore'
import { passedToday } from '../../store/slices/today'
import { Button } from '../../ui/Button'
import { CalmCard } from '../../ui/CalmCard'
import { Choices } from '../../ui/Choices'
import { Bar } from '../../ui/Headers'
import { PlayIcon, SparklesIcon } from '../../ui/icons'
import { Screen } from '../../ui/Screen'
import { minuteChoices } from '../../ui/wording'
import { HelperPrivacy, HelperUnreachable, HelperWaiting } from '../helper/HelperStates'
import { useHelper } from '../helper/useHelper'
import { useHelperAction } from '../premium/usePremiumAction'
import { OfferList } from '../run/OfferList'
import { useStartRun } from '../run/useStartRun'

const ENERGY_CHOICES: { value: Energy; label: string }[] = [
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
]

const PROMISES: Record<Energy, string> = {
  low: 'Three short steps at most. That is a whole plan.',
  medium: 'A steady handful, with nothing over ten minutes.',
  high: 'As much as fits, and no more than that.',
}

export function PlanScreen(): ReactElement {
  const { savePlan, startPlan } = useActions()
  const { home, today } = useHome()
  const preferences = usePreferences()
  const passed = useHomeState(passedToday)
  const plan = planOf(home, today)
  const [{ energy, minutes }, setSize] = useState({
    energy: plan?.energy ?? preferences.energy,
    minutes: plan?.minutes ?? preferences.planMinutes,
  })
  const [fellBack, setFellBack] = useState(false)
  const helper = useHelper('aiPlan')
  const startRun = useStartRun('plan')
  const wish: PlanWish = { ...preferences, today, passed, energy, minutes }
  const offers =
    plan?.energy === energy && plan.minutes === minutes && !helper.waiting
      ? offersLeftIn(home, plan)
      : []

  function keepPlan(answer: readonly StepDraft[]): boolean {
    const helped = helperPlan(home, wish, answer)
    savePlan(helped.length > 0 ? helped : rulePlan(home, wish), energy, minutes)
    return helped.length > 0
  }

  const make = useHelperAction(() => {
    setFellBack(false)
    helper.ask({ ...planShortlist(home, wish), energy, minutes }, (answer) =>
      setFellBack(!keepPlan(answer?.steps ?? [])),
    )
  })

  /** An answer on its way was for the earlier choice. */
  function choose(size: Partial<Pick<PlanWish, 'energy' | 'minutes'>>): void {
    helper.stopWaiting()
    setSize({ energy, minutes, ...size })
  }

  function skipHelper(): void {
    helper.stopWaiting()
    keepPlan([])
  }

  function start(): void {
    if (plan) startPlan(plan)
    startRun(offers, totalMinutes(offers))
  }

  return (
    <Screen
      header={<Bar title="Plan my day" />}
      footer={
        offers.length > 0 ? (
          <Button icon={PlayIcon} label="Start" onPress={start} />
        ) : (
          <Button icon={SparklesIcon} label="Make my plan" busy={helper.waiting} {...make} />
        )
      }
    >
      <Choices
        label="Energy right now"
        perRow={3}
        options={ENERGY_CHOICES}
        chosen={energy}
        onChoose={(chosen) => choose({ energy: chosen })}
      />
      <Choices
        label="Time you have"
        perRow={4}
        options={minuteChoices(PLAN_MINUTES)}
        chosen={minutes}
        onChoose={(chosen) => choose({ minutes: chosen })}
      />
      {helper.waiting ? (
        <HelperWaiting title="Making your plan" onSkip={skipHelper} />
      ) : offers.length === 0 ? (
        <CalmCard title="Sized for today" text={PROMISES[energy]} />
      ) : (
        <>
          {fellBack && <HelperUnreachable />}
          <OfferList offers={offers} />
          <Button look="link" label="Make another" {...make} />
        </>
      )}
      <HelperPrivacy sends="steps" />
    </Screen>
  )
}
