import type { Comment, Post } from '@adoption/shared'
import { useRecyclingState } from '@shopify/flash-list'
import Ban from 'lucide-react-native/icons/ban'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Flag from 'lucide-react-native/icons/flag'
import Trash from 'lucide-react-native/icons/trash'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { askToBlock } from '@/hooks/feed/blocks'
import { deleteComment } from '@/hooks/feed/comments'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { confirm } from '@/store/ui/confirmation'
import { useMember } from '@/store/account/session'
import { showFailure } from '@/store/ui/toast'
import { makeStyles, spacing } from '@/theme'
import { Byline } from './Byline'

interface Props {
  readonly comment: Comment
  readonly post: Post
  readonly onReport: () => void
}

export function CommentRow({ comment, post, onReport }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const memberId = useMember()?.id
  const disabled = !useOnline()
  const requireMember = useRequireMember()
  const [expanded, setExpanded] = useRecyclingState(false, [comment.id, memberId])
  const name = comment.authorNickname

  async function remove() {
    const confirmed = await confirm({
      title: t('feed.comments.deleteTitle'),
      message: t('feed.comments.deleteMessage'),
      confirmLabel: t('common.delete'),
    })
    if (confirmed) await deleteComment(comment).catch(showFailure)
  }
  const removal = {
    icon: Trash,
    label: t('feed.comments.delete'),
    disabled,
    onPress: () => void remove(),
  }

  return (
    <View testID="comment" style={[styles.row, expanded && styles.expanded]}>
      <View style={styles.words}>
        {expanded ? (
          <View style={styles.options}>
            <TextButton
              icon={Flag}
              label={t('feed.comments.report')}
              aria-label={t('feed.report.comment')}
              disabled={disabled}
              onPress={onReport}
            />
            <TextButton
              icon={Ban}
              label={t('feed.comments.block')}
              aria-label={t('feed.block.label', { name })}
              disabled={disabled}
              onPress={() => requireMember(() => void askToBlock(comment))}
            />
            {memberId === post.authorId && (
              <TextButton {...removal} label={t('common.delete')} aria-label={removal.label} />
            )}
          </View>
        ) : (
          <Byline of={comment} />
        )}
        <Text selectable>{comment.text}</Text>
      </View>
      {memberId === comment.authorId ? (
        <IconButton color="textSecondary" {...removal} />
      ) : (
        <IconButton
          icon={expanded ? X : Ellipsis}
          color="textSecondary"
          label={t('feed.comments.more', { name })}
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
        />
      )}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  row: { flexDirection: 'row', padding: spacing.sm, paddingLeft: spacing.lg },
  expanded: { backgroundColor: colors.card },
  words: { flex: 1, paddingRight: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
}))
