import { isInCare, type Animal } from '@adoption/shared'
import Calendar from 'lucide-react-native/icons/calendar'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/ui/Card'
import { TextButton } from '@/components/ui/TextButton'
import { useTranslation } from '@/i18n'
import { spacing } from '@/theme'
import { HowAdoptionWorks } from './HowAdoptionWorks'
import { NoticeSummary } from './NoticeSummary'
import { Timeline } from './Timeline'

export function NoticeCard({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const [explaining, setExplaining] = useState(false)

  return (
    <Card title={t('notice.title')} icon={Calendar} style={styles.card}>
      <NoticeSummary animal={animal} />
      <Timeline animal={animal} />
      {isInCare(animal) && (
        <TextButton
          icon={CircleQuestionMark}
          label={t('notice.how.title')}
          onPress={() => setExplaining(true)}
        />
      )}
      {explaining && <HowAdoptionWorks onClose={() => setExplaining(false)} />}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingBottom: spacing.sm } })
