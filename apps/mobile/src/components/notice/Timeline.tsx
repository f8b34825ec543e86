import type { Animal } from '@adoption/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { statusKey } from '@/hooks/animal/use-animal-words'
import { useLanguage } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { timeline, type Milestone } from '@/lib/notice/timeline'
import { useToday } from '@/store/device/today'
import { makeStyles, radius, spacing } from '@/theme'

export function Timeline({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const language = useLanguage()
  const today = useToday()
  const milestones = timeline(animal, today)

  const nameOf = (step: Milestone) =>
    step.type === 'status' ? t(statusKey(step.standing)) : t(`notice.timeline.${step.type}`)

  function dateOf(step: Milestone) {
    const text = formatDay(step.day, language)
    return 'estimated' in step && step.estimated ? t('notice.estimated', { text }) : text
  }

  function noteOn(step: Milestone) {
    if ('impossible' in step && step.impossible) {
      return t('notice.timeline.impossibleDate', { date: formatDay(step.impossible, language) })
    }
    if (step.type === 'end' && step.day < animal.foundDate) return t('notice.timeline.beforeFound')
    return step.type === 'adoption' ? t('notice.timeline.shortNotice') : null
  }

  return (
    <View role="list">
      {milestones.map((step, index) => {
        const isToday = step.type === 'today'
        const note = noteOn(step)
        const ink = isToday ? 'brandText' : 'text'
        return (
          <View key={index} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.line, index === 0 && styles.hidden]} />
              <View
                style={[styles.dot, step.day <= today && styles.passed, isToday && styles.today]}
              />
              <View style={[styles.line, index === milestones.length - 1 && styles.hidden]} />
            </View>
            <View style={styles.words}>
              <Text variant={isToday ? 'smallStrong' : 'small'} color={ink} style={styles.name}>
                {nameOf(step)}
              </Text>
              <Text variant="smallStrong" color={ink} style={styles.name}>
                {dateOf(step)}
              </Text>
              {note && (
                <Text variant="caption" color="textSecondary" style={styles.note}>
                  {note}
                </Text>
              )}
            </View>
          </View>
        )
      })}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', width: 16 },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  passed: { backgroundColor: colors.outline },
  today: { width: 16, height: 16, borderColor: colors.brand, backgroundColor: colors.brand },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { flexShrink: 1 },
  note: { width: '100%' },
}))
