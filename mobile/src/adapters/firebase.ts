/** Firebase Authentication and Cloud Functions. */
import AsyncStorage from '@react-native-async-storage/async-storage'
import { DELETE_WAIT_MS, FUNCTIONS } from '@sunpatch/core'
import { initializeApp } from 'firebase/app'
import {
  browserLocalPersistence,
  createUserWithEmailAndPassword,
  deleteUser,
  getReactNativePersistence,
  initializeAuth,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type UserCredential,
} from 'firebase/auth'
import { getFunctions, httpsCallable } from 'firebase/functions'
import { Platform } from 'react-native'
import { errorCode, type Account, type Backend, type FirebaseSetup } from './backend'

const CALL_WAIT_MS = 30_000
const ALREADY_GONE = ['auth/user-token-expired', 'auth/user-not-found']

function accountOf({ user }: UserCredential): Account {
  return { id: user.uid, email: user.email ?? '' }
}

export function connectFirebase({ options, prepare }: FirebaseSetup): Backend {
  const app = initializeApp(options)
  const auth = initializeAuth(app, {
    persistence:
      Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  })
  const functions = getFunctions(app)
  prepare?.({ auth, functions })

  return {
    signUp: (email, password) =>
      createUserWithEmailAndPassword(auth, email, password).then(accountOf),
    signIn: (email, password) => signInWithEmailAndPassword(auth, email, password).then(accountOf),
    sendPasswordReset: (email) => sendPasswordResetEmail(auth, email),
    signOut: () => signOut(auth),
    async deleteSignIn() {
      try {
        if (auth.currentUser) await deleteUser(auth.currentUser)
      } catch (error) {
        if (!ALREADY_GONE.includes(errorCode(error) ?? '')) throw error
      }
    },
    watchUser: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    async call(name, request) {
      const timeout = name === 'deleteAccount' ? DELETE_WAIT_MS : CALL_WAIT_MS
      const { data } = await httpsCallable(functions, name, { timeout })(request)
      return FUNCTIONS[name].reply.parse(data)
    },
  }
}
