import { NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { render } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { queryClient } from '@/lib/cache/query-client'
import { navigationRef } from '@/lib/navigation/ref'
import { AtlasProvider } from '@/providers/AtlasProvider'

/** Renders inside the providers that the app gives every screen. */
export const renderInApp = element =>
  render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AtlasProvider>
          <NavigationContainer ref={navigationRef}>{element}</NavigationContainer>
        </AtlasProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  )
