import { describe, expect, it } from 'vitest'
import { firebaseJsonFor } from './emulatorSettings'
import { devProject, devServerCommand, metroCacheDir } from './expoSettings'
import { appAddress, phoneNetwork, THIS_COMPUTER, type Network } from './network'
import { stackAt } from './stack'

const stack = stackAt(0)
const wifi = phoneNetwork({ address: '192.0.2.7', internal: false })

function emulatorsOpenTo(network: Network): string[] {
  return Object.entries(firebaseJsonFor(stack.ports, network).emulators)
    .filter(([, setting]) => setting && 'host' in setting && setting.host !== '127.0.0.1')
    .map(([name]) => name)
}

describe('by default', () => {
  it('opens no emulator to the network', () => {
    expect(emulatorsOpenTo(THIS_COMPUTER)).toEqual([])
  })

  it('keeps Expo and the app on loopback', () => {
    const { args, env } = devServerCommand(stack, THIS_COMPUTER)
    expect(args).toContain('--localhost')
    expect(args).toContainEqual(expect.stringContaining('loopbackRoute'))
    expect(env).toMatchObject({ EXPO_PUBLIC_EMULATOR_HOST: '127.0.0.1', EXPO_OFFLINE: '1' })
    expect(appAddress(THIS_COMPUTER, stack.ports.app)).toBe('http://127.0.0.1:8081')
  })
})

describe('for a phone', () => {
  it('opens only the emulators that the app calls', () => {
    expect(emulatorsOpenTo(wifi)).toEqual(['auth', 'functions'])
  })

  it("points Expo Go and the app at this computer's address", () => {
    const { args, env } = devServerCommand(stack, wifi)
    expect(args).toEqual(['start', '--lan', '--port', '8081'])
    expect(env).toMatchObject({ EXPO_PUBLIC_EMULATOR_HOST: '192.0.2.7' })
    expect(appAddress(wifi, stack.ports.app)).toBe('exp://192.0.2.7:8081')
  })

  it('reuses nothing that Metro built for loopback', () => {
    const loopbackCache = metroCacheDir(devProject(stack, THIS_COMPUTER))
    expect(metroCacheDir(devProject(stack, wifi))).not.toBe(loopbackCache)
  })

  it('says so when the computer is on no network', () => {
    expect(() => phoneNetwork({ address: '127.0.0.1', internal: true })).toThrow('no network')
  })
})
