/** Days shown up in each of the last six weeks. */
import { shiftDay, weekOf, type Day, type Home } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card } from '../../ui/Card'
import { Column, Row } from '../../ui/Layout'
import { paletteStyles, space } from '../../ui/theme'
import { counted, monthAndDay } from '../../ui/wording'
import { Words } from '../../ui/Words'

const WEEKS = 6
const DAY_HEIGHT = 13

interface Props {
  home: Home
  today: Day
  /** How many earlier weeks the user has. */
  pastWeeks: number
}

export function WeeksChart({ home, today, pastWeeks }: Props): ReactElement {
  const styles = useStyles()
  // Weeks from before the user came would read as an absence, so a young chart shows those ahead.
  const past = Math.min(WEEKS - 1, pastWeeks)
  const weeks = Array.from({ length: WEEKS }, (_, place) =>
    weekOf(home, shiftDay(today, 7 * (place - past))),
  )
  return (
    <Card>
      <Row gap="xs" style={styles.chart}>
        {weeks.map(({ monday, hearts }) => (
          <Column
            key={monday}
            accessible
            role="img"
            aria-label={`Week of ${monthAndDay(monday)}: ${counted(hearts, 'day')}`}
            gap="xs"
            fill
          >
            <View style={styles.plot}>
              {hearts > 0 && (
                <Words as="strongNote" tone="quiet" centered limited>
                  {hearts}
                </Words>
              )}
              <View
                style={hearts > 0 ? [styles.bar, { height: hearts * DAY_HEIGHT }] : styles.floor}
              />
            </View>
            <Words as="small" tone="quiet" centered limited>
              {monthAndDay(monday)}
            </Words>
          </Column>
        ))}
      </Row>
    </Card>
  )
}

const useStyles = paletteStyles((palette) => ({
  chart: { alignItems: 'flex-start' },
  plot: { height: 7 * DAY_HEIGHT + 28, justifyContent: 'flex-end', paddingHorizontal: space.xs },
  bar: {
    borderRadius: 6,
    borderWidth: 1,
    borderColor: palette.sunLine,
    backgroundColor: palette.sun,
  },
  floor: { height: 4, borderRadius: 2, backgroundColor: palette.tint },
}))
