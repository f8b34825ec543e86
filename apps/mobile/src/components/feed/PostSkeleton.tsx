import { StyleSheet } from 'react-native'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { spacing } from '@/theme'
import { POST_PHOTO_HEIGHT } from './PostCard'

export const PostSkeleton = () => (
  <Skeleton style={styles.skeleton}>
    <SkeletonBlock height={POST_PHOTO_HEIGHT} />
    <SkeletonBlock height={24} width="45%" />
    <SkeletonBlock height={16} width="90%" />
    <SkeletonBlock height={16} width="70%" />
  </Skeleton>
)

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
