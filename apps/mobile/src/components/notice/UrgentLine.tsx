import { ENDS_SOON_DAYS, type AnimalFilter, type AnimalPage } from '@adoption/shared'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { spacing } from '@/theme'

interface Props {
  readonly counts: AnimalPage['urgent']
  readonly onChoose: (change: Partial<AnimalFilter>) => void
}

/** "12 notices end within 3 days · 48 past their notice", each part a shortcut to those animals. */
export function UrgentLine({ counts, onChoose }: Props) {
  const { t } = useTranslation()
  const stages = (['endsSoon', 'noticeEnded'] as const).filter(stage => counts[stage] > 0)
  return (
    <View style={styles.line}>
      {stages.map((stage, index) => (
        <Fragment key={stage}>
          {index > 0 && (
            <Text aria-hidden variant="small" color="textSecondary">
              ·
            </Text>
          )}
          <TextButton
            variant="captionStrong"
            label={t(`notice.urgent.${stage}`, { count: counts[stage], days: ENDS_SOON_DAYS })}
            onPress={() => onChoose({ stage, sort: 'endingSoon' })}
          />
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
})
