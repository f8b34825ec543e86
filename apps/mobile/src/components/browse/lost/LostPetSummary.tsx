import type { AnimalFilter } from '@adoption/shared'
import Pencil from 'lucide-react-native/icons/pencil'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useFilterName } from '@/hooks/browse/use-filter-chips'
import { usePlaceName } from '@/hooks/browse/use-regions'
import { useTranslation } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import type { LostPet } from '@/lib/browse/lost-pet'
import { useToday } from '@/store/device/today'
import { spacing } from '@/theme'
import { Total } from '../Total'

interface Props {
  readonly pet: LostPet
  readonly filter: AnimalFilter
  readonly total: number | undefined
  readonly onEdit: () => void
  readonly onEnd: () => void
}

export function LostPetSummary({ pet, filter, total, onEdit, onEnd }: Props) {
  const { t, language } = useTranslation()
  const today = useToday()
  const place = usePlaceName(pet.district)
  const looks = useFilterName({ ...pet.looks, kind: 'all' })
  const { kind, foundFrom = pet.lostOn } = filter
  const date = formatDay(pet.lostOn, language, today)

  return (
    <View style={styles.header}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text variant="bodyStrong" level={2} style={styles.title}>
            {t(`lost.summary.${kind === 'all' ? 'other' : kind}`, { date })}
          </Text>
          <TextButton icon={Pencil} label={t('lost.edit')} onPress={onEdit} />
        </View>
        {looks ? <Text variant="smallStrong">{looks}</Text> : null}
        <Text variant="small" color="textSecondary">
          {t('lost.scope', { place, date: formatDay(foundFrom, language, today) })}
        </Text>
      </Card>
      <View style={styles.row}>
        <Total total={total} />
        <TextButton color="textSecondary" label={t('lost.end.action')} onPress={onEnd} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { marginBottom: -spacing.xs, paddingHorizontal: spacing.sm },
  card: { gap: 0, paddingTop: spacing.xs },
  title: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
})
