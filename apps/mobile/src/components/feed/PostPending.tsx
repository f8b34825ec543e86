import ImageOff from 'lucide-react-native/icons/image-off'
import { ScrollView } from 'react-native'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { Message } from '@/components/ui/Message'
import type { usePost } from '@/hooks/feed/posts'
import { useTranslation } from '@/i18n'
import { PostSkeleton } from './PostSkeleton'

/** What stands for a post that is loading, gone or out of reach. */
export function PostPending({ gone, query }: Readonly<ReturnType<typeof usePost>>) {
  const { t } = useTranslation()

  function content() {
    if (gone) {
      return <Message icon={ImageOff} title={t('feed.gone.title')} text={t('feed.gone.text')} />
    }
    if (query.isError) return <ErrorMessage error={query.error} onRetry={query.refetch} />
    return <PostSkeleton />
  }

  return <ScrollView tabIndex={0}>{content()}</ScrollView>
}
