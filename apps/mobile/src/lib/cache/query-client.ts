import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client'
import { isTemporary } from '@/lib/network/api'
import { snapshotCache } from './cache-snapshot'
import { isSaved, readSnapshot } from './saved-queries'
import { connection } from '@/lib/network/connection'

declare module '@tanstack/react-query' {
  interface Register {
    /** Unset, one of the saved queries is kept while there is room. */
    queryMeta: { keep?: 'always' }
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 60_000,
      // What is collected is no longer saved either.
      gcTime: Infinity,
      // Offline, a call fails with an error to show, where by default it would pause for ever.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) =>
        failures < 1 && isTemporary(error) && connection.getState().deviceOnline,
    },
    // Not 0, at which one that outlives its screen is looked at in every turn until it settles.
    mutations: { networkMode: 'always', gcTime: 1000 },
  },
})

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'query-cache',
    serialize: snapshotCache,
    deserialize: readSnapshot,
  }),
  buster: '1',
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, queryKey }) => state.data !== undefined && isSaved(queryKey),
    shouldDehydrateMutation: () => false,
  },
}
