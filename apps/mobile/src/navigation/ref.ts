import { createNavigationContainerRef } from '@react-navigation/native'
import type { RootRoutes } from './types'

/** For what navigates from outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<RootRoutes>()
