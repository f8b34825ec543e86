import type { AnimalFilter } from '@adoption/shared'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/ui/Button'
import { useTranslation } from '@/i18n'
import { checkQuietly } from '@/store/animal/freshness'
import { useLargeText } from '@/theme'
import { FilterSheet } from './FilterSheet'

interface Props {
  readonly filter: AnimalFilter
  readonly onApply: (filter: AnimalFilter) => void
  readonly onClose: () => void
}

/** The Filter Sheet of a list. The text stays with the list's search box. */
export function ApplySheet({ filter, onApply, onClose }: Props) {
  const { t } = useTranslation()
  const largeText = useLargeText()
  const labelOf = (count: number | undefined) =>
    count === undefined || largeText
      ? t('browse.apply')
      : t('browse.applyTotal', { total: t('browse.total', { count }) })

  function apply(draft: AnimalFilter) {
    // The count on the button may be newer than the list, even if no choice has changed.
    checkQuietly()
    onApply(draft)
    onClose()
  }

  return (
    <FilterSheet
      filter={filter}
      omit={['q']}
      onClose={onClose}
      footer={(draft, total) => (
        <Button label={labelOf(total)} onPress={() => apply(draft)} style={styles.apply} />
      )}
    />
  )
}

const styles = StyleSheet.create({ apply: { flexGrow: 1, flexShrink: 1 } })
