import { describe, expect, jest, test } from '@jest/globals'
import { QUESTIONS } from '@sunpatch/core'
import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { recordsOnServer } from '../mocks/firebase'
import { phone } from '../mocks/phone'
import {
  newAnnouncements,
  changeNetwork,
  launch,
  relaunch,
  tap,
  type,
  wait,
  whileAway,
} from '../support/app'
import { addKitchenTask, fillInSignUp, heading, startFree } from '../support/journeys'

const MINUTE_MS = 60_000

describe('a newcomer', () => {
  test('goes from the questions through a first task, sign-up and the paywall to Today', async () => {
    await launch()
    for (const question of Object.values(QUESTIONS)) {
      expect(heading(question.asks)).toBeOnTheScreen()
      const [choice] = Object.values(question.choices)
      await tap(choice, 'many' in question ? 'checkbox' : 'radio')
      if ('many' in question) await tap('Next')
    }
    expect(screen.getByText('5:00')).toBeOnTheScreen()
    await tap('Done')
    await fillInSignUp()
    expect(heading('Sunpatch Premium')).toBeOnTheScreen()
    await tap('Not now')

    expect(heading('Add your first room')).toBeOnTheScreen()
    expect(recordsOnServer('session')).toMatchObject([{ kind: 'first' }])
    expect(recordsOnServer('answer')).toHaveLength(15)
  })
})

describe('Today', () => {
  test('Done gives a soft tap, and the room and the tick are there after a relaunch', async () => {
    await startFree()
    await changeNetwork('NONE')
    await addKitchenTask()
    await tap('Done')
    expect(phone.haptics).toEqual([
      Platform.OS === 'ios' ? 'impact: soft' : 'touch feedback: context-click',
    ])

    await relaunch()
    await tap('Rooms', 'tab')
    expect(screen.getByText('Kitchen')).toBeOnTheScreen()
    await tap('Momentum', 'tab')
    expect(screen.getByRole('checkbox', { name: /Feed the sourdough/ })).toBeChecked()
  })

  test('Done announces its message and the new card', async () => {
    await startFree()
    await addKitchenTask()
    await tap('Add steps')
    for (const step of ['Find the jar', 'Stir in the flour']) {
      await tap('Add step')
      await type('Step', step)
      await tap('Save')
    }
    await tap('Back')
    newAnnouncements()

    await tap('Done')
    const said = newAnnouncements()
    expect(said).toContain('Stir in the flour')
    // TalkBack reads the message from its live region, which iOS does not have.
    expect(said.includes('That counts.')).toBe(Platform.OS === 'ios')
  })

  test('a sheet hides the screen under it from a screen reader', async () => {
    const hiding =
      Platform.OS === 'ios'
        ? { accessibilityElementsHidden: true }
        : { importantForAccessibility: 'no-hide-descendants' }
    await startFree()
    await tap('Name my own')
    expect(screen.UNSAFE_getByProps({ role: 'main' }).props).toMatchObject(hiding)
    await tap('Close')
    expect(heading('Add your first room')).toBeOnTheScreen()
  })
})

describe('the five-minute reset', () => {
  async function startReset() {
    await startFree()
    await tap('Five-minute reset')
    await tap('Start')
  }

  test('keeps the screen awake only while its timer runs', async () => {
    await startReset()
    expect(phone.keptAwakeBy.size).toBe(1)
    await tap('Pause')
    expect(phone.keptAwakeBy.size).toBe(0)
    await tap('Resume')
    expect(phone.keptAwakeBy.size).toBe(1)

    for (let step = 0; step < 3; step += 1) await tap('Done')
    expect(heading('3 tiny things done')).toBeOnTheScreen()
    expect(phone.keptAwakeBy.size).toBe(0)
  })

  test('announces its end, even after a locked phone, and never its seconds', async () => {
    await startReset()
    newAnnouncements()
    await wait(MINUTE_MS)
    expect(screen.getByRole('timer', { name: '4 minutes left' })).toBeOnTheScreen()
    expect(newAnnouncements()).toEqual([])

    await whileAway(() => jest.setSystemTime(Date.now() + 4 * MINUTE_MS))
    expect(newAnnouncements()).toEqual([expect.stringContaining("That's the timer")])
    expect(phone.keptAwakeBy.size).toBe(0)
  })
})
