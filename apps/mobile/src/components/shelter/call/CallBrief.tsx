import { isInCare, type Animal } from '@adoption/shared'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useTranslation } from '@/i18n'
import { spacing, TOUCH_TARGET, useLargeText } from '@/theme'
import { CallSheet } from './CallSheet'
import { OpeningLine } from './OpeningLine'

/** What a caller needs at hand: whether anyone is in, the number to quote, and what to say. */
export function CallBrief({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const largeText = useLargeText()
  const [prompting, setPrompting] = useState(false)
  return (
    <>
      <OpeningLine shelter={animal.shelter} />
      <View style={[styles.row, !largeText && styles.tight]}>
        <Text variant="small" color="textSecondary" selectable style={styles.number}>
          {t('shelter.noticeNo', { number: animal.displayNoticeNo })}
        </Text>
        {isInCare(animal) && (
          <TextButton
            icon={MessageCircle}
            label={t('shelter.script.title')}
            onPress={() => setPrompting(true)}
          />
        )}
      </View>
      {prompting && <CallSheet animal={animal} onClose={() => setPrompting(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, columnGap: spacing.sm },
  // The button keeps a thumb's height by reaching into the gaps around its row.
  tight: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
  number: { flexGrow: 1, flexShrink: 1 },
})
