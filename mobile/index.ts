/** The release entry. A store's `Billing` and a notification service's `Reminders` plug in here. */
import { registerRootComponent } from 'expo'
import { deviceCamera } from './src/adapters/camera'
import { createApp } from './src/app/createApp'
import { createUnconfiguredApp } from './src/app/NoHomeScreens'

// Expo fills in only the variables that are spelled out.
const settings = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
}
const unset = Object.entries(settings).flatMap(([name, value]) => (value ? [] : name))

const options = {
  apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
}

registerRootComponent(
  unset.length > 0
    ? createUnconfiguredApp(unset)
    : createApp({ firebase: async () => ({ options }), camera: deviceCamera }),
)
