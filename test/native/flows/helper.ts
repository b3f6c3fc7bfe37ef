import { describe, expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { Paths } from 'expo-file-system'
import { deviceCamera } from '../../../mobile/src/adapters/camera'
import { cloud } from '../mocks/firebase'
import { phone } from '../mocks/phone'
import { tap, type } from '../support/app'
import { addKitchenTask, heading, startPremium } from '../support/journeys'

const steps = (...texts: string[]) => texts.map((text) => ({ text, minutes: 2, visualImpact: 3 }))
const imageIn = (base64: unknown) => JSON.parse(atob(String(base64)))

test('Break it down saves the steps as they were edited in its sheet', async () => {
  cloud.answers.aiBreakdown = { steps: steps('Find the jar', 'Weigh the flour', 'Stir') }
  await startPremium()
  await addKitchenTask()
  await tap('Add steps')
  await tap('Break it down')
  await type('Step 3', 'Stir it well')
  await tap('Remove step 2')
  await tap('Save')

  expect(screen.getAllByRole('checkbox')).toHaveLength(2)
  expect(screen.getByRole('checkbox', { name: /Find the jar/ })).toBeOnTheScreen()
  expect(screen.getByRole('checkbox', { name: /Stir it well/ })).toBeOnTheScreen()
})

describe('Scan my mess', () => {
  async function openScan() {
    cloud.answers.aiScan = {
      found: { startHere: 'The chair', steps: steps('Hang the coat', 'Fold a shirt', 'Sit down') },
    }
    await startPremium()
    await tap('Rooms', 'tab')
    await tap('Scan my mess')
  }

  test('sends one shrunken photo, keeps no file, and saves the steps to a room', async () => {
    await openScan()
    await tap('Take a photo')
    expect(phone.pickersOpened).toEqual(['camera'])
    expect(cloud.questions.map(({ photo }) => imageIn(photo))).toEqual([
      { width: 768, height: 1024, format: 'jpeg' },
    ])
    expect(Paths.cache.list()).toEqual([])
    expect(screen.getByText('The chair')).toBeOnTheScreen()

    await tap('Save to a room')
    await tap('Bedroom')
    expect(screen.getByRole('checkbox', { name: /Hang the coat/ })).toBeOnTheScreen()
  })

  test('with the camera denied, explains why and takes an existing photo', async () => {
    phone.cameraAllowed = false
    await openScan()
    expect(heading('The camera is off')).toBeOnTheScreen()
    expect(screen.queryByText('Take a photo')).not.toBeOnTheScreen()

    await tap('Choose a photo')
    expect(phone.pickersOpened).toEqual(['library'])
    expect(screen.getByText('The chair')).toBeOnTheScreen()
  })
})

describe('the camera', () => {
  function expectNothingKept() {
    expect(Paths.cache.list()).toEqual([])
    expect(phone.bitmapsHeld).toBe(0)
  }

  test.each([
    ['shrinks a wide photo by its width', 4000, 2000, 1024, 512],
    ['does not enlarge a small photo', 640, 480, 640, 480],
  ])('%s', async (_title, width, height, sentWidth, sentHeight) => {
    phone.photo = { width, height }
    const sent = imageIn(await deviceCamera.choosePhoto())
    expect(sent).toMatchObject({ width: sentWidth, height: sentHeight })
    expectNothingKept()
  })

  test('keeps nothing of a file that is no image', async () => {
    phone.photo = 'a shopping list'
    await expect(deviceCamera.choosePhoto()).rejects.toThrow()
    expectNothingKept()
  })

  test('gives no photo when the user backs out', async () => {
    phone.photo = null
    expect(await deviceCamera.takePhoto()).toBeNull()
  })
})
