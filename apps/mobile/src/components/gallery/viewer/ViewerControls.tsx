import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '@/components/ui/IconButton'
import type { PhotoFailures } from '@/hooks/gallery/use-photo-failures'
import { useTranslation } from '@/i18n'
import type { Photo } from '@/lib/gallery/photos'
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
  const bar = [styles.bar, { left, right }, !visible && styles.untouchable, faded]
  const photo = photos[paging.index]

  return (
    <>
      <Animated.View testID="viewer-controls" style={[bar, styles.header, { top }]}>
        <IconButton
          icon={X}
          label={t('common.close')}
          color="onScrim"
          disc="scrim"
          onPress={onClose}
        />
        <PhotoCounter {...paging} large />
        <View style={styles.action}>
          {photo && !failures.has(photo) && <SharePhotoButton photo={photo} />}
        </View>
      </Animated.View>
      {photos.length > 1 && (
        <Animated.View style={[bar, { bottom }]}>
          <ThumbnailStrip {...paging} photos={photos} failures={failures} />
        </Animated.View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', marginVertical: spacing.sm },
  untouchable: { pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  action: { width: TOUCH_TARGET },
})
