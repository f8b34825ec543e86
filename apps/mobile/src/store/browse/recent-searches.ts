import { facetNames, foldText } from '@adoption/shared'
import { z } from 'zod'
import { createStored } from './stored'

const KEPT = 5

const recentSchema = z.object({ field: z.enum(['q', ...facetNames]), value: z.string() })
const schema = z.object({ recent: z.array(recentSchema) })

/** What was lately typed, or picked from the suggestions, latest first. */
export const useRecentSearches = createStored<z.infer<typeof schema>>(
  'recent-searches',
  { recent: [] },
  stored => schema.safeParse(stored).data
)

export function rememberSearch({ field, value }: z.infer<typeof recentSchema>) {
  useRecentSearches.setState(({ recent }) => {
    const others = recent.filter(it => it.field !== field || foldText(it.value) !== foldText(value))
    return { recent: [{ field, value }, ...others].slice(0, KEPT) }
  })
}

export const forgetRecentSearches = () => useRecentSearches.setState({ recent: [] })
