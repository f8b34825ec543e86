import { createAtlas } from '@adoption/shared'
import { NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { render } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { AtlasContext } from '@/hooks/browse/use-regions'
import { queryClient } from '@/lib/cache/query-client'
import { navigationRef } from '@/lib/navigation/ref'

/** Renders inside the providers that the app gives every screen. */
export const renderInApp = element =>
  render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AtlasContext value={createAtlas(queryClient.getQueryData(['regions']))}>
          <NavigationContainer ref={navigationRef}>{element}</NavigationContainer>
        </AtlasContext>
      </QueryClientProvider>
    </GestureHandlerRootView>
  )
