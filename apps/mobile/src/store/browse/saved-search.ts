import { animalFilterSchema, NO_FILTER, sorts, type AnimalFilter } from '@adoption/shared'
import { z } from 'zod'
import { leavingHome } from '@/lib/browse/choices'
import { createStored } from './stored'

const schema = z.object({
  filter: animalFilterSchema,
  savedAt: z.string().nullable(),
  /** The adopter's own sort, while a shortcut's stands in for it. */
  ownSort: z.enum(sorts).optional(),
})

export const useSavedSearch = createStored<z.infer<typeof schema>>(
  'saved-search',
  { filter: NO_FILTER, savedAt: null },
  // A filter that the server would refuse must not come back at every launch.
  stored => schema.safeParse(stored).data
)

/** The district that distances run from, if one is chosen. */
export const useHome = () => useSavedSearch(saved => saved.filter.near)

export function saveSearch(change: Partial<AnimalFilter>) {
  useSavedSearch.setState(({ filter: old, ownSort }) => {
    const filter = { ...old, ...change }
    const [sameSort, sameStage] = [filter.sort === old.sort, filter.stage === old.stage]
    if (ownSort && sameSort && !sameStage) filter.sort = ownSort
    return {
      filter: filter.near ? filter : { ...filter, ...leavingHome(filter) },
      savedAt: new Date().toISOString(),
      ownSort: sameSort && sameStage ? ownSort : undefined,
    }
  })
}

/** A shortcut's sort lasts as long as its stage. */
export function followShortcut(shortcut: Partial<AnimalFilter>) {
  const ownSort = useSavedSearch.getState().filter.sort
  saveSearch(shortcut)
  useSavedSearch.setState({ ownSort })
}

/** Puts a whole search in place of the saved one. Home stays, unless the search has its own. */
export function replaceSearch(filter: AnimalFilter) {
  const near = filter.near ?? useSavedSearch.getState().filter.near
  useSavedSearch.setState({ ownSort: undefined })
  saveSearch({ ...NO_FILTER, ...filter, near })
}
