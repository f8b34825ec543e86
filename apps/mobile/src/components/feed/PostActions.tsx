import type { Post } from '@adoption/shared'
import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import Flag from 'lucide-react-native/icons/flag'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { IconButton } from '@/components/ui/IconButton'
import { askToBlock } from '@/hooks/feed/blocks'
import { deletePost } from '@/hooks/feed/posts'
import { useOnline } from '@/hooks/network/use-online'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { useTranslation } from '@/i18n'
import { confirm } from '@/store/ui/confirmation'
import { useMember } from '@/store/account/session'
import { showFailure, showToast } from '@/store/ui/toast'

interface Props {
  readonly post: Post
  readonly onReport: () => void
  /** After a deletion or a block, when there is nothing left to show. */
  readonly onGone: () => void
}

/** Edit and Delete for the author, Block and Report for anyone else. */
export function PostActions({ post, onReport, onGone }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const member = useMember()
  const online = useOnline()
  const requireMember = useRequireMember()

  async function remove(id: string) {
    const confirmed = await confirm({
      title: t('feed.deletePost.title'),
      message: t('feed.deletePost.message'),
      confirmLabel: t('common.delete'),
    })
    if (!confirmed) return
    try {
      await deletePost(id)
      showToast(t('feed.deletePost.done'))
      if (navigation.isFocused()) onGone()
    } catch (error) {
      showFailure(error)
    }
  }

  async function block() {
    if ((await askToBlock(post)) && navigation.isFocused()) onGone()
  }

  if (member?.id !== post.authorId) {
    return (
      <>
        <IconButton
          icon={Ban}
          label={t('feed.block.label', { name: post.authorNickname })}
          disabled={!online}
          onPress={() => requireMember(() => void block())}
        />
        <IconButton
          icon={Flag}
          label={t('feed.report.post')}
          disabled={!online}
          onPress={onReport}
        />
      </>
    )
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('feed.editPost')}
        disabled={!online || post.hidden}
        onPress={() => navigation.navigate('ComposePost', { postId: post.id })}
      />
      <IconButton
        icon={Trash}
        label={t('feed.deletePost.label')}
        disabled={!online}
        onPress={() => void remove(post.id)}
      />
    </>
  )
}
