import type { ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { ScrollView, StyleSheet } from 'react-native'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { queryClient } from '@/lib/cache/query-client'
import { forgetAnimals } from '@/store/animal/storage/save'

function emptyCache() {
  queryClient.clear()
  forgetAnimals()
}

function Crashed({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <ScrollView role="main" contentContainerStyle={styles.centred}>
      <ErrorMessage error={error} onRetry={resetErrorBoundary} />
    </ScrollView>
  )
}

/**
 * Offers Retry where a screen that cannot be drawn would close the app. Retry empties the cache,
 * or a saved answer that caused it would do so at every launch.
 */
export function CrashBoundary({ children }: { readonly children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={emptyCache}>
      {children}
    </ErrorBoundary>
  )
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } })
