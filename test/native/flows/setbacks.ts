import { describe, expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { recordsOnServer } from '../mocks/firebase'
import { phone } from '../mocks/phone'
import { changeNetwork, relaunch, tap, whileAway } from '../support/app'
import {
  addKitchenTask,
  EMAIL,
  heading,
  signOut,
  startFree,
  startPremium,
} from '../support/journeys'

describe('the sign-in', () => {
  async function storedSignIn() {
    const keys = await AsyncStorage.getAllKeys()
    const key = keys.find((name) => name.startsWith('firebase:authUser:'))
    return key && AsyncStorage.getItem(key)
  }

  test('is kept in AsyncStorage, so syncing goes on after a relaunch', async () => {
    await startFree()
    expect(await storedSignIn()).toContain(EMAIL)

    await relaunch()
    await tap('Kitchen')
    expect(recordsOnServer('room')).toMatchObject([{ name: 'Kitchen' }])
  })

  test('leaves AsyncStorage at sign-out', async () => {
    await startFree()
    await signOut()
    expect(heading('Sign In')).toBeOnTheScreen()
    expect(await storedSignIn()).toBeUndefined()
  })
})

describe('the network', () => {
  const planMyDay = () => screen.getByRole('button', { name: /Plan my day/ })

  test('offline, the helper is off and edits wait until the connection is back', async () => {
    await startPremium()
    await changeNetwork('NONE')
    expect(planMyDay()).toBeDisabled()
    await addKitchenTask()
    expect(heading('Feed the sourdough')).toBeOnTheScreen()
    expect(recordsOnServer('task')).toEqual([])

    await changeNetwork('WIFI')
    expect(planMyDay()).toBeEnabled()
    expect(recordsOnServer('task')).toMatchObject([{ title: 'Feed the sourdough' }])
  })

  test('a connection that came back while the app was away is noticed', async () => {
    await startPremium()
    await changeNetwork('NONE')
    await whileAway(() => (phone.network = 'WIFI'))
    expect(planMyDay()).toBeEnabled()
  })

  test('one that the phone cannot name is not offline', async () => {
    await startPremium()
    await changeNetwork('UNKNOWN')
    expect(planMyDay()).toBeEnabled()
  })
})

test('a crash shows the kind screen, and opening the app again finds everything', async () => {
  const reload = jest.spyOn(globalThis.expo, 'reloadAppAsync').mockResolvedValue()
  await startFree()
  await changeNetwork('NONE')
  await addKitchenTask()

  // Today reads the hour for its greeting while it renders.
  const brokenClock = jest.spyOn(Date.prototype, 'getHours').mockImplementation(() => {
    throw new Error('The clock broke')
  })
  await tap('Done')
  brokenClock.mockRestore()
  expect(heading('Sunpatch tripped')).toBeOnTheScreen()
  expect(jest.mocked(console.error).mock.calls.splice(0).join()).toContain('The clock broke')

  await tap('Open it again')
  expect(reload).toHaveBeenCalledTimes(1)
  await relaunch()
  await tap('Momentum', 'tab')
  expect(screen.getByRole('checkbox', { name: /Feed the sourdough/ })).toBeChecked()
})
