import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect } from 'react'
import { create } from 'zustand'
import { useTranslation } from '@/i18n'
import { AccountEffects } from '@/providers/AccountEffects'
import { AlertEffects } from '@/providers/AlertEffects'
import { TapGuard } from '@/components/ui/TapGuard'
import { ignoreSecondTap } from '@/store/ui/second-tap'
import { useColors, useScheme } from '@/theme'
import { linking } from './linking'
import { usePreload } from '@/components/ui/on-demand'
import { navigationRef } from '@/lib/navigation/ref'
import { screen } from './screen'
import { TabNavigator } from './TabNavigator'
import type { RootRoutes } from '@/lib/navigation/routes'

const LostPet = screen(later => later.LostPetScreen)
const AnimalDetail = screen(later => later.AnimalDetailScreen)
const ShelterMap = screen(later => later.ShelterMapScreen)
const Shelter = screen(later => later.ShelterScreen)
const PlaceMap = screen(later => later.PlaceMapScreen)
const SharedAnimal = screen(later => later.SharedAnimalScreen)
const SharedPicks = screen(later => later.SharedPicksScreen)
const SharedSearch = screen(later => later.SharedSearchScreen)
const AnimalNote = screen(later => later.NoteScreen)
const Compare = screen(later => later.CompareScreen)
const PhotoViewer = screen(later => later.PhotoViewerScreen)
const SignIn = screen(later => later.SignInScreen)
const Nickname = screen(later => later.NicknameScreen)
const PostDetail = screen(later => later.PostDetailScreen)
const ComposePost = screen(later => later.ComposePostScreen)
const BlockedMembers = screen(later => later.BlockedMembersScreen)
const NotFound = screen(later => later.NotFoundScreen)

const Stack = createNativeStackNavigator<RootRoutes>()

const overlay = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const

function useNavigationTheme() {
  const { brandText, page, card, text, border, brand } = useColors()
  return {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: { primary: brandText, background: page, card, text, border, notification: brand },
  }
}

// Not state of the navigator, which would draw the first screen twice.
const useIsReady = create(() => false)

function NavigatingEffects() {
  usePreload()
  useEffect(() => () => useIsReady.setState(false), [])
  if (!useIsReady()) return null
  return (
    <>
      <AccountEffects />
      <AlertEffects />
    </>
  )
}

export function RootNavigator() {
  const { t } = useTranslation()
  const theme = useNavigationTheme()

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      onStateChange={ignoreSecondTap}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => useIsReady.setState(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ children }) => <TapGuard>{children}</TapGuard>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* No `getId`: it reorders the routes, which the native stack does not support. */}
        <Stack.Screen name="AnimalDetail" component={AnimalDetail} />
        <Stack.Screen name="LostPet" component={LostPet} />
        <Stack.Screen name="ShelterMap" component={ShelterMap} />
        <Stack.Screen name="Shelter" component={Shelter} />
        <Stack.Screen name="PlaceMap" component={PlaceMap} />
        <Stack.Screen name="SharedAnimal" component={SharedAnimal} />
        <Stack.Screen name="SharedPicks" component={SharedPicks} />
        <Stack.Screen name="SharedSearch" component={SharedSearch} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewer} options={overlay} />
        <Stack.Screen name="AnimalNote" component={AnimalNote} />
        <Stack.Screen name="Compare" component={Compare} />
        <Stack.Screen name="SignIn" component={SignIn} />
        <Stack.Screen name="Nickname" component={Nickname} />
        <Stack.Screen name="PostDetail" component={PostDetail} />
        <Stack.Screen name="ComposePost" component={ComposePost} />
        <Stack.Screen name="BlockedMembers" component={BlockedMembers} />
        <Stack.Screen name="NotFound" component={NotFound} />
      </Stack.Navigator>
      <NavigatingEffects />
    </NavigationContainer>
  )
}
