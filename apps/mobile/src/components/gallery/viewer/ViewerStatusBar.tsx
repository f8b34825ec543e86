import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import type { Viewing } from '@/store/gallery/photo-viewer'

interface Props extends Pick<Viewing, 'opener'> {
  readonly hidden: boolean
}

export function ViewerStatusBar({ hidden, opener }: Props) {
  // iOS asks the top screen of the stack, and neither React Native nor a transparent modal.
  // Android must not get these options: once one is set, every screen without it turns light.
  useEffect(() => {
    if (Platform.OS !== 'ios') return
    opener.setOptions({ statusBarStyle: 'light', statusBarHidden: hidden })
    return () => opener.setOptions({ statusBarStyle: 'auto', statusBarHidden: false })
  }, [hidden, opener])

  return <StatusBar style="light" hidden={hidden} animated />
}
