import type { Post } from '@adoption/shared'
import { useFocusEffect, useScrollToTop } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { PagedList } from '@/components/ui/PagedList'
import { onPublished, refreshIfStale, usePosts, type ListName } from '@/hooks/feed/posts'
import { spacing } from '@/theme'
import { PostCard } from './PostCard'
import { PostSkeleton } from './PostSkeleton'

const NEAR_TOP = 320
const DRAW_AHEAD = 640

interface Props {
  readonly list: ListName
  readonly header?: ReactElement
  readonly empty: ReactElement
}

const renderItem = ({ item }: { item: Post }) => (
  <View style={styles.row}>
    <PostCard post={item} />
  </View>
)

/** A tab stays mounted, so a return to it is the time to show what is new. */
function useNewPostsOnReturn(name: ListName) {
  const list = useRef<FlashListRef<Post>>(null)
  const published = useRef(false)
  useEffect(() => onPublished(() => (published.current = true)), [])
  useFocusEffect(
    useCallback(() => {
      if (published.current) list.current?.scrollToOffset({ offset: 0, animated: false })
      published.current = false
      // Further down, new posts would push away the one being read.
      const offset = list.current?.getAbsoluteLastScrollOffset() ?? 0
      if (offset < NEAR_TOP) void refreshIfStale(name)
    }, [name])
  )
  return list
}

export function PostList({ list, header, empty }: Props) {
  const query = usePosts(list)
  const ref = useNewPostsOnReturn(list)
  useScrollToTop(ref)

  return (
    <PagedList
      ref={ref}
      empty={empty}
      query={query}
      renderItem={renderItem}
      ListHeaderComponent={header}
      loading={<PostSkeleton />}
      drawDistance={DRAW_AHEAD}
    />
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
