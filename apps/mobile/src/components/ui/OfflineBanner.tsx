import { useIsFocused } from '@react-navigation/native'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { View } from 'react-native'
import { useAnnouncement } from '@/hooks/ui/use-announcement'
import { useTranslation } from '@/i18n'
import { makeStyles, spacing, useLargeText } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

export function OfflineBanner() {
  const { t } = useTranslation()
  const styles = useStyles()
  const largeText = useLargeText()
  // The screens behind have a banner too.
  useAnnouncement(useIsFocused() && t('common.offline'))
  return (
    <View role="alert" style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="onHighlight" />
      <Text variant="smallStrong" color="onHighlight">
        {t('common.offline')}
      </Text>
      {!largeText && (
        <Text variant="caption" color="onHighlight" style={styles.hint}>
          {t('common.offlineHint')}
        </Text>
      )}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.highlight,
  },
  hint: { flexShrink: 1 },
}))
