import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ConfirmationHost } from '@/components/ui/ConfirmationHost'
import { GestureRoot } from '@/components/ui/motion'
import { ToastHost } from '@/components/ui/ToastHost'
import { onForeground } from './lib/platform/on-foreground'
import { watchConnection } from './lib/network/watch-connection'
import { limitPoster } from './lib/sharing/poster'
import { RootNavigator } from '@/navigation/RootNavigator'
import { AnimalEffects } from '@/providers/AnimalEffects'
import { AtlasProvider } from '@/providers/AtlasProvider'
import { CrashBoundary } from '@/providers/CrashBoundary'
import { QueryProvider } from '@/providers/QueryProvider'
import { RestoreGate } from '@/providers/RestoreGate'
import { WishlistEffects } from '@/providers/WishlistEffects'
import { keepChecking } from './store/animal/keep-checking'
import { applyLanguage } from './store/device/preferences'
import { keepTodayCurrent } from './store/device/today'
import { useColors } from '@/theme'

export function App() {
  const colors = useColors()
  useEffect(() => watchConnection(), [])
  useEffect(() => keepTodayCurrent(), [])
  useEffect(() => keepChecking(), [])
  useEffect(() => limitPoster(), [])
  useEffect(() => onForeground(applyLanguage), [])

  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <QueryProvider>
          <StatusBar style="auto" />
          <WishlistEffects />
          <RestoreGate>
            <CrashBoundary>
              <AtlasProvider>
                <RootNavigator />
              </AtlasProvider>
            </CrashBoundary>
            <AnimalEffects />
          </RestoreGate>
          <ToastHost />
          <ConfirmationHost />
        </QueryProvider>
      </SafeAreaProvider>
    </GestureRoot>
  )
}
