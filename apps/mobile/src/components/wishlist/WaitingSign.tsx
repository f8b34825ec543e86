import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { spacing } from '@/theme'

/** Most changes are confirmed sooner, and the sign would only flicker. */
const SHOWN_AFTER_MS = 700

export function WaitingSign({ count }: { readonly count: number }) {
  const { t } = useTranslation()
  const [shown, setShown] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SHOWN_AFTER_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!shown) return null
  return (
    <View role="status" style={styles.sign}>
      <Icon icon={CloudUpload} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('wishlist.waiting', { count })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  sign: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
})
