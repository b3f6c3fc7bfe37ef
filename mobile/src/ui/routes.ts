/** Every screen and what it is opened with. */
import type { NavigatorScreenParams } from '@react-navigation/native'
import { useNavigation } from '@react-navigation/native'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'
import type { Run } from '@sunpatch/core'

export type RoomRoutes = {
  RoomList: undefined
  Room: { roomId: string }
}

export type TabRoutes = {
  Today: undefined
  Rooms: NavigatorScreenParams<RoomRoutes> | undefined
  Momentum: undefined
}

export type Routes = {
  Onboarding: undefined
  FirstTask: undefined
  SignUp: undefined
  SignIn: undefined
  ForgotPassword: { email: string }
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Task: { taskId: string }
  Run: { run: Run }
  Plan: undefined
  PanicMode: undefined
  Scan: { roomId?: string }
  Receipt: undefined
  Paywall: { afterSignIn: boolean } | undefined
  Settings: undefined
  Answers: undefined
  RecentlyRemoved: undefined
  DeleteAccount: undefined
  Privacy: undefined
  Terms: undefined
}

export type ScreenProps<Name extends keyof (Routes & RoomRoutes)> = NativeStackScreenProps<
  Routes & RoomRoutes,
  Name
>

export type Navigation = NativeStackNavigationProp<Routes>

export function useGo(): Navigation {
  return useNavigation<Navigation>()
}

export function goToToday(go: Navigation): void {
  go.popTo('Tabs', { screen: 'Today' })
}

export function goToRoom(go: Navigation, roomId: string): void {
  go.popTo('Tabs', {
    screen: 'Rooms',
    params: { screen: 'Room', params: { roomId }, initial: false },
  })
}
