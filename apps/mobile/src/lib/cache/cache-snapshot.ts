import type { DehydratedState, InfiniteData } from '@tanstack/react-query'
import type { PersistedClient } from '@tanstack/react-query-persist-client'

/** Android cannot read back an AsyncStorage entry of 2 MB or more. */
export const SNAPSHOT_BYTES = 1_500_000
export const SNAPSHOT_PAGES = 10
/** About a page of posts. Filling less is not worth serialising the rest of a long session. */
const LEAST_ROOM = 50_000

type SavedQuery = DehydratedState['queries'][number]

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data

const firstPages = ({ pages, pageParams }: InfiniteData<unknown>) => ({
  pages: pages.slice(0, SNAPSHOT_PAGES),
  pageParams: pageParams.slice(0, SNAPSHOT_PAGES),
})

/** A failed refetch leaves good data under an error; only the data is worth keeping. */
function asLastGood({ state, ...query }: SavedQuery): SavedQuery {
  const data = isPaged(state.data) ? firstPages(state.data) : state.data
  const good = { status: 'success', error: null, fetchFailureReason: null } as const
  return { ...query, state: { ...state, ...good, data } }
}

const priority = ({ meta, state }: SavedQuery) =>
  meta?.keep === 'always' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt

/** The cache as text: the essential queries, then the latest ones that fit. */
export function snapshotCache({ clientState, ...envelope }: PersistedClient) {
  const encoder = new TextEncoder()
  const queries = clientState.queries.map(asLastGood).sort((a, b) => priority(b) - priority(a))
  const kept: string[] = []
  let room = SNAPSHOT_BYTES
  for (const query of queries) {
    if (room < LEAST_ROOM) break
    const text = JSON.stringify(query)
    const bytes = encoder.encode(text).length
    if (bytes > room) continue
    room -= bytes
    kept.push(text)
  }
  // Spliced in as text, since this runs while the list scrolls and they are serialised already.
  const shell = JSON.stringify({ ...envelope, clientState: { mutations: [], queries: [] } })
  return shell.replace('"queries":[]', () => `"queries":[${kept.join()}]`)
}
