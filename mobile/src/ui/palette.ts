/** The colour tokens. Nothing is red: cautions and deletion use `sunLine`. */
export const LIGHT = {
  canvas: '#F7F8F1',
  card: '#FFFFFF',
  tint: '#E6F1E8',
  ink: '#22322A',
  quiet: '#55685D',
  action: '#2F6B52',
  onAction: '#FFFFFF',
  band: '#2F6B52',
  bandRaised: '#477D66',
  onBand: '#FFFFFF',
  bandQuiet: '#D5E8DC',
  outline: '#75897D',
  sun: '#F4BE4F',
  sunLine: '#8F6510',
  sunTint: '#FDF2D6',
  scrim: 'rgba(21, 28, 24, 0.5)',
}

export type Palette = typeof LIGHT
export type Tone = keyof Palette

export const DARK: Palette = {
  canvas: '#151C18',
  card: '#202A24',
  tint: '#29392F',
  ink: '#E9F1EB',
  quiet: '#A9BDB0',
  action: '#8BCDA9',
  onAction: '#12231A',
  band: '#24473A',
  bandRaised: '#3F6354',
  onBand: '#F1F7F2',
  bandQuiet: '#BBD4C5',
  outline: '#7B9184',
  sun: '#F0C066',
  sunLine: '#F0C066',
  sunTint: '#3A321C',
  scrim: 'rgba(0, 0, 0, 0.6)',
}
