import { StyleSheet } from 'react-native'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { CAROUSEL_ASPECT_RATIO, spacing } from '@/theme'

export const PostSkeleton = () => (
  <Skeleton style={styles.skeleton}>
    <SkeletonBlock width="100%" aspectRatio={CAROUSEL_ASPECT_RATIO} />
    <SkeletonBlock height={24} width="45%" />
    <SkeletonBlock height={16} width="90%" />
    <SkeletonBlock height={16} width="70%" />
  </Skeleton>
)

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
