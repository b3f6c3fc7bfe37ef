/** What the phone holds, and what the app has asked of it, since the test began. */

export type Network = 'WIFI' | 'NONE' | 'UNKNOWN'

function newPhone() {
  return {
    network: 'WIFI' as Network,
    networkListeners: new Set<() => void>(),
    cameraAllowed: true,
    /** What the camera or the library gives next. Null is backing out, and text is no image. */
    photo: { width: 3024, height: 4032 } as { width: number; height: number } | string | null,
    pickersOpened: [] as ('camera' | 'library')[],
    bitmapsHeld: 0,
    haptics: [] as string[],
    keptAwakeBy: new Set<string>(),
    shared: [] as { name: string; contents: string }[],
  }
}

export const phone = newPhone()

export function resetPhone() {
  Object.assign(phone, newPhone())
}
