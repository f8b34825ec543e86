import { useFlashListContext } from '@shopify/flash-list'
import type { ComponentProps } from 'react'
import { View } from 'react-native'

/**
 * A row's layout can be reported after the list has shrunk, and FlashList then throws "not enough
 * layouts": https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({
  index,
  onLayout,
  ...props
}: ComponentProps<typeof View> & { readonly index: number }) {
  const list = useFlashListContext()
  return (
    <View {...props} onLayout={event => list?.getRef()?.getLayout(index) && onLayout?.(event)} />
  )
}
