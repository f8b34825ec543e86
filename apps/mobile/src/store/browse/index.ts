import { useCardSize } from './card-size'
import { useLostPet } from './lost-pet'
import { useNamedSearches } from './named-searches'
import { useRecentSearches } from './recent-searches'
import { useSavedSearch } from './saved-search'

const stores = [useSavedSearch, useNamedSearches, useRecentSearches, useLostPet, useCardSize]

export const restoreBrowsing = () =>
  Promise.all(stores.map(async store => store.persist.rehydrate()))
