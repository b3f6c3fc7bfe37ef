// Who can reach a stack: this computer alone, or a phone on the same network too.
import { LOOPBACK } from '../../ports'
import { PlainError } from './script'

export type Network = {
  /** Expo's name for it, as in `expo start --lan`. */
  mode: 'localhost' | 'lan'
  /** The address that the servers bind. */
  listenOn: string
  /** The address that the app calls. */
  host: string
}

export const THIS_COMPUTER: Network = { mode: 'localhost', listenOn: LOOPBACK, host: LOOPBACK }

export function phoneNetwork(route: { address: string; internal: boolean }): Network {
  if (route.internal) {
    throw new PlainError('This computer is on no network. Join the same Wi-Fi as the phone.')
  }
  return { mode: 'lan', listenOn: '0.0.0.0', host: route.address }
}

/** What to open: a web address on this computer, an Expo Go link on a phone. */
export function appAddress(network: Network, port: number): string {
  return `${network.mode === 'lan' ? 'exp' : 'http'}://${network.host}:${port}`
}
