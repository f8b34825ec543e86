import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnUI } from 'react-native-worklets'
import { TapGuard } from '@/components/ui/TapGuard'
import { usePhotoFailures } from '@/hooks/gallery/use-photo-failures'
import { bookmarkAt, markedPage } from '@/lib/gallery/bookmark'
import { isNear } from '@/lib/gallery/photos'
import { zoomWithin, type Size } from '@/lib/gallery/zoom'
import type { Viewing } from '@/store/gallery/photo-viewer'
import { turnPage } from '../paging'
import { useGestures } from './use-gestures'
import { useStage } from './use-stage'
import { ViewerControls } from './ViewerControls'
import { ViewerPage } from './ViewerPage'
import { ViewerStatusBar } from './ViewerStatusBar'
import { ViewerWindow } from './ViewerWindow'

interface Props extends Readonly<Viewing> {
  readonly onClose: () => void
}

export function PhotoViewer({ photos, bookmark, opener, onMove, onClose }: Props) {
  const index = markedPage(photos, bookmark)
  const [controlsHidden, setControlsHidden] = useState(false)
  const [measured, setMeasured] = useState<Record<string, Size>>({})
  const failures = usePhotoFailures()
  const failed = photos.some((photo, page) => page === index && failures.has(photo))
  const controlsVisible = failed || !controlsHidden

  const stage = useStage({
    frame: useSafeAreaFrame(),
    insets: useSafeAreaInsets(),
    pages: photos.map(({ path, info }) => ({ path, size: info ?? measured[path] })),
    index,
    onIndexChange: next => onMove(bookmarkAt(photos, next)),
  })
  const gestures = useGestures(stage, {
    zoomable: !failed,
    onTap: () => setControlsHidden(hidden => !hidden),
    onDismiss: onClose,
  })
  const { count, dismissal, goTo, layout, zoom, setZoom, fromMiddle } = stage
  const backdrop = useAnimatedStyle(() => ({ opacity: 1 - dismissal.get() }))
  const paging = { index, count, onIndexChange: (next: number) => scheduleOnUI(goTo, next) }

  function zoomBy(factor: number, left: number, top: number) {
    if (failed) return
    setZoom(zoomWithin(layout(), zoom(), fromMiddle(left, top), zoom().scale * factor))
  }

  return (
    <ViewerWindow onClose={onClose} onTurn={by => turnPage(paging, by)} onZoom={zoomBy}>
      <ViewerStatusBar hidden={!controlsVisible} opener={opener} />
      <TapGuard>
        <Animated.View
          testID="viewer-backdrop"
          style={[StyleSheet.absoluteFill, styles.backdrop, backdrop]}
        />
        {/* The detector stays still and fills the screen, so a gesture may start beside the photo. */}
        <GestureDetector gesture={gestures}>
          <View collapsable={false} style={styles.stage}>
            {photos.map(
              (photo, page) =>
                isNear(page, index) && (
                  <ViewerPage
                    key={photo.path}
                    photo={photo}
                    index={page}
                    current={page === index}
                    stage={stage}
                    failures={failures}
                    onMeasure={size => setMeasured(sizes => ({ ...sizes, [photo.path]: size }))}
                  />
                )
            )}
          </View>
        </GestureDetector>
        <ViewerControls
          visible={controlsVisible}
          photos={photos}
          failures={failures}
          paging={paging}
          dismissal={dismissal}
          onClose={onClose}
        />
      </TapGuard>
    </ViewerWindow>
  )
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'black' },
  stage: { flex: 1, overflow: 'hidden' },
})
