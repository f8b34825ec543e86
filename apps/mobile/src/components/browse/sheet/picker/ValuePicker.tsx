import { MAX_FACET_VALUES, type FacetName } from '@adoption/shared'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { OptionRow } from '@/components/ui/OptionRow'
import { Text } from '@/components/ui/Text'
import { countIn, type ValueCounts } from '@/hooks/browse/use-facet-counts'
import { useTranslation } from '@/i18n'
import { MAX_ROWS, PickerSheet } from './PickerSheet'

interface Props {
  readonly name: FacetName
  /** The values to offer for what is typed, which may be nothing. */
  readonly find: (text: string) => string[]
  readonly describe: (value: string) => { label: string; detail?: string }
  readonly counts: ValueCounts | undefined
  readonly chosen: readonly string[]
  readonly onToggle: (value: string) => void
  readonly onClose: () => void
}

/** Several of a facet's many values, each with its count. */
export function ValuePicker({ name, find, describe, counts, chosen, onToggle, onClose }: Props) {
  const { t } = useTranslation()
  const title = t(`facets.${name}.title`)
  const isFull = chosen.length >= MAX_FACET_VALUES

  function rows(text: string) {
    const values = [...new Set(find(text))]
    return (
      <View role="group" aria-label={title}>
        {values.slice(0, MAX_ROWS).map(value => (
          <OptionRow
            key={value}
            {...describe(value)}
            role="checkbox"
            icon={chosen.includes(value) ? SquareCheck : Square}
            chosen={chosen.includes(value)}
            count={countIn(counts, value)}
            onPress={() => onToggle(value)}
          />
        ))}
        {(values.length === 0 || values.length > MAX_ROWS) && (
          <Text color="textSecondary">
            {t(text && values.length === 0 ? 'browse.picker.none' : 'browse.picker.more')}
          </Text>
        )}
      </View>
    )
  }

  return (
    <PickerSheet
      title={title}
      searchLabel={t(`facets.${name}.search`, { defaultValue: title })}
      error={isFull ? t('browse.picker.full', { most: MAX_FACET_VALUES }) : undefined}
      footer={<Button label={t('browse.picker.done')} onPress={onClose} style={styles.done} />}
      onClose={onClose}
    >
      {rows}
    </PickerSheet>
  )
}

const styles = StyleSheet.create({ done: { flex: 1 } })
