import type { Comment } from '@adoption/shared'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { deleteComment } from '@/hooks/feed/comments'
import { useOnline } from '@/hooks/network/use-online'
import { confirm } from '@/store/ui/confirmation'
import { useMember } from '@/store/account/session'
import { showFailure } from '@/store/ui/toast'
import { spacing } from '@/theme'
import { Byline } from './Byline'

export function CommentRow({ comment }: { readonly comment: Comment }) {
  const { t } = useTranslation()
  const member = useMember()
  const online = useOnline()

  async function remove() {
    const confirmed = await confirm({
      title: t('feed.comments.deleteTitle'),
      message: t('feed.comments.deleteMessage'),
      confirmLabel: t('common.delete'),
    })
    if (!confirmed) return
    await deleteComment(comment).catch(showFailure)
  }

  return (
    <View testID="comment" style={styles.row}>
      <View style={styles.words}>
        <Byline of={comment} />
        <Text selectable>{comment.text}</Text>
      </View>
      {member?.id === comment.authorId && (
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={t('feed.comments.delete')}
          disabled={!online}
          onPress={() => void remove()}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.sm, paddingLeft: spacing.lg },
  words: { flex: 1, paddingRight: spacing.sm },
})
