/** The dev entry: the real app on the emulators, with stand-ins for the store and notifications. */
import { deviceCamera } from '@sunpatch/mobile/src/adapters/camera'
import { createApp } from '@sunpatch/mobile/src/app/createApp'
import { registerRootComponent } from 'expo'
import { createLocalBilling } from './localBilling'
import { createLocalReminders } from './localReminders'
import { isSwitched } from './switches'

registerRootComponent(
  createApp({
    firebase: async () => (await import('./emulators')).EMULATORS,
    camera: isSwitched('camera', 'denied')
      ? { ...deviceCamera, requestPermission: async () => false }
      : deviceCamera,
    billing: createLocalBilling({
      reachable: !isSwitched('store', 'down'),
      backsOut: isSwitched('store', 'cancels'),
    }),
    createReminders(plan) {
      const reminders = createLocalReminders(plan, !isSwitched('notifications', 'denied'))
      // For the browser's console, and for tests.
      Object.assign(globalThis, { scheduledNudges: reminders.scheduled })
      return reminders
    },
  }),
)
