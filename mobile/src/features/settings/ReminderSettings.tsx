/** The daily nudge: on or off, its times, quiet hours, and what comes next. */
import { isQuiet, MAX_REMINDER_TIMES, reminderOf, type ReminderSetting } from '@sunpatch/core'
import { useState, type ComponentProps, type ReactElement } from 'react'
import { useClock } from '../../adapters/clock'
import { useActions, useHomeState } from '../../store/homeStore'
import { useServices } from '../../store/services'
import { RowsCard, Section } from '../../ui/Card'
import { IconButton } from '../../ui/IconButton'
import { BellIcon, ClockIcon, MoonIcon, PlusIcon, SunIcon, XIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { Pill } from '../../ui/Pill'
import { SwitchRow } from '../../ui/SwitchRow'
import { clockWords, relativeDay } from '../../ui/wording'
import { TimeSheet } from './TimeSheet'

export function ReminderSettings(): ReactElement {
  const { nudger } = useServices()
  const denied = useHomeState((state) => state.nudges?.permission === 'denied')
  const why = nudger
    ? "Notifications are switched off for Sunpatch. You can allow them in your device's settings."
    : 'This version of Sunpatch cannot send reminders.'
  return (
    <Section label="Reminders">
      {nudger && !denied ? (
        <NudgeRows />
      ) : (
        <RowsCard>
          <ListRow icon={BellIcon} title="Off" detail={why} />
        </RowsCard>
      )}
    </Section>
  )
}

function useOutlookWords({ enabled, times, quietStart, quietEnd }: ReminderSetting): string {
  const today = useHomeState((state) => state.today)
  const planned = useHomeState((state) => state.nudges?.planned)
  return useClock((now) => {
    if (!enabled) return 'Off'
    if (times.every((time) => isQuiet(time, { start: quietStart, end: quietEnd }))) {
      return 'Every time you picked is in quiet hours, so no nudge will come.'
    }
    const next = planned?.find(({ at }) => at > now)
    if (!next) return 'No nudge is lined up yet.'
    return `Next: ${relativeDay(next.date, today)} at ${clockWords(next.time)}. “${next.words}”`
  })
}

function NudgeRows(): ReactElement {
  const { changeReminder } = useActions()
  const setting = useHomeState((state) => reminderOf(state.home))
  const [picking, setPicking] = useState<Omit<ComponentProps<typeof TimeSheet>, 'onClose'>>()
  const { enabled, times } = setting

  function pickTime(replaced?: string): void {
    const others = times.filter((time) => time !== replaced)
    setPicking({
      title: 'Nudge me at',
      time: replaced ?? '12:00',
      onSave: (time) => changeReminder({ times: [...new Set([...others, time])].sort() }),
    })
  }

  const quietRow = (field: 'quietStart' | 'quietEnd', title: string): ReactElement => (
    <ListRow
      icon={field === 'quietStart' ? MoonIcon : SunIcon}
      title={title}
      end={<Pill label={clockWords(setting[field])} />}
      onPress={() =>
        setPicking({
          title,
          time: setting[field],
          onSave: (time) => changeReminder({ [field]: time }),
        })
      }
    />
  )

  return (
    <>
      <RowsCard>
        <SwitchRow
          icon={BellIcon}
          title="A kind nudge"
          detail={useOutlookWords(setting)}
          on={enabled}
          onToggle={() => changeReminder({ enabled: !enabled })}
        />
        {enabled &&
          times.map((time) => (
            <ListRow
              key={time}
              icon={ClockIcon}
              title="Nudge me at"
              end={<Pill label={clockWords(time)} />}
              onPress={() => pickTime(time)}
              beside={
                times.length > 1 && (
                  <IconButton
                    icon={XIcon}
                    tone="quiet"
                    size={20}
                    spoken={`Remove ${clockWords(time)}`}
                    onPress={() =>
                      changeReminder({ times: times.filter((other) => other !== time) })
                    }
                  />
                )
              }
            />
          ))}
        {enabled && times.length < MAX_REMINDER_TIMES && (
          <ListRow
            icon={PlusIcon}
            title="Add a time"
            detail="Times take turns. Still one nudge a day."
            onPress={() => pickTime()}
          />
        )}
        {quietRow('quietStart', 'Quiet hours start')}
        {quietRow('quietEnd', 'Quiet hours end')}
      </RowsCard>
      {picking && <TimeSheet {...picking} onClose={() => setPicking(undefined)} />}
    </>
  )
}
