/** Stands in for native code, with each library's own mock where it has one. */
import 'react-native-gesture-handler/jestSetup'
import { jest } from '@jest/globals'
import { AppState, DeviceEventEmitter } from 'react-native'
import { withPhoneModules } from '../mocks/expoModules'
import { captureRef as mockCaptureRef } from '../mocks/sharing'

withPhoneModules(jest.requireMock('expo-modules-core'))

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
)
jest.mock('react-native-view-shot', () => ({ captureRef: mockCaptureRef }))

jest
  .mocked(AppState.addEventListener)
  .mockImplementation((event, listener) => DeviceEventEmitter.addListener(`app ${event}`, listener))
