import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import type { RootRoutes } from '@/lib/navigation/routes'

interface Props<Name extends keyof RootRoutes> {
  readonly to: Name
  readonly params?: RootRoutes[Name]
}

/** Puts another screen in this one's place, so that Back does not return to it. */
export function Redirect<Name extends keyof RootRoutes>({ to, params }: Props<Name>) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const replace = useEffectEvent(() => navigation.dispatch(StackActions.replace(to, params)))
  useEffect(() => {
    // The stack replaces whichever screen is in front.
    if (isFocused) replace()
  }, [isFocused])
  return null
}
