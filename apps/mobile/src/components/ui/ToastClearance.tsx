import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { View, type ViewProps } from 'react-native'
import { useFooterHeight } from '@/store/ui/toast'

/** A view at the foot of a screen, which toasts stay above. */
export function ToastClearance(props: Omit<ViewProps, 'onLayout'>) {
  const [height, setHeight] = useState(0)
  useFocusEffect(
    useCallback(() => {
      // Added, since the next screen may gain focus before this one has lost it.
      useFooterHeight.setState(sum => sum + height)
      return () => useFooterHeight.setState(sum => sum - height)
    }, [height])
  )
  return (
    <View
      testID="screen-footer"
      {...props}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    />
  )
}
