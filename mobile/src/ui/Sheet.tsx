/** The one frame for bottom sheets. It is open for as long as it is rendered. */
import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import {
  useState,
  type ComponentProps,
  type ContextType,
  type ReactElement,
  type ReactNode,
} from 'react'
import { Keyboard, Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ConfirmDialog } from './ConfirmDialog'
import { InputContext } from './TextField'
import { IconButton } from './IconButton'
import { XIcon } from './icons'
import { Row } from './Layout'
import { Overlay } from './Overlay'
import { paletteStyles, radius, space } from './theme'
import { Words } from './Words'

interface Props {
  title: string
  onClose(): void
  /** Closing asks first, so that typed text is not lost to a slip. */
  unsaved?: boolean
  /** Full height, for content that grows and shrinks as the user types. */
  tall?: boolean
  /** Stays in view at the foot of a tall sheet. */
  footer?: ReactNode
  children: ReactNode
}

const TALL = ['100%']
export const SLIDE_MS = 220
const SLIDE = { duration: SLIDE_MS }

// BottomSheetTextInput throws in a browser, which has no keyboard to follow.
const SHEET_INPUT: ContextType<typeof InputContext> =
  Platform.OS === 'web'
    ? {}
    : {
        render: (input) => (
          <BottomSheetTextInput {...(input as ComponentProps<typeof BottomSheetTextInput>)} />
        ),
      }

export function Sheet({ title, onClose, unsaved, tall, footer, children }: Props): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const lastContent = [styles.content, { paddingBottom: insets.bottom + space.l }]
  const [asking, setAsking] = useState(false)

  function dismiss(): void {
    if (!unsaved) return onClose()
    Keyboard.dismiss()
    setAsking(true)
  }

  return (
    <>
      <Overlay title={title} covered={asking} onDismiss={dismiss}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={tall ? TALL : undefined}
          enableDynamicSizing={!tall}
          enablePanDownToClose={!unsaved}
          enableContentPanningGesture={false}
          // Over-drag pads the sheet below the screen, and a browser scrolls into that padding.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          topInset={insets.top + space.xl}
          animationConfigs={SLIDE}
          keyboardBlurBehavior="restore"
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={lastContent}>
              <Row style={styles.heading}>
                <Words as="step" role="heading" aria-level={1}>
                  {title}
                </Words>
                <IconButton icon={XIcon} spoken="Close" onPress={dismiss} />
              </Row>
              <InputContext value={SHEET_INPUT}>{children}</InputContext>
            </View>
          </BottomSheetScrollView>
          {footer ? <View style={[lastContent, styles.footer]}>{footer}</View> : null}
        </BottomSheet>
      </Overlay>
      {asking && (
        <ConfirmDialog
          title="Leave without saving?"
          text="What you changed here has not been saved yet."
          confirm="Discard"
          cancel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}

function Handle(): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  )
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />
}

const useStyles = paletteStyles((palette) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  handle: { alignItems: 'center', paddingVertical: space.m },
  grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: palette.outline },
  heading: { justifyContent: 'space-between' },
  footer: { paddingTop: space.s },
  content: { gap: space.m, paddingHorizontal: space.l },
}))
