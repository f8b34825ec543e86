import type { AnimalFilter } from '@adoption/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/ui/Chip'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useFilterLabels } from '@/hooks/browse/use-filter-labels'
import { activeFields, NO_FILTER } from '@/lib/browse/filter'
import { makeStyles, radius, spacing, TOUCH_TARGET, useLargeText } from '@/theme'

const FIELDS = ['region', 'kind', 'stage', 'sex', 'age', 'size', 'neutered'] as const
const COMMON_KINDS = ['dog', 'cat'] as const

interface Props {
  readonly filter: AnimalFilter
  readonly onChange: (change: Partial<AnimalFilter>) => void
  readonly onOpen: () => void
}

/** A chip for each condition. The region's is always there, as the way into the Filter Sheet. */
export function FilterChips({ filter, onChange, onOpen }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const largeText = useLargeText()
  const labels = useFilterLabels(filter)
  const chosen = FIELDS.filter(field => activeFields(filter).includes(field))
  const roomForKinds =
    !largeText &&
    chosen.length <= 1 &&
    chosen.every(field => field === 'region' || field === 'kind')
  const { q, sort } = filter

  return (
    <View style={styles.chips}>
      {FIELDS.map(field => {
        const active = chosen.includes(field)
        if (!active && field !== 'region') return null
        return (
          <View key={field} style={styles.chip}>
            <Tappable onPress={onOpen} style={[styles.part, !active && styles.alone]}>
              {field === 'region' && <Icon icon={MapPin} size={16} color="brandText" />}
              <Text variant="smallStrong" color="brandText" style={styles.label}>
                {labels[field]}
              </Text>
            </Tappable>
            {active && (
              <Tappable
                aria-label={t('browse.removeChip', { label: labels[field] })}
                onPress={() => onChange({ [field]: NO_FILTER[field] })}
                style={styles.remove}
              >
                <Icon icon={X} size={16} color="brandText" />
              </Tappable>
            )}
          </View>
        )
      })}
      {roomForKinds &&
        COMMON_KINDS.filter(kind => kind !== filter.kind).map(kind => (
          <Chip key={kind} label={t(`browse.only.${kind}`)} onPress={() => onChange({ kind })} />
        ))}
      {chosen.length > 1 && (
        <TextButton
          color="text"
          label={t('browse.clearChips')}
          onPress={() => onChange({ ...NO_FILTER, q, sort })}
          style={styles.clear}
        />
      )}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: radius.chip,
    backgroundColor: colors.brandTint,
  },
  part: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.lg,
  },
  alone: { paddingRight: spacing.lg },
  clear: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  remove: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}))
