/** Starts and stops the app, and does to it what a finger or the system would. */
import { expect, jest } from '@jest/globals'
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native'
import { deleteApp, getApps } from 'firebase/app'
import { createElement } from 'react'
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native'
import { createLocalBilling } from '../../../dev/app/localBilling'
import { createLocalReminders } from '../../../dev/app/localReminders'
import { deviceCamera } from '../../../mobile/src/adapters/camera'
import { createApp } from '../../../mobile/src/app/createApp'
import { phone, type Network } from '../mocks/phone'

/** Longer than any transition, the guard against double taps, and the pause before a sync. */
const A_MOMENT_MS = 1_500

/** A phone refuses text outside a Text. A browser and the test renderer both let it pass. */
function bareText(node: ReturnType<typeof screen.toJSON> | string): string[] {
  if (typeof node === 'string') return [node]
  if (Array.isArray(node)) return node.flatMap(bareText)
  return node?.type === 'Text' ? [] : (node?.children ?? []).flatMap(bareText)
}

export async function wait(ms = A_MOMENT_MS) {
  // React renders when an act ends, so timers that effects set need a second one.
  await act(() => jest.advanceTimersByTimeAsync(0))
  await act(() => jest.advanceTimersByTimeAsync(ms))
  expect(bareText(screen.toJSON())).toEqual([])
}

export async function launch() {
  const App = createApp({
    firebase: async () => ({ options: { apiKey: 'key', projectId: 'demo-sunpatch' } }),
    camera: deviceCamera,
    billing: createLocalBilling(),
    createReminders: createLocalReminders,
  })
  render(createElement(App))
  await wait()
}

export async function quit() {
  await cleanupAsync()
  await Promise.all(getApps().map(deleteApp))
}

export async function relaunch() {
  await quit()
  await launch()
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await wait()
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await wait()
}

async function systemEvent(name: string, event?: string) {
  act(() => DeviceEventEmitter.emit(name, event))
  await wait()
}

export const pressBack = () => systemEvent('hardwareBackPress')

/** A suspended app runs no timers and hears no events. */
export async function whileAway(happen: () => void) {
  await systemEvent('app change', 'background')
  happen()
  await systemEvent('app change', 'active')
}

export async function changeNetwork(network: Network) {
  phone.network = network
  act(() => phone.networkListeners.forEach((tell) => tell()))
  await wait()
}

/** What a screen reader has been told since the last look. */
export function newAnnouncements() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } =
    jest.mocked(AccessibilityInfo)
  return [announceForAccessibility, announceForAccessibilityWithOptions].flatMap(({ mock }) =>
    mock.calls.splice(0).map(([text]) => text),
  )
}
