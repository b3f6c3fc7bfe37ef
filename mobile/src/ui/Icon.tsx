/** A decorative icon in a palette colour. The text beside it carries the meaning. */
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import type { IconShape } from './icons'
import type { Tone } from './palette'
import { usePalette } from './theme'

interface Props {
  shape: IconShape
  tone?: Tone
  fill?: Tone
  size?: number
}

export const Icon = memo(function Icon({
  shape: Shape,
  tone = 'action',
  fill,
  size = 20,
}: Props): ReactElement {
  const palette = usePalette()
  return (
    <View aria-hidden>
      <Shape
        color={palette[tone]}
        fill={fill ? palette[fill] : 'none'}
        size={size}
        strokeWidth={fill ? 1.5 : 2}
      />
    </View>
  )
})
