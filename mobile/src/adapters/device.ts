/** Storage, time and timers for core's replica and sync loop. */
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Device } from '@sunpatch/core'
import type { z } from 'zod/v3'
import { isActiveTab } from './activeTab'

function ifActive(write: () => Promise<void>): Promise<void> {
  return isActiveTab() ? write() : Promise.reject(new Error('Another tab has the storage'))
}

export const device: Device = {
  storage: {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    multiGet: (keys) => AsyncStorage.multiGet(keys),
    setItem: (key, value) => ifActive(() => AsyncStorage.setItem(key, value)),
    multiRemove: (keys) => ifActive(() => AsyncStorage.multiRemove(keys)),
  },
  now: () => Date.now(),
  random: () => Math.random(),
  after(ms, run) {
    const timeout = setTimeout(run, ms)
    return () => clearTimeout(timeout)
  },
}

export interface DeviceValue<T> {
  read(): Promise<T | undefined>
  write(value: T): Promise<void>
}

/** One small value that belongs to the device, whoever is signed in. */
export function deviceValue<T>(key: string, schema: z.ZodType<T>): DeviceValue<T> {
  return {
    async read() {
      const stored = await AsyncStorage.getItem(key)
      try {
        return schema.parse(JSON.parse(stored ?? ''))
      } catch {
        return undefined
      }
    },
    write: (value) => device.storage.setItem(key, JSON.stringify(value)),
  }
}
