import { focusManager, onlineManager } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import type { ReactNode } from 'react'
import { onOnlineChange } from '@/lib/network/connection'
import { onForeground } from '@/lib/platform/on-foreground'
import { persistOptions, queryClient } from '@/lib/cache/query-client'

onlineManager.setEventListener(onOnlineChange)
focusManager.setEventListener(onForeground)

/** What was saved shows at once, and is fetched again as a screen needs it, however recent. */
const markRestoredStale = () => queryClient.invalidateQueries({ refetchType: 'none' })

export function QueryProvider({ children }: { readonly children: ReactNode }) {
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={markRestoredStale}
    >
      {children}
    </PersistQueryClientProvider>
  )
}
