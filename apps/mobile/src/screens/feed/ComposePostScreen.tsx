import { useState } from 'react'
import { PostForm } from '@/components/feed/PostForm'
import { PostPending } from '@/components/feed/PostPending'
import { Screen } from '@/components/ui/Screen'
import { usePost } from '@/hooks/feed/posts'
import { useTranslation } from '@/i18n'
import type { ScreenProps } from '@/lib/navigation/routes'

function EditPost({ postId, onSaved }: Readonly<{ postId: string; onSaved: () => void }>) {
  const { t } = useTranslation()
  const found = usePost(postId)
  // The form outlives the cache, which is emptied when a session ends.
  const [edited, setEdited] = useState(found.post)
  if (!edited && found.post) setEdited(found.post)
  if (edited) return <PostForm edited={edited} onSaved={onSaved} />
  return (
    <Screen title={t('feed.editPost')}>
      <PostPending {...found} />
    </Screen>
  )
}

export function ComposePostScreen({ route, navigation }: ScreenProps<'ComposePost'>) {
  const postId = route.params?.postId
  if (postId) return <EditPost postId={postId} onSaved={navigation.goBack} />
  return <PostForm onSaved={() => navigation.popTo('Tabs', { screen: 'Feed' })} />
}
