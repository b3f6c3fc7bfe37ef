// The Sunpatch mark: a low sun over two bars of its light on the floor.
const SUN = 'M24 26a24 24 0 0 1 48 0z'
const NEAR_LIGHT = 'M16 32h64a4 4 0 0 1 0 8H16a4 4 0 0 1 0-8z'
const FAR_LIGHT = 'M4 46h88a4 4 0 0 1 0 8H4a4 4 0 0 1 0-8z'

/** `npm run icons` draws the app icons, splash and favicon from this same path. */
export const MARK = { width: 96, height: 56, path: SUN + NEAR_LIGHT + FAR_LIGHT } as const
