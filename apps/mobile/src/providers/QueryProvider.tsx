import { focusManager, onlineManager } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import type { ReactNode } from 'react'
import { onOnlineChange } from '@/lib/connection'
import { onForeground } from '@/lib/on-foreground'
import { persistOptions, queryClient } from '@/lib/query-client'

onlineManager.setEventListener(onOnlineChange)
focusManager.setEventListener(onForeground)

export function QueryProvider({ children }: { readonly children: ReactNode }) {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  )
}
