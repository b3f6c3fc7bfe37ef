/** The countdown: a ring of sunlight around the time left. Seconds are never announced. */
import { formatCountdown, msLeft, type Timer } from '@sunpatch/core'
import { useKeepAwake } from 'expo-keep-awake'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { useClock } from '../../adapters/clock'
import { usePalette } from '../../ui/theme'
import { counted } from '../../ui/wording'
import { Words } from '../../ui/Words'

interface Props {
  timer: Timer
  size: number
  /** For people who find timers stressful. */
  smallDigits: boolean
}

const RADIUS = 45
const AROUND = 2 * Math.PI * RADIUS
const RING = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 10, fill: 'none' }

export function TimerRing({ timer, size, smallDigits }: Props): ReactElement {
  const palette = usePalette()
  const seconds = useClock((now) => Math.ceil(msLeft(timer, now) / 1000))
  const share = Math.min(1, (seconds * 1000) / timer.lengthMs)
  return (
    <View
      accessible
      role="timer"
      aria-label={`${counted(Math.ceil(seconds / 60), 'minute')} left`}
      style={[styles.ring, { width: size, height: size }]}
    >
      {timer.endsAt !== undefined && <ScreenAwake />}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={palette.sunTint} />
          <Circle
            {...RING}
            stroke={palette.sun}
            strokeDasharray={share < 1 ? [AROUND * share, AROUND] : undefined}
          />
        </Svg>
      </View>
      <Words
        as="title"
        tone={smallDigits ? 'quiet' : 'ink'}
        allowFontScaling={false}
        style={[styles.digits, { fontSize: smallDigits ? 17 : size * 0.22 }]}
      >
        {formatCountdown(seconds * 1000)}
      </Words>
    </View>
  )
}

function ScreenAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
})
