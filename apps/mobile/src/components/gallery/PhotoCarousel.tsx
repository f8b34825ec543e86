import type { Kind, PhotoSet } from '@adoption/shared'
import { View } from 'react-native'

interface Props {
  readonly photos: PhotoSet
  /** Chooses the placeholder. */
  readonly kind?: Kind
  readonly height: number
}

export function PhotoCarousel({ height }: Props) {
  return <View style={{ height }} />
}
