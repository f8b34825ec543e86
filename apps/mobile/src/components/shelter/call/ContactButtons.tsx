import type { Shelter } from '@adoption/shared'
import Phone from 'lucide-react-native/icons/phone'
import type { ComponentProps } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { useTranslation } from '@/i18n'
import { spacing } from '@/theme'
import { dial } from './dial'

interface Props {
  readonly shelter: Shelter
  /** The button beside Call, which is alone for a shelter without a usable number. */
  readonly beside?: ComponentProps<typeof Button>
}

export function ContactButtons({ shelter: { phone }, beside }: Props) {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      {phone !== null && (
        <Button
          icon={Phone}
          label={t('shelter.call')}
          onPress={() => void dial(phone)}
          style={styles.call}
        />
      )}
      {beside && <Button variant="secondary" {...beside} style={styles.beside} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  call: { flexGrow: 3, maxWidth: '100%' },
  beside: { flexGrow: 1, maxWidth: '100%' },
})
