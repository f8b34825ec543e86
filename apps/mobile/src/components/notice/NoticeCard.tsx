import type { Animal } from '@adoption/shared'
import Calendar from 'lucide-react-native/icons/calendar'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useCountdown } from '@/hooks/notice/use-countdown'
import { noticeProgress } from '@/lib/notice/timeline'
import { useToday } from '@/store/device/today'
import { spacing } from '@/theme'
import { HowAdoptionWorks } from './HowAdoptionWorks'
import { Timeline } from './Timeline'

export function NoticeCard({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const today = useToday()
  const notice = useCountdown(animal)
  const [explaining, setExplaining] = useState(false)

  return (
    <Card title={t('notice.title')} icon={Calendar} style={styles.card}>
      {notice && (
        <View style={styles.progress}>
          <Text variant="smallStrong" color={notice.urgency === 'ended' ? 'danger' : 'text'}>
            {notice.spoken}
          </Text>
          <ProgressBar aria-hidden share={noticeProgress(notice, today)} />
        </View>
      )}
      <Timeline animal={animal} />
      {notice && (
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

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  progress: { gap: spacing.sm },
})
