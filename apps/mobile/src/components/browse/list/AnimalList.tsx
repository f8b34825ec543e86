import type { Animal, AnimalFilter } from '@adoption/shared'
import { useScrollToTop } from '@react-navigation/native'
import { useRef, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type ScrollViewProps } from 'react-native'
import { AnimalGrid, type AnimalGridRef } from '@/components/animal/AnimalGrid'
import { useAnimals } from '@/hooks/browse/use-animals'
import type { ListState } from '@/store/animal/list'
import { showFailure } from '@/store/ui/toast'
import { ListEnd } from './ListEnd'
import { ListNotes } from './ListNotes'
import { NewAnimalsButton } from './NewAnimalsButton'
import { useKeptPlace } from './use-kept-place'

interface Props extends Pick<ScrollViewProps, 'onScroll'> {
  readonly filter: AnimalFilter
  readonly header?: (state: ListState) => ReactNode
  readonly interlude?: (state: ListState) => ReactElement | undefined
  /** For a filter that truly has no animals. */
  readonly empty: ReactElement
  readonly renderCard?: (animal: Animal) => ReactElement
}

/** The animals of a filter, kept current and in place, online or not. */
export function AnimalList({ filter, header, interlude, empty, renderCard, onScroll }: Props) {
  const { list, state } = useAnimals(filter)
  const grid = useRef<AnimalGridRef>(null)
  const { gaps, ...place } = useKeptPlace(grid, list)
  useScrollToTop(grid)

  async function reload() {
    await list.reload()
    const { error } = list.store.getState()
    if (error) showFailure(error)
  }

  return (
    <View style={styles.list}>
      <AnimalGrid
        ref={grid}
        data={state.animals}
        gaps={gaps}
        renderCard={renderCard}
        interlude={interlude?.(state)}
        onPull={reload}
        onScroll={event => {
          place.onScroll(event)
          onScroll?.(event)
        }}
        onCommitLayoutEffect={place.onCommitLayoutEffect}
        onEndReachedThreshold={3}
        onEndReached={() => !state.loading && void list.loadMore()}
        ListHeaderComponent={
          <>
            {header?.(state)}
            <ListNotes state={state} />
          </>
        }
        ListFooterComponent={<ListEnd state={state} empty={empty} onRetry={list.loadMore} />}
      />
      <NewAnimalsButton
        count={state.waiting}
        onPress={() => grid.current?.scrollToOffset({ offset: 0, animated: false })}
      />
    </View>
  )
}

const styles = StyleSheet.create({ list: { flex: 1 } })
