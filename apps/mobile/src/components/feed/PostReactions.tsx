import type { Post } from '@adoption/shared'
import Heart from 'lucide-react-native/icons/heart'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { setLiked, useLikeState } from '@/hooks/feed/likes'
import { useOnline } from '@/hooks/network/use-online'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { useTranslation } from '@/i18n'
import { spacing, TOUCH_TARGET } from '@/theme'

interface Props {
  readonly post: Post
  readonly onComments: () => void
}

export function PostReactions({ post, onComments }: Props) {
  const { t } = useTranslation()
  const online = useOnline()
  const requireMember = useRequireMember()
  const { liked, likeCount } = useLikeState(post)
  const action = t(liked ? 'feed.unlike' : 'feed.like')

  return (
    <View style={styles.row}>
      <Tappable
        aria-label={t('feed.likeLabel', { action, count: likeCount })}
        disabled={!online || post.hidden}
        shrink={0.12}
        onPress={() => requireMember(() => void setLiked(post.id, !liked))}
        style={styles.reaction}
      >
        <Icon icon={Heart} size={22} filled={liked} color={liked ? 'brandText' : 'text'} />
        <Text variant="smallStrong">{likeCount}</Text>
      </Tappable>
      <Tappable
        aria-label={t('feed.commentCount', { count: post.commentCount })}
        shrink={0.12}
        onPress={onComments}
        style={styles.reaction}
      >
        <Icon icon={MessageCircle} size={22} />
        <Text variant="smallStrong">{post.commentCount}</Text>
      </Tappable>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  reaction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
  },
})
