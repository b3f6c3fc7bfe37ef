/** The native halves of Expo's modules, by their native names. Their JavaScript runs for real. */
import { randomUUID } from 'node:crypto'
import { phone } from './phone'
import { imageManipulator, imagePicker } from './photos'
import { shareSheet } from './sharing'

const networkState = () => ({ type: phone.network, isConnected: phone.network === 'WIFI' })

const MODULES: Record<string, object | undefined> = {
  ExpoCrypto: { randomUUID },
  ExpoHaptics: {
    impactAsync: async (style: string) => phone.haptics.push(`impact: ${style}`),
    performHapticsAsync: async (type: string) => phone.haptics.push(`touch feedback: ${type}`),
  },
  ExpoImageManipulator: imageManipulator,
  ExpoKeepAwake: {
    activate: async (tag: string) => phone.keptAwakeBy.add(tag),
    deactivate: async (tag: string) => phone.keptAwakeBy.delete(tag),
  },
  ExponentImagePicker: imagePicker,
  ExpoNetwork: {
    getNetworkStateAsync: async () => networkState(),
    addListener(_event: string, listener: (state: object) => void) {
      const tell = () => listener(networkState())
      phone.networkListeners.add(tell)
      return { remove: () => phone.networkListeners.delete(tell) }
    },
  },
  ExpoSharing: shareSheet,
}

const LOADERS = ['requireNativeModule', 'requireOptionalNativeModule'] as const

/** Puts these modules ahead of jest-expo's empty ones. */
export function withPhoneModules(
  core: Record<(typeof LOADERS)[number], (name: string) => unknown>,
) {
  for (const loader of LOADERS) {
    const loadEmpty = core[loader]
    core[loader] = (name) => MODULES[name] ?? loadEmpty(name)
  }
}
