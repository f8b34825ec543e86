import { api, facets, type FacetName, type NamedValue } from '@adoption/shared'
import { queryOptions, useQueries } from '@tanstack/react-query'
import { isFacet, type Choice } from '@/lib/browse/choices'
import { queryClient } from '@/lib/cache/query-client'
import { request } from '@/lib/network/api'

const keyOf = ({ field, value }: Choice) => ['value-name', field, value]

const nameQuery = ({ field, value }: Choice) =>
  queryOptions({
    queryKey: keyOf({ field, value }),
    async queryFn() {
      const names = await request(api.nameFacetValues, { query: { [field]: value } })
      return Object.values(names).flat()[0] ?? null
    },
    staleTime: Infinity,
    meta: { keep: 'always' },
  })

export const isNamed = <Value extends Partial<NamedValue>>(it: Value): it is Value & NamedValue =>
  it.name !== undefined

/** Keeps the name under which a value was picked, so that its chip needs no request. */
export function keepName(field: FacetName, { value, name, nameEn }: NamedValue) {
  queryClient.setQueryData<NamedValue>(keyOf({ field, value }), { value, name, nameEn })
}

/** The names of those choices that only the server can name, as far as they have arrived. */
export const useValueNames = (choices: Choice[]) =>
  useQueries({
    queries: choices
      .filter(({ field }) => isFacet(field) && facets[field].control === 'list')
      .map(nameQuery),
    combine: results => results.flatMap(({ data }) => data ?? []),
  })
