import { api } from '@adoption/shared'
import type { QueryKey } from '@tanstack/react-query'
import type { PersistedClient } from '@tanstack/react-query-persist-client'
import { z } from 'zod'
import { conform } from '@/lib/network/conform'

const pagesOf = (page: z.ZodType) => z.object({ pages: z.array(page) })

/** The queries that are saved for offline use, by name, with what each is read back as. */
const schemas: Record<string, z.ZodType> = {
  about: api.getAbout.response,
  regions: api.listRegions.response,
  'value-name': api.nameFacetValues.response.shape.breed.element,
  'member-cache-owner': z.string().nullable(),
  listPosts: pagesOf(api.listPosts.response),
  listOwnPosts: pagesOf(api.listOwnPosts.response),
  comments: pagesOf(api.listComments.response),
  notifications: pagesOf(api.listNotifications.response),
  'alert-settings': api.getAlertPrefs.response.extend({
    subscriptions: api.listSubscriptions.response.shape.items,
  }),
}

const schemaOf = ([first, second]: QueryKey) => schemas[String(first === 'member' ? second : first)]

export const isSaved = (queryKey: QueryKey) => schemaOf(queryKey) !== undefined

/** The saved cache, which an earlier release may have written. */
export function readSnapshot(text: string): PersistedClient {
  const { clientState, ...envelope } = JSON.parse(text) as PersistedClient
  const queries = clientState.queries.flatMap(query => {
    const schema = schemaOf(query.queryKey)
    const data = schema && conform(schema, query.state.data)
    return data === undefined ? [] : { ...query, state: { ...query.state, data } }
  })
  return { ...envelope, clientState: { mutations: [], queries } }
}
