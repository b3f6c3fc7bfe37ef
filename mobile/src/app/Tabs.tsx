/** The three tabs. Rooms has a stack of its own, so a room opens with the tabs still in reach. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement, ReactNode } from 'react'
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { MomentumScreen } from '../features/momentum/MomentumScreen'
import { RoomScreen } from '../features/rooms/RoomScreen'
import { RoomsScreen } from '../features/rooms/RoomsScreen'
import { TodayScreen } from '../features/today/TodayScreen'
import type { RoomRoutes, TabRoutes } from '../ui/routes'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabRoutes>()
const RoomStack = createNativeStackNavigator<RoomRoutes>()

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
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

/** In a browser the other tabs are only covered, so the keyboard would still reach them. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const covered = !useIsFocused() && Platform.OS === 'web'
  return <View style={[styles.scene, covered && styles.covered]}>{children}</View>
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `display: none`, this keeps the layout, so a list is not measured again on return.
  covered: { contentVisibility: 'hidden' } as ViewStyle,
})
