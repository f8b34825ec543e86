import type { Comment } from '@adoption/shared'
import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState, type ComponentRef } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'
import { CommentForm } from '@/components/feed/CommentForm'
import { CommentRow } from '@/components/feed/CommentRow'
import { PostActions } from '@/components/feed/PostActions'
import { PostCard } from '@/components/feed/PostCard'
import { PostPending } from '@/components/feed/PostPending'
import { ReportDialog } from '@/components/feed/ReportDialog'
import { PagedList } from '@/components/ui/PagedList'
import { Screen } from '@/components/ui/Screen'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { useComments } from '@/hooks/feed/comments'
import { usePost } from '@/hooks/feed/posts'
import type { Reported } from '@/hooks/feed/reports'
import { useCommentDraft } from '@/hooks/feed/use-comment-draft'
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard'
import { useTranslation } from '@/i18n'
import type { ScreenProps } from '@/lib/navigation/routes'
import { spacing } from '@/theme'

export function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>) {
  const { postId } = route.params
  const { t } = useTranslation()
  const found = usePost(postId)
  const comments = useComments(postId)
  const list = useRef<FlashListRef<Comment>>(null)
  const input = useRef<ComponentRef<typeof TextInput>>(null)
  const draft = useCommentDraft(postId)
  const { post, gone, query } = found
  const leaveUnasked = useDiscardGuard(draft.unsent && !gone, draft.leaving)

  // Kept here, since a report that led to Sign-in has to outlast the reload after it.
  const [reported, setReported] = useState<Reported>()
  const requireMember = useRequireMember()
  const report = (commentId?: string) => requireMember(() => setReported({ postId, commentId }))

  // A new comment is the last one, so the pages before it are loaded first.
  const justSent = useRef(false)
  const { data, isFetching, isError, hasNextPage, fetchNextPage } = comments
  useEffect(() => {
    if (!justSent.current || isFetching) return
    if (hasNextPage && !isError) return void fetchNextPage()
    justSent.current = false
    list.current?.scrollToEnd({ animated: false })
  }, [data, isFetching, isError, hasNextPage, fetchNextPage])

  async function send(text: string) {
    await draft.send(text)
    justSent.current = true
  }

  // The form stays while the post reloads after a sign-in, and its text with it.
  const form = !gone && !post?.hidden && (
    <CommentForm ref={input} onTyping={draft.setUnsent} onSend={send} />
  )

  return (
    <Screen
      title={t('feed.post')}
      actions={
        post && (
          <PostActions
            post={post}
            onReport={() => report()}
            onGone={() => leaveUnasked(navigation.goBack)}
          />
        )
      }
      footer={form}
    >
      {post ? (
        <PagedList
          ref={list}
          query={comments}
          renderItem={({ item }) => (
            <CommentRow comment={item} post={post} onReport={() => report(item.id)} />
          )}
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
      {reported && <ReportDialog reported={reported} onClose={() => setReported(undefined)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  note: { padding: spacing.lg, paddingTop: spacing.sm },
})
