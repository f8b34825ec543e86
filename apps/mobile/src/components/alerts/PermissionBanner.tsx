import { openSettings } from 'expo-linking'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useEffect } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useTranslation } from '@/i18n'
import { onForeground } from '@/lib/platform/on-foreground'
import { ensurePermission, refreshPermission, usePermission } from '@/store/alerts/permission'
import { makeStyles, radius, spacing } from '@/theme'

const remedies = { unasked: ensurePermission, denied: openSettings }

export function PermissionBanner() {
  const { t } = useTranslation()
  const styles = useStyles()
  const permission = usePermission()

  useEffect(() => {
    void refreshPermission()
    return onForeground(() => void refreshPermission())
  }, [])

  if (permission === null || permission === 'granted') return null
  return (
    <View style={styles.banner}>
      <Icon icon={BellOff} color="onHighlight" />
      <View style={styles.words}>
        <Text variant="small" color="onHighlight">
          {t(`alerts.permission.${permission}.text`)}
        </Text>
        <TextButton
          color="onHighlight"
          label={t(`alerts.permission.${permission}.action`)}
          onPress={() => void remedies[permission]()}
        />
      </View>
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.highlight,
  },
  words: { flex: 1 },
}))
