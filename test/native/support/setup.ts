/** Gives each test a new phone, an empty server and a fake clock. Any warning fails the test. */
import { afterEach, beforeEach, expect, jest } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { Paths } from 'expo-file-system'
import { fetchFromCloud, resetCloud } from '../mocks/firebase'
import { resetPhone } from '../mocks/phone'
import { quit } from './app'

const MONDAY_NOON = new Date(2027, 0, 4, 12)
/** The bottom sheet's warning that the test renderer makes no native views. */
const NO_NATIVE_VIEW = "Couldn't find the scrollable node handle id!"

Object.defineProperty(globalThis, 'fetch', { value: fetchFromCloud })
jest.useFakeTimers()
const errors = jest.spyOn(console, 'error').mockImplementation(() => undefined)
const warnings = jest.spyOn(console, 'warn').mockImplementation(() => undefined)

beforeEach(async () => {
  jest.setSystemTime(MONDAY_NOON)
  jest.clearAllMocks()
  resetPhone()
  resetCloud()
  await AsyncStorage.clear()
  for (const entry of Paths.cache.list()) entry.delete()
})

afterEach(async () => {
  await quit()
  const complaints = [...errors.mock.calls, ...warnings.mock.calls]
  expect(complaints.filter(([text]) => text !== NO_NATIVE_VIEW)).toEqual([])
})
