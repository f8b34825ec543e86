import { NO_FILTER, type AnimalFilter } from '@adoption/shared'

/**
 * A list's search as an alert. A new animal is at the start of its notice, so a later stage would
 * silence the alert. Of the sorts, only `bestMatch` changes which animals are found.
 */
export const alertSearchOf = (filter: AnimalFilter): AnimalFilter => ({
  ...filter,
  stage: filter.stage === 'any' ? 'any' : NO_FILTER.stage,
  sort: filter.sort === 'bestMatch' ? 'bestMatch' : NO_FILTER.sort,
})
