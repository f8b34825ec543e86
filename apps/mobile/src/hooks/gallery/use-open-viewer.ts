import { NavigationRouteContext, useNavigation } from '@react-navigation/native'
import { use, useEffect } from 'react'
import { bookmarkAt } from '@/lib/gallery/bookmark'
import type { Photo } from '@/lib/gallery/photos'
import { useViewing, type Viewing } from '@/store/gallery/photo-viewer'

/** Opens the viewer at a page, and hands it these photos as they change. `onMove` must be stable. */
export function useOpenViewer(photos: Photo[], onMove: Viewing['onMove']) {
  const navigation = useNavigation()
  const route = use(NavigationRouteContext)

  useEffect(() => {
    if (useViewing.getState()?.onMove === onMove) useViewing.setState({ photos })
  }, [photos, onMove])

  return (page: number) => {
    const bookmark = bookmarkAt(photos, page)
    onMove(bookmark)
    useViewing.setState({ photos, bookmark, onMove, opener: navigation })
    navigation.navigate('PhotoViewer', { ...route?.params })
  }
}
