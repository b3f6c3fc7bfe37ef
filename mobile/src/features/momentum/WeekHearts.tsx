/** Seven days: a heart where the user showed up, and a plain circle anywhere else. */
import type { Day, Week } from '@sunpatch/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '../../ui/Icon'
import { HeartIcon } from '../../ui/icons'
import { Column, Row } from '../../ui/Layout'
import { paletteStyles, radius, space } from '../../ui/theme'
import { Words } from '../../ui/Words'

interface Props {
  week: Week
  /** Given for the current week, whose days are named. */
  today?: Day
}

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']

export function WeekHearts({ week, today }: Props): ReactElement {
  const styles = useStyles()
  return (
    <Row gap="none">
      {week.days.map(({ date, showedUp }, index) => {
        const name = WEEKDAYS[index] ?? ''
        return (
          <Column
            key={date}
            accessible
            role="img"
            aria-label={showedUp ? `${name}: showed up` : name}
            gap="xs"
            centered
            fill
            style={today && [styles.day, date === today && styles.today]}
          >
            {showedUp ? (
              <Icon shape={HeartIcon} tone="sunLine" fill="sun" size={30} />
            ) : (
              <View style={styles.circle} />
            )}
            {today ? (
              <Words as="small" tone={date === today ? 'ink' : 'quiet'} limited>
                {name.slice(0, 3)}
              </Words>
            ) : null}
          </Column>
        )
      })}
    </Row>
  )
}

const useStyles = paletteStyles((palette) => ({
  day: { borderRadius: radius.card, paddingVertical: space.s },
  today: { backgroundColor: palette.tint },
  circle: {
    width: 24,
    height: 24,
    margin: 3,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: palette.outline,
  },
}))
