/** The frame of every screen: a header, a body that scrolls clear of the keyboard, a footer. */
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use, useState, type ReactElement, type ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Column } from './Layout'
import { SnackSlot } from './Snack'
import { space, usePalette } from './theme'

interface Props {
  header: ReactNode
  footer?: ReactNode
  /** The body is a virtualised list, which scrolls by itself. */
  list?: boolean
  /** The body has no control, so the keyboard needs to reach it to scroll. */
  reading?: boolean
  /** The height of buttons at the end of the body that a message must not cover. */
  snackLift?: number
  children: ReactNode
}

const MOST_FOOTER_SHARE = 1 / 3

export function Screen({
  header,
  footer,
  list,
  reading,
  snackLift = 0,
  children,
}: Props): ReactElement {
  const { bottom } = useSafeAreaInsets()
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined
  // Large text can make a footer crowd out the body. Then it scrolls with it.
  const roomForFooter = useWindowDimensions().height * MOST_FOOTER_SHARE
  const [footerHeight, setFooterHeight] = useState(0)
  const footerScrolls = !list && footerHeight > roomForFooter
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: usePalette().canvas, paddingBottom: aboveTabs ? 0 : bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View style={styles.fill}>
          {list ? (
            children
          ) : (
            <ScrollView
              tabIndex={reading ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
              {footerScrolls && footer}
            </ScrollView>
          )}
          <SnackSlot lift={snackLift} />
        </View>
        {footer && !footerScrolls ? (
          <Column
            gap="s"
            style={styles.footer}
            onLayout={({ nativeEvent }) =>
              nativeEvent.layout.height > roomForFooter &&
              setFooterHeight(nativeEvent.layout.height)
            }
          >
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  )
}

/** The end has room to scroll clear of a message. */
export const LIST_PADDING = { padding: space.l, paddingBottom: 72 }

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flexGrow: 1, gap: space.m, padding: space.l },
  footer: { paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.l },
})
