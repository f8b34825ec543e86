import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '@/components/ui/IconButton'
import type { PhotoFailures } from '@/hooks/use-photo-failures'
import type { Photo } from '@/lib/photos'
import { spacing, TOUCH_TARGET } from '@/theme'
import type { Paging } from '../paging'
import { PhotoCounter } from '../PhotoCounter'
import { SharePhotoButton } from './SharePhotoButton'
import { ThumbnailStrip } from './ThumbnailStrip'
import { GLIDE, type Stage } from './use-stage'

/** The controls are gone by this share of a dismissal. */
const GONE_AT = 0.2

interface Props extends Pick<Stage, 'dismissal'> {
  readonly visible: boolean
  readonly photos: Photo[]
  readonly failures: PhotoFailures
  readonly paging: Paging
  readonly onClose: () => void
}

/** Hidden, they take no touches but stay within a screen reader's reach. */
export function ViewerControls({ visible, photos, failures, paging, dismissal, onClose }: Props) {
  const { t } = useTranslation()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const shown = useDerivedValue(() => withTiming(visible ? 1 : 0, GLIDE))
  const faded = useAnimatedStyle(() => ({
    opacity: shown.get() * Math.max(0, 1 - dismissal.get() / GONE_AT),
  }))
  const touches = visible ? styles.touchable : styles.untouchable
  const photo = photos[paging.index]!

  return (
    <Animated.View
      testID="viewer-controls"
      style={[styles.controls, { top, bottom, left, right }, touches, faded]}
    >
      <View style={[styles.bar, touches]}>
        <IconButton
          icon={X}
          label={t('common.close')}
          color="onScrim"
          fill="scrim"
          onPress={onClose}
        />
        <PhotoCounter {...paging} large />
        <View style={styles.action}>
          {!failures.has(photo) && <SharePhotoButton photo={photo} />}
        </View>
      </View>
      {photos.length > 1 && <ThumbnailStrip {...paging} photos={photos} failures={failures} />}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', justifyContent: 'space-between', paddingVertical: spacing.sm },
  touchable: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  action: { width: TOUCH_TARGET },
})
