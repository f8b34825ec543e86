import { NO_FILTER, withoutOrder, type AnimalFilter } from '@adoption/shared'

/**
 * A list's search as an alert. A new animal is at the start of its notice, so a later stage would
 * silence the alert.
 */
export const alertSearchOf = (filter: AnimalFilter): AnimalFilter => ({
  ...withoutOrder(filter),
  stage: filter.stage === 'any' ? 'any' : NO_FILTER.stage,
})
