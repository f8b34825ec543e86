import { createNavigationContainerRef } from '@react-navigation/native'
import type { RootRoutes } from './routes'

/** For what navigates from outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<RootRoutes>()
