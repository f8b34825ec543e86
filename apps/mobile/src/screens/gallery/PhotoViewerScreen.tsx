import { useCallback, useEffect } from 'react'
import { PhotoViewer } from '@/components/gallery/viewer/PhotoViewer'
import type { Bookmark } from '@/lib/gallery/bookmark'
import type { ScreenProps } from '@/lib/navigation/routes'
import { useViewing } from '@/store/gallery/photo-viewer'

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const viewing = useViewing()
  const { noticeNo, postId } = route.params ?? {}

  // After a reload only the address is left, so it leads to the screen that has the photos.
  useEffect(() => {
    if (viewing) return
    if (noticeNo) navigation.replace('AnimalDetail', { noticeNo })
    else if (postId) navigation.replace('PostDetail', { postId })
    else navigation.popTo('Tabs')
  }, [viewing, noticeNo, postId, navigation])

  const close = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack()
  }, [navigation])

  const noneLeft = viewing?.photos.length === 0
  useEffect(() => {
    if (!noneLeft) return
    close()
    return navigation.addListener('focus', close)
  }, [noneLeft, close, navigation])

  function move(bookmark: Bookmark) {
    useViewing.setState({ bookmark })
    viewing?.onMove(bookmark)
  }

  if (!viewing || noneLeft) return null
  return <PhotoViewer {...viewing} onMove={move} onClose={close} />
}
