import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles, radius, spacing } from '@/theme'

export function UploadProgress({ share }: { readonly share: number }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const percent = Math.round(100 * share)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('feed.compose.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  track: {
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
  done: { height: '100%', backgroundColor: colors.brand },
}))
