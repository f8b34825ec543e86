import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import type { en } from '@/i18n/messages/shelter'
import { spacing } from '@/theme'

interface Props {
  readonly name: keyof typeof en.phrase
  /** The notice's. */
  readonly number?: string
}

/** Something to say to a shelter: always in Korean, with its meaning for other readers. */
export function Phrase({ name, number }: Props) {
  const { t, language } = useTranslation()
  return (
    <View style={styles.phrase}>
      <Text variant="bodyStrong" selectable accessibilityLanguage="ko">
        {t(`shelter.phrase.${name}`, { number, lng: 'ko' })}
      </Text>
      {language !== 'ko' && (
        <Text variant="small" color="textSecondary">
          {t(`shelter.phrase.${name}`, { number })}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ phrase: { gap: spacing.xs / 2 } })
