import type { AnimalFilter } from '@adoption/shared'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { onDemand } from '@/components/ui/on-demand'
import { useDropdown } from '@/hooks/browse/use-dropdown'
import { useTypedSearch } from '@/hooks/browse/use-typed-search'
import { choicesOf } from '@/lib/browse/choices'
import { rememberSearch } from '@/store/browse/recent-searches'
import { saveSearch } from '@/store/browse/saved-search'
import { SearchBar } from './SearchBar'

const SearchPanel = onDemand(
  async () => (await import('@/later')).SearchPanel,
  () => null
)

interface Props {
  readonly filter: AnimalFilter
  readonly onOpenFilters: () => void
  /** The list, over which the suggestions open. */
  readonly children: ReactNode
}

/** Changes the saved search by what is typed, suggested or recalled. */
export function SearchBox({ filter, onOpenFilters, children }: Props) {
  const { text, typed, setText, applyNow } = useTypedSearch(filter, saveSearch)
  const panel = useDropdown()
  const [edited, setEdited] = useState(false)

  /** Text counts as a search once the reader turns from it to something else. */
  function remember() {
    if (edited && typed) rememberSearch({ field: 'q', value: typed })
    setEdited(false)
  }

  function submit() {
    applyNow()
    remember()
    panel.close()
  }

  return (
    <>
      <View {...panel.within}>
        <SearchBar
          text={text}
          onType={next => {
            setText(next)
            setEdited(true)
          }}
          onFocus={panel.open}
          onSubmit={submit}
          filterCount={choicesOf({ ...filter, q: undefined }).length}
          onOpenFilters={() => {
            submit()
            onOpenFilters()
          }}
        />
      </View>
      <View style={styles.fill}>
        {panel.isOpen && (
          <View {...panel.within} style={styles.over}>
            <SearchPanel
              filter={{ ...filter, q: typed }}
              typing={edited && typed !== undefined}
              onDone={rest => {
                setText(rest ?? '')
                setEdited(false)
                panel.close()
              }}
            />
          </View>
        )}
        <View onTouchStart={remember} onPointerDown={remember} style={styles.fill}>
          {children}
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  over: { position: 'absolute', inset: 0, zIndex: 1, pointerEvents: 'box-none' },
})
