import type { AnimalFilter, FacetCounts } from '@adoption/shared'
import type { FilterChange } from '@/lib/browse/choices'

/** What each section of a sheet is given. */
export interface SectionProps {
  readonly draft: AnimalFilter
  /** Missing while they load, offline, and where they would mean nothing. */
  readonly counts?: FacetCounts['facets']
  readonly onChange: FilterChange
}
