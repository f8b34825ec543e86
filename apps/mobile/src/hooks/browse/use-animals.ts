import { toQueryString, type AnimalFilter } from '@adoption/shared'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { checkQuietly } from '@/store/animal/freshness'
import { createList } from '@/store/animal/list'
import { useAtlas } from './use-regions'

const isSame = (a: AnimalFilter, b: AnimalFilter) => toQueryString(a) === toQueryString(b)

/** A list of any filter, which follows the server while its screen is in front. */
export function useAnimals(filter: AnimalFilter) {
  const atlas = useAtlas()
  const [list, setList] = useState(() => createList(filter, atlas))
  const state = useStore(list.store)
  if (!isSame(filter, list.filter)) {
    // Typing keeps the cards until the answer, where skeletons would flash at every letter.
    const isTyping = isSame(filter, { ...list.filter, q: filter.q })
    setList(createList(filter, atlas, isTyping ? state.animals : []))
  }

  useEffect(checkQuietly, [list])
  useFocusEffect(useCallback(() => list.open(atlas), [list, atlas]))
  return { list, state }
}
