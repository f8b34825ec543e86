import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBackCloses } from '@/hooks/ui/use-back-closes'
import { useTranslation } from '@/i18n'
import { makeStyles, radius, readingColumn, spacing, useLargeText } from '@/theme'
import { IconButton } from './IconButton'
import { Overlay, type OverlayProps } from './Overlay'
import { Text } from './Text'

interface Props extends OverlayProps {
  /** Its share of the window. Sized by its content, the sheet can open as a sliver. */
  readonly height?: `${number}%`
  /** Stays in view between the title and the content. */
  readonly pinned?: ReactNode
  readonly footer?: ReactNode
}

/** A bottom sheet, open while mounted. */
export function Sheet({ title, onClose, height = '88%', pinned, footer, children }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const largeText = useLargeText()
  const reducedMotion = useReducedMotion()
  const { top, bottom } = useSafeAreaInsets()
  useBackCloses(onClose)

  return (
    <Overlay title={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <BottomSheet
          snapPoints={[largeText ? '96%' : height]}
          topInset={top}
          enableDynamicSizing={false}
          enableOverDrag={false}
          enablePanDownToClose
          // Attached, its frame clips, and a browser that scrolls a control into view shifts it for good.
          detached
          animateOnMount={!reducedMotion}
          onClose={onClose}
          handleComponent={null}
          backgroundComponent={null}
          // Left accessible, the sheet hides its controls from screen readers behind one element.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <View style={[styles.sheet, { paddingBottom: bottom }]}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text variant={largeText ? 'bodyStrong' : 'title'} level={2} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            {pinned}
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              automaticallyAdjustKeyboardInsets
              tabIndex={0}
              contentContainerStyle={styles.content}
            >
              {children}
            </BottomSheetScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  )
}

const useStyles = makeStyles(colors => ({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    ...readingColumn,
    flex: 1,
    borderTopLeftRadius: radius.chip,
    borderTopRightRadius: radius.chip,
    boxShadow: `0 0 0 1px ${colors.border}`,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: spacing.xxxl,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}))
