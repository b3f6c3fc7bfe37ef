// On a phone a sheet renders through a portal, outside its screen's contexts. A browser's does not.
import { describe, expect, test } from '@jest/globals'
import { tap } from '../support/app'
import { addKitchenTask, heading, startPremium } from '../support/journeys'

async function visit(button: string | RegExp, title: string | RegExp, leaveBy?: string) {
  await tap(button)
  expect(heading(title)).toBeOnTheScreen()
  if (leaveBy) await tap(leaveBy)
}

describe('the other screens and sheets render', () => {
  test('from Today and Rooms', async () => {
    await startPremium()
    await addKitchenTask()
    await visit("can't start?", "Can't start?", 'Close')
    await tap('Plan my day')
    await visit('Make my plan', /steps? · /, 'Close')
    await tap('Panic')
    await visit('Panic clean mode', 'There is time', 'Close')
    await tap('Close')

    await tap('Rooms', 'tab')
    await visit(/^Kitchen/, 'Ideas for this room')
    await tap('Room options')
    await visit('Rename', 'Rename room', 'Close')
    await tap('Room options')
    await visit('Delete', 'Delete Kitchen?', 'Delete room')
    await visit('Recently removed', 'Recently removed')
  })

  test('from Settings', async () => {
    await startPremium()
    await tap('Settings')
    await visit(/Quiet hours start/, 'Hour', 'Close')
    await visit('Privacy', 'What is kept', 'Back')
    await visit('Delete account', 'This erases everything', 'Back')
    await tap('My answers')
    await visit(/What piles up/, 'What piles up?')
  })
})
