/** Which screens a home opens on. */
import type { OpenHome } from '../store/accountStore'
import type { Routes } from '../ui/routes'

type FirstRoute = { [Name in keyof Routes]: { name: Name; params?: Routes[Name] } }[keyof Routes]

const WELCOME_SCREENS = {
  questions: 'Onboarding',
  firstTask: 'FirstTask',
  signUp: 'SignUp',
} as const

export function firstRoutes({ account, arrival, store }: OpenHome): FirstRoute[] {
  const { notes, premium } = store.getState()
  const stage = notes.welcome?.stage
  if (!account && stage !== 'carryOn') {
    if (stage) return [{ name: WELCOME_SCREENS[stage] }]
    return [{ name: arrival === 'launch' ? 'Onboarding' : 'SignIn' }]
  }
  if (account && arrival !== 'launch' && !premium) {
    return [{ name: 'Tabs' }, { name: 'Paywall', params: { afterSignIn: arrival === 'signIn' } }]
  }
  return notes.run
    ? [{ name: 'Tabs' }, { name: 'Run', params: { run: notes.run } }]
    : [{ name: 'Tabs' }]
}
