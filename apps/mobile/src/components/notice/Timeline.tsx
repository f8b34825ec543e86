import type { Animal } from '@adoption/shared'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { useTimeline } from '@/hooks/notice/use-timeline'
import { makeStyles, radius, spacing } from '@/theme'

export function Timeline({ animal }: { readonly animal: Animal }) {
  const styles = useStyles()
  const milestones = useTimeline(animal)

  return (
    <View role="list">
      {milestones.map(({ name, date, note, isToday, isPassed }, index) => {
        const ink = isToday ? 'brandText' : 'text'
        return (
          <View key={index} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.line, index === 0 && styles.hidden]} />
              <View style={[styles.dot, isPassed && styles.passed, isToday && styles.today]} />
              <View style={[styles.line, index === milestones.length - 1 && styles.hidden]} />
            </View>
            <View style={styles.words}>
              <Text variant={isToday ? 'smallStrong' : 'small'} color={ink} style={styles.name}>
                {name}
              </Text>
              <Text variant="smallStrong" color={ink} style={styles.name}>
                {date}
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
