import type { AnimalFilter } from '@adoption/shared'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { Sheet } from '@/components/ui/Sheet'
import { useTranslation } from '@/i18n'
import type { FilterChange } from '@/lib/browse/choices'
import { cardSizes, chooseCardSize, useCardSize } from '@/store/browse/card-size'
import { useLargeText } from '@/theme'
import { SortSection } from './SortSection'

interface Props {
  readonly filter: AnimalFilter
  readonly onChange: FilterChange
  readonly onClose: () => void
}

/** The list's order and the size of its cards. A choice applies at once. */
export function SortSheet({ filter, onChange, onClose }: Props) {
  const { t } = useTranslation()
  const largeText = useLargeText()
  const { size } = useCardSize()
  return (
    <Sheet title={t('browse.view.title')} height="48%" onClose={onClose}>
      <SortSection
        draft={filter}
        onChange={change => {
          onChange(change)
          onClose()
        }}
      />
      {!largeText && (
        <ChoiceGroup
          tiles
          label={t('browse.view.cards')}
          choices={cardSizes.map(value => ({ value, label: t(`browse.view.${value}`) }))}
          value={size}
          onChange={chosen => {
            chooseCardSize(chosen)
            onClose()
          }}
        />
      )}
    </Sheet>
  )
}
