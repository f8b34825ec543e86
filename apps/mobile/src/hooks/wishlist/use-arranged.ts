import { distanceTo, NO_FILTER, sortAnimals, type Animal } from '@adoption/shared'
import { useMemo } from 'react'
import { useAtlas } from '@/hooks/browse/use-regions'
import { groupByShelter, type ShelterGroup } from '@/lib/wishlist/groups'
import { useHome } from '@/store/browse/saved-search'
import { useToday } from '@/store/device/today'

export const arrangements = ['newest', 'endingSoon', 'shelter'] as const
export type Arrangement = (typeof arrangements)[number]

export function useArranged(latestFirst: Animal[], sort: Arrangement) {
  const today = useToday()
  const atlas = useAtlas()
  const home = useHome()
  return useMemo((): { animals: Animal[]; groups?: ShelterGroup[] } => {
    switch (sort) {
      case 'newest':
        return { animals: latestFirst }
      case 'endingSoon':
        return { animals: sortAnimals(latestFirst, { ...NO_FILTER, sort }, { today, atlas }) }
      case 'shelter': {
        const groups = groupByShelter(latestFirst, animal => distanceTo(animal, home, atlas))
        return { animals: groups.flatMap(group => group.animals), groups }
      }
    }
  }, [latestFirst, sort, today, atlas, home])
}
