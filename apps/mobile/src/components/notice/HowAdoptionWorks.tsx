import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { spacing } from '@/theme'

const STEPS = ['notice', 'opens', 'call', 'visit'] as const

export function HowAdoptionWorks({ onClose }: { readonly onClose: () => void }) {
  const { t } = useTranslation()
  return (
    <Sheet title={t('notice.how.title')} height="76%" onClose={onClose}>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <Badge large label={String(index + 1)} fill="brandTint" ink="brandText" />
          <View style={styles.words}>
            <Text variant="bodyStrong" level={3}>
              {t(`notice.how.${step}.title`)}
            </Text>
            <Text variant="small" color="textSecondary">
              {t(`notice.how.${step}.text`)}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="smallStrong">{t('notice.how.decides')}</Text>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  words: { flex: 1, gap: spacing.xs },
})
