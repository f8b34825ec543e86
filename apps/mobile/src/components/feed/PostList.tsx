import type { Post } from '@adoption/shared'
import { useFocusEffect } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, type ReactElement, type Ref } from 'react'
import { StyleSheet, View } from 'react-native'
import { refreshIfStale, usePosts, type ListName } from '@/hooks/api/feed/posts'
import { spacing } from '@/theme'
import { PagedList } from './PagedList'
import { POST_PHOTO_HEIGHT, PostCard } from './PostCard'
import { PostSkeleton } from './PostSkeleton'

interface Props {
  readonly ref?: Ref<FlashListRef<Post>>
  readonly list: ListName
  readonly header?: ReactElement
  readonly empty: ReactElement
}

const renderItem = ({ item }: { item: Post }) => (
  <View style={styles.row}>
    <PostCard post={item} />
  </View>
)

export function PostList({ list, header, ...props }: Props) {
  const query = usePosts(list)
  // A tab stays mounted, so nothing else would bring in newer posts.
  useFocusEffect(useCallback(() => void refreshIfStale(list), [list]))

  return (
    <PagedList
      {...props}
      query={query}
      renderItem={renderItem}
      ListHeaderComponent={header}
      loading={<PostSkeleton />}
      drawDistance={2 * POST_PHOTO_HEIGHT}
    />
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
