import { describe, expect, it } from 'vitest'
import { DARK, LIGHT } from './palette'

const SURFACES = ['canvas', 'card', 'tint', 'sunTint']
const on = (tones, grounds) => tones.flatMap((tone) => grounds.map((ground) => [tone, ground]))

const TEXT_PAIRS = [
  ...on(['ink', 'quiet', 'action'], SURFACES),
  ...on(['sunLine'], ['canvas', 'card', 'sunTint']),
  ...on(['onAction'], ['action', 'sunLine']),
  ...on(['onBand'], ['band', 'bandRaised']),
  ['bandQuiet', 'band'],
  ['canvas', 'ink'],
]

/** On tint, sunLine only outlines a heart: it is too faint there for text. */
const OUTLINE_PAIRS = [...on(['outline', 'sunLine'], SURFACES), ['sun', 'band']]

/** Red, green and blue from 0 to 1, of a colour in hex or rgba(). */
function channels(color) {
  const parts = color.startsWith('#')
    ? color.match(/\w\w/g).map((pair) => parseInt(pair, 16))
    : color.match(/[\d.]+/g).map(Number)
  return parts.slice(0, 3).map((part) => part / 255)
}

/** As WCAG 2.2 defines it. */
function contrast(...colors) {
  const [first, second] = colors.map((color) => {
    const [red, green, blue] = channels(color).map((part) =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    )
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05
  })
  return Math.max(first / second, second / first)
}

/** Hues from violet at 250°, through red, to red-orange at 25°. */
function isRedOrPurple(color) {
  const [red, green, blue] = channels(color)
  const degrees =
    (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI
  const isGrey = red === green && green === blue
  return !isGrey && degrees >= -110 && degrees <= 25
}

describe.each([
  ['light', LIGHT, DARK],
  ['dark', DARK, LIGHT],
])('the %s palette', (_, palette, inverse) => {
  it.each(TEXT_PAIRS)('has %s text on %s at 4.5:1 or more', (tone, ground) => {
    expect(contrast(palette[tone], palette[ground])).toBeGreaterThanOrEqual(4.5)
  })

  it("has the snackbar's action at 4.5:1 or more", () => {
    expect(contrast(inverse.action, palette.ink)).toBeGreaterThanOrEqual(4.5)
  })

  it.each(OUTLINE_PAIRS)('has %s shapes on %s at 3:1 or more', (tone, ground) => {
    expect(contrast(palette[tone], palette[ground])).toBeGreaterThanOrEqual(3)
  })

  it('has every token but the scrim in some pair', () => {
    const paired = new Set([...TEXT_PAIRS, ...OUTLINE_PAIRS].flat())
    expect(Object.keys(palette).filter((token) => !paired.has(token))).toEqual(['scrim'])
  })

  it('has nothing red or purple', () => {
    expect(Object.entries(palette).filter(([, color]) => isRedOrPurple(color))).toEqual([])
  })
})

describe('the measures', () => {
  it('give known contrasts', () => {
    expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21)
    expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54)
  })

  it("catch Material's default reds and purples", () => {
    const defaults = ['#B3261E', '#F9DEDC', '#6750A4', '#D0BCFF', 'rgba(125, 82, 96, 1)']
    expect(defaults.filter(isRedOrPurple)).toEqual(defaults)
  })
})
