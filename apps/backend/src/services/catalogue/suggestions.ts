import { facets, memoise, type FacetName, type Suggestion, type Tally } from '@adoption/shared'
import { suggest } from '@adoption/shared/filter/search'
import { tallyOf } from './listing/tally'
import type { DatedFilter, Sources } from './sources'

const MAX_SUGGESTIONS = 8

/** Each is counted as the list would be with its chip made, and left out if that list is empty. */
export function listSuggestions({ mirror, names, sceneOf }: Sources, query: DatedFilter) {
  const shelters = [...mirror.shelterNames].map(([id, name]) => ({ id, name }))
  const candidates = suggest(query.q ?? '', { regions: sceneOf({}).atlas.list, shelters })

  const countsBy = (tally: Tally) => memoise((facet: FacetName) => tally(facet, facets[facet]))
  const countsBeside = memoise((rest: string) => {
    const filter = { ...query, q: rest }
    return countsBy(tallyOf(mirror.listing, sceneOf(filter), filter).tally)
  })

  const items: Suggestion[] = []
  for (const { facet, value, rest } of candidates) {
    if (query[facet]?.some(chosen => chosen === value)) continue
    const count = countsBeside(rest)(facet).get(value)
    if (count) items.push({ facet, value, count, rest, ...names.nameOf(facet, value) })
    if (items.length === MAX_SUGGESTIONS) break
  }
  return { items }
}
