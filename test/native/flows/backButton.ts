import { describe, expect, jest, test } from '@jest/globals'
import { QUESTIONS } from '@sunpatch/core'
import { screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { launch, pressBack, relaunch, tap, type, wait } from '../support/app'
import { heading, startFree } from '../support/journeys'

const exitApp = jest.spyOn(BackHandler, 'exitApp')

async function openAddRoom() {
  await startFree()
  await tap('Rooms', 'tab')
  await tap('Add room')
}

describe('the back button', () => {
  test('closes a sheet and stays on its screen', async () => {
    await openAddRoom()
    expect(heading('Add a room')).toBeOnTheScreen()
    await pressBack()
    expect(screen.queryByText('Add a room')).not.toBeOnTheScreen()
    expect(heading('Rooms')).toBeOnTheScreen()
  })

  test('asks before dropping typed text, and a second press keeps it', async () => {
    await openAddRoom()
    await type('Room name', 'Attic')
    await pressBack()
    expect(heading('Leave without saving?')).toBeOnTheScreen()
    await pressBack()
    expect(screen.queryByText('Leave without saving?')).not.toBeOnTheScreen()
    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Attic')

    await pressBack()
    await tap('Discard')
    expect(heading('Add your first room')).toBeOnTheScreen()
  })

  test('steps back through the questions, and leaves the app only from the first', async () => {
    await launch()
    await tap(QUESTIONS.reason.choices.guests, 'radio')
    await tap('Skip')
    await pressBack()
    expect(heading(QUESTIONS.obstacle.asks)).toBeOnTheScreen()
    await pressBack()
    expect(screen.getByRole('radio', { name: QUESTIONS.reason.choices.guests })).toBeChecked()
    expect(exitApp).not.toHaveBeenCalled()
    await pressBack()
    expect(exitApp).toHaveBeenCalledTimes(1)
  })

  test('leaves a run going, with its timer and its ticks', async () => {
    function expectRunAsLeft() {
      expect(screen.getByRole('timer', { name: '4 minutes left' })).toBeOnTheScreen()
      expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1)
    }
    await startFree()
    await tap('Five-minute reset')
    await tap('Start')
    await tap('Done')
    await pressBack()
    await wait(60_000)
    await tap(/Pick up where you were/)
    expectRunAsLeft()

    await pressBack()
    await pressBack()
    expect(exitApp).toHaveBeenCalledTimes(1)
    await relaunch()
    expectRunAsLeft()
  })

  test('does not lose the first task, though it leaves the app', async () => {
    await launch()
    await tap('I need to start now')
    await tap('Start')
    await wait(60_000)
    await pressBack()
    await relaunch()
    expect(screen.getByRole('timer', { name: '4 minutes left' })).toBeOnTheScreen()
  })
})
