/** Switches in the page's address, such as `?camera=denied`. A phone has no address, and so none. */
export function isSwitched(name: 'camera' | 'notifications' | 'store', value: string): boolean {
  return new URLSearchParams(globalThis.location?.search).get(name) === value
}
