/** The ways through the app that many tests start with. */
import { screen } from '@testing-library/react-native'
import { launch, tap, type } from './app'

export const EMAIL = 'robin@example.com'

export const heading = (name: string | RegExp) => screen.getByRole('heading', { name })

export async function fillInSignUp() {
  await type('Email', EMAIL)
  await type('Password', 'a long password')
  await tap('Sign up')
}

async function reachPaywall() {
  await launch()
  await tap('I need to start now')
  await tap('Skip')
  await fillInSignUp()
}

export async function startFree() {
  await reachPaywall()
  await tap('Not now')
}

export async function startPremium() {
  await reachPaywall()
  await tap('Start 7-day free trial')
}

/** From an empty Today. It leaves "Feed the sourdough" on the card. */
export async function addKitchenTask() {
  await tap('Kitchen')
  await tap('Type my own')
  await type('Task name', 'Feed the sourdough')
  await tap('Add')
}

export async function signOut() {
  await tap('Settings')
  await tap('Sign out')
  await tap('Sign out')
}
