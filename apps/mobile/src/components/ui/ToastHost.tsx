import { useEffect } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { hideToast, useFooterHeight, useToast } from '@/store/ui/toast'
import { makeStyles, radius, readingColumn, spacing, TOUCH_TARGET } from '@/theme'
import { Tappable } from './Tappable'
import { Text } from './Text'

const SHOWN_MS = 4000
const SHOWN_WITH_ACTION_MS = 7000
const TAB_BAR_HEIGHT = 60

/** Always mounted, since it must know of a keyboard that opened before the toast. */
export function ToastHost() {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.anchor, { bottom }]}>
      <CurrentToast />
    </KeyboardAvoidingView>
  )
}

function CurrentToast() {
  const styles = useStyles()
  const { toast } = useToast()
  const marginBottom = Math.max(TAB_BAR_HEIGHT, useFooterHeight()) + spacing.lg

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS)
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const { message, action } = toast
  return (
    <View role="alert" style={[styles.toast, { marginBottom }]}>
      <Text variant="small" color="page" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            hideToast()
            action.onPress()
          }}
        >
          <Text variant="smallStrong" color="page" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  anchor: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  toast: {
    ...readingColumn,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { justifyContent: 'center', minHeight: TOUCH_TARGET, paddingHorizontal: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
}))
