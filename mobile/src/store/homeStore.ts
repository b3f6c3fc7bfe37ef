/** One user's store. Each sign-in makes a new one, so nothing carries over between accounts. */
import { useNavigation } from '@react-navigation/native'
import { preferencesOf, type Day, type Home, type Preferences, type Replica } from '@sunpatch/core'
import { createContext, use, useCallback, useMemo, useSyncExternalStore } from 'react'
import { createStore, useStore, type StoreApi } from 'zustand'
import { answersSlice, type AnswersSlice } from './slices/answers'
import { baseSlice, type BaseSlice } from './slices/base'
import { plansSlice, type PlansSlice } from './slices/plans'
import { roomsSlice, type RoomsSlice } from './slices/rooms'
import { scansSlice, type ScansSlice } from './slices/scans'
import { sessionsSlice, type SessionsSlice } from './slices/sessions'
import { stepsSlice, type StepsSlice } from './slices/steps'
import { tasksSlice, type TasksSlice } from './slices/tasks'
import { ticksSlice, type TicksSlice } from './slices/ticks'
import { timeSlice, type TimeSlice } from './slices/time'
import { todaySlice, type TodaySlice } from './slices/today'

type Actions = Pick<BaseSlice, 'keep'> &
  AnswersSlice &
  PlansSlice &
  RoomsSlice &
  ScansSlice &
  SessionsSlice &
  StepsSlice &
  TasksSlice &
  TicksSlice &
  TimeSlice &
  TodaySlice

export type HomeStore = StoreApi<BaseSlice & Actions>

export function createHomeStore(replica: Replica): HomeStore {
  const store = createStore<BaseSlice & Actions>((set, get) => ({
    ...baseSlice(replica, set, get),
    ...answersSlice(get),
    ...plansSlice(get),
    ...roomsSlice(get),
    ...scansSlice(get),
    ...sessionsSlice(get),
    ...stepsSlice(get),
    ...tasksSlice(get),
    ...ticksSlice(get),
    ...timeSlice(set, get),
    ...todaySlice(set, get),
  }))
  store.getState().catchUp()
  return store
}

export const HomeStoreContext = createContext<HomeStore | null>(null)

/** For reading the state inside a handler, without rendering again when it changes. */
export function useHomeStore(): HomeStore {
  const store = use(HomeStoreContext)
  if (!store) throw new Error('No home is open')
  return store
}

export function useHomeState<T>(select: (state: BaseSlice) => T): T {
  return useStore(useHomeStore(), select)
}

export function useActions(): Actions {
  return useHomeStore().getInitialState()
}

export function useHome(): { home: Home; today: Day } {
  return { home: useHomeState((state) => state.home), today: useHomeState((state) => state.today) }
}

/** For screens that stay mounted under others: they skip every change until they show again. */
export function useHomeInView(): { home: Home; today: Day } {
  const store = useHomeStore()
  const navigation = useNavigation()
  // `useIsFocused` would render the whole screen again at each coming and going.
  const subscribe = useCallback(
    (check: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && check()),
        navigation.addListener('focus', check),
      ]
      return () => stops.forEach((stop) => stop())
    },
    [store, navigation],
  )
  const home = useSyncExternalStore(subscribe, () => store.getState().home)
  return { home, today: useHomeState((state) => state.today) }
}

export function usePreferences(): Preferences {
  const { home } = useHome()
  return useMemo(() => preferencesOf(home), [home])
}
