import type { Post } from '@adoption/shared'
import { useNavigation } from '@react-navigation/native'
import Flag from 'lucide-react-native/icons/flag'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/IconButton'
import { deletePost } from '@/hooks/feed/posts'
import { useOnline } from '@/hooks/network/use-online'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { confirm } from '@/store/ui/confirmation'
import { useMember } from '@/store/account/session'
import { showFailure, showToast } from '@/store/ui/toast'
import { ReportDialog } from './ReportDialog'

interface Props {
  /** Missing while it reloads after a sign-in, which a report that led there has to outlast. */
  readonly post?: Post
  readonly onDeleted: () => void
}

/** Edit and Delete for the author, Report for anyone else. */
export function PostActions({ post, onDeleted }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const member = useMember()
  const online = useOnline()
  const requireMember = useRequireMember()
  const [reporting, setReporting] = useState(false)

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
      if (navigation.isFocused()) onDeleted()
    } catch (error) {
      showFailure(error)
    }
  }

  if (!post) return null

  if (member?.id !== post.authorId) {
    return (
      <>
        <IconButton
          icon={Flag}
          label={t('feed.report.label')}
          disabled={!online}
          onPress={() => requireMember(() => setReporting(true))}
        />
        {reporting && <ReportDialog postId={post.id} onClose={() => setReporting(false)} />}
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
