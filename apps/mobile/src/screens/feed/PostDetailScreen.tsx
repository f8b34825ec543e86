import type { Comment } from '@adoption/shared'
import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState, type ComponentRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type TextInput } from 'react-native'
import { CommentForm } from '@/components/feed/CommentForm'
import { CommentRow } from '@/components/feed/CommentRow'
import { PostActions } from '@/components/feed/PostActions'
import { PostCard } from '@/components/feed/PostCard'
import { PostPending } from '@/components/feed/PostPending'
import { PagedList } from '@/components/ui/PagedList'
import { Screen } from '@/components/ui/Screen'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { useComments } from '@/hooks/feed/comments'
import { usePost } from '@/hooks/feed/posts'
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard'
import type { ScreenProps } from '@/lib/navigation/routes'
import { spacing } from '@/theme'

const renderItem = ({ item }: { item: Comment }) => <CommentRow comment={item} />

export function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>) {
  const { postId } = route.params
  const { t } = useTranslation()
  const found = usePost(postId)
  const comments = useComments(postId)
  const list = useRef<FlashListRef<Comment>>(null)
  const input = useRef<ComponentRef<typeof TextInput>>(null)
  const [unsent, setUnsent] = useState(false)
  const { post, gone, query } = found
  const leaveUnasked = useDiscardGuard(unsent && !gone)

  // A new comment is the last one, so the pages before it are loaded first.
  const justSent = useRef(false)
  const { data, isFetching, isError, hasNextPage, fetchNextPage } = comments
  useEffect(() => {
    if (!justSent.current || isFetching) return
    if (hasNextPage && !isError) return void fetchNextPage()
    justSent.current = false
    list.current?.scrollToEnd({ animated: false })
  }, [data, isFetching, isError, hasNextPage, fetchNextPage])

  // The form stays while the post reloads after a sign-in, and its text with it.
  const form = !gone && !post?.hidden && (
    <CommentForm
      ref={input}
      postId={postId}
      onTyping={setUnsent}
      onSent={() => (justSent.current = true)}
    />
  )

  return (
    <Screen
      title={t('feed.post')}
      actions={<PostActions post={post} onDeleted={() => leaveUnasked(navigation.goBack)} />}
      footer={form}
    >
      {post ? (
        <PagedList
          ref={list}
          query={comments}
          renderItem={renderItem}
          reloadHeader={query.refetch}
          ListHeaderComponent={
            <View style={styles.header}>
              <PostCard post={post} onComments={() => input.current?.focus()} />
              <Text variant="heading" level={2}>
                {t('feed.comments.title')}
              </Text>
            </View>
          }
          loading={
            <Skeleton style={styles.note}>
              <SkeletonBlock height={48} />
            </Skeleton>
          }
          empty={
            <Text color="textSecondary" style={styles.note}>
              {t('feed.comments.empty')}
            </Text>
          }
        />
      ) : (
        <PostPending {...found} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  note: { padding: spacing.lg, paddingTop: spacing.sm },
})
