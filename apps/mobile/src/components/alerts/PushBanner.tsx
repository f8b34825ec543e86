import Bell from 'lucide-react-native/icons/bell'
import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { openLocalPush } from '@/lib/alerts/local-channel'
import { hideBanner, useBanner } from '@/store/alerts/banner'
import { makeStyles, radius, readingColumn, spacing } from '@/theme'

const SHOWN_MS = 8000

/** A push that arrives while the app is open, above whichever screen is in front. */
export function PushBanner() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const push = useBanner()

  useEffect(() => {
    if (!push) return
    const timer = setTimeout(hideBanner, SHOWN_MS)
    return () => clearTimeout(timer)
  }, [push])

  if (!push) return null
  return (
    <View role="alert" style={[styles.anchor, { top: top + spacing.sm }]}>
      <View style={styles.banner}>
        <Tappable
          testID="push-banner"
          shrink={0.02}
          style={styles.content}
          onPress={() => {
            hideBanner()
            openLocalPush(push.target)
          }}
        >
          <Icon icon={Bell} color="page" />
          <View style={styles.words}>
            <Text variant="smallStrong" color="page" numberOfLines={2}>
              {push.title}
            </Text>
            <Text variant="small" color="page" numberOfLines={3}>
              {push.body}
            </Text>
          </View>
        </Tappable>
        <IconButton icon={X} color="page" label={t('common.close')} onPress={hideBanner} />
      </View>
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  anchor: { position: 'absolute', left: spacing.sm, right: spacing.sm, pointerEvents: 'box-none' },
  banner: {
    ...readingColumn,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  words: { flex: 1 },
}))
