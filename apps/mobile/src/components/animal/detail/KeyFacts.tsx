import type { Animal } from '@adoption/shared'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { useTranslation } from '@/i18n'
import { useToday } from '@/store/device/today'
import { cardSurface, makeStyles, spacing, useLargeText } from '@/theme'

/** Sex, age and weight, which an adopter asks first. */
export function KeyFacts({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const largeText = useLargeText()
  const words = useAnimalWords(animal)
  const thisYear = Number(useToday().slice(0, 4))

  const unread = (text: string | null) =>
    text ? { value: t('detail.unclear'), note: `“${text}”` } : { value: t('detail.unknown') }

  function age() {
    if (words.months) return { value: words.months, note: words.born }
    if (animal.birthYear === null) return unread(animal.ageText)
    // A birth year alone leaves two ages possible.
    const to = thisYear - animal.birthYear
    const years = to <= 1 ? t('animal.upToOneYear') : t('animal.years', { from: to - 1, to })
    return { value: animal.under60Days ? t('animal.under60Days') : years, note: words.born }
  }

  function fact(name: 'sex' | 'age' | 'weight', { value, note }: { value: string; note?: string }) {
    const column = name === 'age' ? styles.middle : styles.side
    const alignment = !largeText && styles.centred
    return (
      <View accessible style={largeText ? styles.stacked : [styles.column, column]}>
        <Text variant="caption" color="textSecondary" style={alignment}>
          {t(`detail.fact.${name}`)}
        </Text>
        <Text variant="bodyStrong" selectable style={alignment}>
          {value}
          {note ? <Text variant="caption" color="textSecondary">{`\n${note}`}</Text> : null}
        </Text>
      </View>
    )
  }

  return (
    <View style={[styles.card, !largeText && styles.row]}>
      {fact('sex', { value: animal.sex === 'U' ? t('detail.unknown') : words.sex })}
      {fact('age', age())}
      {fact(
        'weight',
        words.weight ? { value: words.weight, note: words.growing } : unread(animal.weightText)
      )}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  card: { ...cardSurface(colors), paddingVertical: spacing.md },
  row: { flexDirection: 'row' },
  stacked: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  column: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  side: { minWidth: '28%', maxWidth: '36%' },
  middle: { flex: 1, borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
  centred: { textAlign: 'center' },
}))
