/** "can't start?", and the row of Five-minute reset, Panic and Plan my day. */
import { memo, type ReactElement } from 'react'
import { Button } from '../../ui/Button'
import { Icon } from '../../ui/Icon'
import { FeatherIcon, LifeBuoyIcon, SparklesIcon, TimerIcon, type IconShape } from '../../ui/icons'
import { Column, Row, Spacer } from '../../ui/Layout'
import { useGo } from '../../ui/routes'
import { Tappable } from '../../ui/Tappable'
import { paletteStyles, radius, space, useTextWidth } from '../../ui/theme'
import { Words } from '../../ui/Words'
import { useHelperAction, type GatedAction } from '../premium/usePremiumAction'
import { useOpenRun } from '../run/useOpenRun'

export const SHORTCUTS_HEIGHT = 112

export const WaysIn = memo(function WaysIn(): ReactElement {
  const go = useGo()
  const styles = useStyles()
  const openRun = useOpenRun()
  const plan = useHelperAction(() => go.navigate('Plan'))
  return (
    <>
      <Button
        look="sunny"
        icon={FeatherIcon}
        label="can't start?"
        onPress={() => openRun('cantStart')}
      />
      <Spacer />
      <Row wrap style={styles.row}>
        <Shortcut icon={TimerIcon} label="Five-minute reset" onPress={() => openRun('reset')} />
        <Shortcut icon={LifeBuoyIcon} label="Panic" onPress={() => openRun('panic')} />
        <Shortcut icon={SparklesIcon} label="Plan my day" {...plan} />
      </Row>
    </>
  )
})

function Shortcut({
  icon,
  label,
  tag,
  ...press
}: GatedAction & { icon: IconShape; label: string }): ReactElement {
  const styles = useStyles()
  return (
    <Tappable {...press} saysWhy style={[styles.shortcut, { flexBasis: useTextWidth(88) }]}>
      <Column gap="none" centered>
        <Icon shape={icon} tone={press.disabled ? 'outline' : 'action'} size={24} />
        <Words
          as="strongNote"
          tone={press.disabled ? 'outline' : 'ink'}
          centered
          style={styles.label}
        >
          {label}
        </Words>
        {tag ? (
          <Words as="small" tone="sunLine" centered>
            {tag}
          </Words>
        ) : null}
      </Column>
    </Tappable>
  )
}

const useStyles = paletteStyles((palette) => ({
  row: { alignItems: 'stretch' },
  shortcut: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.tint,
    paddingVertical: space.m,
    backgroundColor: palette.card,
  },
  label: { marginTop: space.xs },
}))
