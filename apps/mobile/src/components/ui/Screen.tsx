import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { makeStyles, readingColumn, spacing, TOUCH_TARGET, useLargeText } from '@/theme'
import { Foldaway } from './Foldaway'
import { IconButton } from './IconButton'
import { OfflineBanner } from './OfflineBanner'
import { Text } from './Text'
import { ToastClearance } from './ToastClearance'

interface Props {
  readonly title: string
  /** A tab has a large title, and the tab bar below it. Any other screen has a Back button. */
  readonly tab?: boolean
  /** Fills a wide window, where by default the screen keeps to a reading column. */
  readonly wide?: boolean
  /** Controls at the end of the title's row. */
  readonly actions?: ReactNode
  /** Folds the title's row away, to give a scrolled list its room. */
  readonly folded?: boolean
  /** Stays in view below the content, above the keyboard. */
  readonly footer?: ReactNode
  readonly children: ReactNode
}

/** The title stays in view, so it grows less than the text that scrolls. */
const TITLES = {
  tab: { usual: 'display', large: 'heading' },
  stacked: { usual: 'heading', large: 'smallStrong' },
} as const

export function Screen({ title, tab, wide, actions, folded, footer, children }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const online = useOnline()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right }
  const homeBar = { paddingBottom: tab ? 0 : bottom }
  const variant = TITLES[tab ? 'tab' : 'stacked'][useLargeText() ? 'large' : 'usual']
  const column = !wide && readingColumn

  const header = (
    <View style={[styles.header, tab ? styles.tabHeader : styles.stackedHeader, column]}>
      {!tab && (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Text
        variant={variant}
        level={1}
        numberOfLines={3}
        style={tab ? styles.tabTitle : styles.stackedTitle}
      >
        {title}
      </Text>
      {actions}
    </View>
  )

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The keyboard covers the home bar, and the room left for it.
      keyboardVerticalOffset={-homeBar.paddingBottom}
      style={[styles.screen, safeArea]}
    >
      {!online && <OfflineBanner />}
      {folded === undefined ? header : <Foldaway folded={folded}>{header}</Foldaway>}
      <View style={[styles.content, column, !footer && homeBar]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, homeBar]}>
          <ToastClearance style={[styles.footerContent, readingColumn]}>{footer}</ToastClearance>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  )
}

const useStyles = makeStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET + spacing.lg,
    paddingVertical: spacing.sm,
  },
  tabHeader: { flexWrap: 'wrap', alignContent: 'center', paddingHorizontal: spacing.lg },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  stackedHeader: { paddingHorizontal: spacing.sm },
  stackedTitle: { flex: 1, minWidth: 0 },
  content: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}))
