import type { Animal } from '@adoption/shared'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useCountdown } from '@/hooks/use-countdown'
import { noticeProgress } from '@/lib/timeline'
import { useToday } from '@/store/today'
import { makeStyles, radius, spacing } from '@/theme'
import { HowAdoptionWorks } from './HowAdoptionWorks'
import { Timeline } from './Timeline'

export function NoticeCard({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const today = useToday()
  const notice = useCountdown(animal)
  const [explaining, setExplaining] = useState(false)

  return (
    <Card title={t('notice.title')} style={styles.card}>
      {notice && (
        <View style={styles.progress}>
          <Text variant="smallStrong" color={notice.urgency === 'ended' ? 'danger' : 'text'}>
            {notice.spoken}
          </Text>
          <View aria-hidden style={styles.track}>
            <View style={[styles.passed, { width: `${100 * noticeProgress(notice, today)}%` }]} />
          </View>
        </View>
      )}
      <Timeline animal={animal} />
      <TextButton
        icon={CircleQuestionMark}
        label={t('notice.how.title')}
        onPress={() => setExplaining(true)}
      />
      {explaining && <HowAdoptionWorks onClose={() => setExplaining(false)} />}
    </Card>
  )
}

const useStyles = makeStyles(colors => ({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  progress: { gap: spacing.sm },
  track: { height: spacing.sm, borderRadius: radius.round, backgroundColor: colors.border },
  passed: { height: '100%', borderRadius: radius.round, backgroundColor: colors.brand },
}))
