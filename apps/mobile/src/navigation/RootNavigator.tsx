import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { create } from 'zustand'
import { AccountEffects } from '@/providers/AccountEffects'
import { AlertEffects } from '@/providers/AlertEffects'
import { useColors, useScheme } from '@/theme'
import { linking } from './linking'
import { onDemand, preloadScreens } from '@/components/ui/on-demand'
import { navigationRef } from '@/lib/navigation/ref'
import { TabNavigator } from './TabNavigator'
import type { RootRoutes } from '@/lib/navigation/routes'

const LostPet = onDemand(async () => (await import('@/screens/browse/LostPetScreen')).LostPetScreen)
const animalScreens = () => import('@/screens/animal')
const AnimalDetail = onDemand(async () => (await animalScreens()).AnimalDetailScreen)
const ShelterMap = onDemand(async () => (await animalScreens()).ShelterMapScreen)
const Shelter = onDemand(async () => (await animalScreens()).ShelterScreen)
const PlaceMap = onDemand(async () => (await animalScreens()).PlaceMapScreen)
const SharedAnimal = onDemand(async () => (await animalScreens()).SharedAnimalScreen)
const SharedPicks = onDemand(async () => (await animalScreens()).SharedPicksScreen)
const SharedSearch = onDemand(async () => (await animalScreens()).SharedSearchScreen)
const AnimalNote = onDemand(async () => (await animalScreens()).NoteScreen)
const Compare = onDemand(async () => (await animalScreens()).CompareScreen)
const PhotoViewer = onDemand(
  async () => (await import('@/screens/gallery/PhotoViewerScreen')).PhotoViewerScreen
)
const SignIn = onDemand(async () => (await import('@/screens/account/SignInScreen')).SignInScreen)
const Nickname = onDemand(
  async () => (await import('@/screens/account/NicknameScreen')).NicknameScreen
)
const PostDetail = onDemand(
  async () => (await import('@/screens/feed/PostDetailScreen')).PostDetailScreen
)
const ComposePost = onDemand(
  async () => (await import('@/screens/feed/ComposePostScreen')).ComposePostScreen
)
const BlockedMembers = onDemand(
  async () => (await import('@/screens/feed/BlockedMembersScreen')).BlockedMembersScreen
)
const NotFound = onDemand(async () => (await import('@/screens/NotFoundScreen')).NotFoundScreen)

const Stack = createNativeStackNavigator<RootRoutes>()
const PRELOAD_AFTER_MS = 1500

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

  useEffect(() => {
    // Any card leads to Detail, so it does not wait with the rest, which try it again.
    animalScreens().catch(() => {})
    const timer = setTimeout(() => void preloadScreens(), PRELOAD_AFTER_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => useIsReady.setState(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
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
