import { useEffect } from 'react'
import { PhotoViewer } from '@/components/gallery/viewer/PhotoViewer'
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

  function close() {
    if (navigation.isFocused()) navigation.goBack()
  }

  return viewing && <PhotoViewer {...viewing} onClose={close} />
}
