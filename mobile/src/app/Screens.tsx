/** The stack of every screen, above the tabs. */
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo, useState, type ReactElement } from 'react'
import { useTheme } from 'react-native-paper'
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen'
import { ForgotPasswordScreen } from '../features/account/ForgotPasswordScreen'
import { SignInScreen } from '../features/account/SignInScreen'
import { SignUpScreen } from '../features/account/SignUpScreen'
import { PrivacyScreen, TermsScreen } from '../features/legal/LegalScreens'
import { ReceiptScreen } from '../features/momentum/ReceiptScreen'
import { AnswersScreen } from '../features/onboarding/AnswersScreen'
import { FirstTaskScreen } from '../features/onboarding/FirstTaskScreen'
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen'
import { PanicModeScreen } from '../features/panic/PanicModeScreen'
import { PlanScreen } from '../features/plan/PlanScreen'
import { PaywallScreen } from '../features/premium/PaywallScreen'
import { RecentlyRemovedScreen } from '../features/rooms/RecentlyRemovedScreen'
import { RunScreen } from '../features/run/RunScreen'
import { ScanScreen } from '../features/scan/ScanScreen'
import { SettingsScreen } from '../features/settings/SettingsScreen'
import { TaskScreen } from '../features/tasks/TaskScreen'
import type { OpenHome } from '../store/accountStore'
import type { Routes } from '../ui/routes'
import { firstRoutes } from './firstRoutes'
import { Tabs } from './Tabs'

const Stack = createNativeStackNavigator<Routes>()

export function Screens({ opened }: { opened: OpenHome }): ReactElement {
  const { dark, colors } = useTheme()
  const [initialState] = useState(() => ({ routes: firstRoutes(opened) }))
  const theme = useMemo((): Theme => {
    const base = dark ? DarkTheme : DefaultTheme
    return { ...base, colors: { ...base.colors, background: colors.background } }
  }, [dark, colors])

  return (
    <NavigationContainer
      initialState={initialState}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="FirstTask" component={FirstTaskScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="Task" component={TaskScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Answers" component={AnswersScreen} />
        <Stack.Screen name="RecentlyRemoved" component={RecentlyRemovedScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Group screenOptions={{ animation: 'fade_from_bottom' }}>
          <Stack.Screen name="Run" component={RunScreen} getId={({ params }) => params.run.id} />
          <Stack.Screen name="Plan" component={PlanScreen} />
          <Stack.Screen name="PanicMode" component={PanicModeScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}
