import { animalFilterSchema, type AnimalFilter } from '@adoption/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { NO_FILTER } from '@/lib/browse/filter'

interface SavedSearch {
  filter: AnimalFilter
  savedAt: string | null
}

export const useSavedSearch = create<SavedSearch>()(
  persist((): SavedSearch => ({ filter: NO_FILTER, savedAt: null }), {
    name: 'saved-search',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    // A filter that the server would refuse must not come back at every launch.
    merge(stored, fresh) {
      const saved = stored as SavedSearch | undefined
      const { data: filter } = animalFilterSchema.safeParse(saved?.filter)
      return saved && filter ? { ...saved, filter } : fresh
    },
  })
)

export function saveSearch(change: Partial<AnimalFilter>) {
  useSavedSearch.setState(({ filter }) => ({
    filter: { ...filter, ...change },
    savedAt: new Date().toISOString(),
  }))
}
