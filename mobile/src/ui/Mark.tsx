/** The Sunpatch mark. */
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { MARK } from './markShape'
import { usePalette } from './theme'

export const Mark = memo(function Mark({ width = MARK.width }: { width?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * MARK.height) / MARK.width}
        viewBox={`0 0 ${MARK.width} ${MARK.height}`}
      >
        <Path d={MARK.path} fill={usePalette().sun} />
      </Svg>
    </View>
  )
})
