/** The three tabs. Rooms has a stack of its own, so a room opens with the tabs still in reach. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { MomentumScreen } from '../features/momentum/MomentumScreen'
import { RoomScreen } from '../features/rooms/RoomScreen'
import { RoomsScreen } from '../features/rooms/RoomsScreen'
import { TodayScreen } from '../features/today/TodayScreen'
import type { RoomRoutes, TabRoutes } from '../ui/routes'
import { TabBar } from './TabBar'

/** After the first screen, and after the replica has unpacked its history. */
const BUILD_AHEAD_MS = 1_000

const Tab = createBottomTabNavigator<TabRoutes>()
const RoomStack = createNativeStackNavigator<RoomRoutes>()

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(bar) => <TabBar {...bar} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Rooms" component={Rooms} />
      <Tab.Screen name="Momentum" component={MomentumScreen} />
    </Tab.Navigator>
  )
}

function Rooms(): ReactElement {
  return (
    <RoomStack.Navigator initialRouteName="RoomList" screenOptions={{ headerShown: false }}>
      <RoomStack.Screen name="RoomList" component={RoomsScreen} />
      <RoomStack.Screen name="Room" component={RoomScreen} />
    </RoomStack.Navigator>
  )
}

/** A tab is built in slices that a tap can interrupt, so that its first visit does not wait. */
function useBuiltAhead(focused: boolean): boolean {
  const [built, setBuilt] = useState(focused)
  if (focused && !built) setBuilt(true)
  useEffect(() => {
    const timeout = setTimeout(() => startTransition(() => setBuilt(true)), BUILD_AHEAD_MS)
    return () => clearTimeout(timeout)
  }, [])
  return built
}

/** In a browser the other tabs are only covered, so the keyboard would still reach them. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused()
  const built = useBuiltAhead(focused)
  const covered = !focused && Platform.OS === 'web'
  return <View style={[styles.scene, covered && styles.covered]}>{built && children}</View>
}

const styles = StyleSheet.create({
  // The navigator flips this inherited property, which would restyle every element of the tab.
  scene: { flex: 1, pointerEvents: 'auto' },
  // Unlike `display: none`, this keeps the layout, so a list is not measured again on return.
  covered: { contentVisibility: 'hidden' } as ViewStyle,
})
