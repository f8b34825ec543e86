import type { Animal, AnimalFilter } from '@adoption/shared'
import { useCallback, useState } from 'react'
import type { ScrollViewProps } from 'react-native'
import { AnimalCard } from '@/components/animal/AnimalCard'
import type { FilterChange } from '@/lib/browse/choices'
import { ChosenCardSize } from './ChosenCardSize'
import { AnimalList } from './list/AnimalList'
import { ListHeader } from './ListHeader'
import { NoResults } from './NoResults'
import { SortSheet } from './sheet'
import { hasShortcuts, UrgentShortcuts } from './UrgentShortcuts'

interface Props extends Pick<ScrollViewProps, 'onScroll'> {
  readonly filter: AnimalFilter
  readonly onChange: FilterChange
  /** Takes an urgent shortcut's change in place of `onChange`. */
  readonly onShortcut?: FilterChange
  readonly onOpenFilters: () => void
}

/** An adopter's list of any filter, with its chips and its sort. It saves nothing by itself. */
export function SearchResults({ onShortcut, onScroll, ...search }: Props) {
  const { filter, onChange } = search
  const { near, stage } = filter
  const [sorting, setSorting] = useState(false)
  const renderCard = useCallback(
    (animal: Animal) => <AnimalCard animal={animal} near={near} />,
    [near]
  )

  return (
    <ChosenCardSize>
      <AnimalList
        filter={filter}
        renderCard={renderCard}
        onScroll={onScroll}
        header={({ total, reading }) => (
          <ListHeader
            {...search}
            total={total}
            reading={reading}
            onOpenSort={() => setSorting(true)}
          />
        )}
        interlude={({ urgent }) =>
          stage === 'inCare' && urgent && hasShortcuts(urgent) ? (
            <UrgentShortcuts counts={urgent} onChoose={onShortcut ?? onChange} />
          ) : undefined
        }
        empty={<NoResults filter={filter} onChange={onChange} />}
      />
      {sorting && (
        <SortSheet filter={filter} onChange={onChange} onClose={() => setSorting(false)} />
      )}
    </ChosenCardSize>
  )
}
