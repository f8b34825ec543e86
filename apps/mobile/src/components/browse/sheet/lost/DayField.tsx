import { addDays, daysBetween, LISTED_DAYS, type Day } from '@adoption/shared'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { View } from 'react-native'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { IconButton } from '@/components/ui/IconButton'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { useToday } from '@/store/device/today'
import { cardSurface, makeStyles, radius } from '@/theme'

const DAYS_AGO = [
  ['today', 0],
  ['yesterday', 1],
  ['week', 7],
  ['month', 30],
] as const

interface Props {
  readonly day: Day
  readonly onChange: (day: Day) => void
}

/** A recent day: a jump to about then, and steps of one day from there. */
export function DayField({ day, onChange }: Props) {
  const { t, language } = useTranslation()
  const styles = useStyles()
  const today = useToday()
  const ago = daysBetween(day, today)

  return (
    <Section title={t('lost.form.when')}>
      <View style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          label={t('lost.form.earlier')}
          disabled={ago >= LISTED_DAYS}
          onPress={() => onChange(addDays(day, -1))}
        />
        <Text variant="bodyStrong" aria-live="polite" style={styles.day}>
          {formatDay(day, language, today)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('lost.form.later')}
          disabled={ago <= 0}
          onPress={() => onChange(addDays(day, 1))}
        />
      </View>
      <ChoiceGroup<number>
        tiles
        hideLabel
        label={t('lost.form.when')}
        choices={DAYS_AGO.map(([name, value]) => ({ value, label: t(`lost.form.ago.${name}`) }))}
        value={ago}
        onChange={days => onChange(addDays(today, -days))}
      />
    </Section>
  )
}

const useStyles = makeStyles(colors => ({
  stepper: {
    ...cardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
  },
  day: { flex: 1, textAlign: 'center' },
}))
