import type { Post } from '@adoption/shared'
import { useFocusEffect, useNavigation } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Plus from 'lucide-react-native/icons/plus'
import { useCallback, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { PostList } from '@/components/feed/PostList'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Message } from '@/components/ui/Message'
import { Screen } from '@/components/ui/Screen'
import { onPublished } from '@/hooks/api/feed/posts'
import { useOnline } from '@/hooks/use-online'
import { useRequireMember } from '@/hooks/use-require-member'

/** The list scrolls only once it is in front again: a hidden one on the web cannot. */
function useListThatShowsNewPost() {
  const list = useRef<FlashListRef<Post>>(null)
  const published = useRef(false)
  useEffect(() => onPublished(() => (published.current = true)), [])
  useFocusEffect(
    useCallback(() => {
      if (published.current) list.current?.scrollToOffset({ offset: 0, animated: false })
      published.current = false
    }, [])
  )
  return list
}

export function FeedScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const online = useOnline()
  const requireMember = useRequireMember()
  const list = useListThatShowsNewPost()
  const compose = {
    disabled: !online,
    onPress: () => requireMember(() => navigation.navigate('ComposePost')),
  }

  return (
    <Screen
      tab
      title={t('common.tabs.Feed')}
      actions={
        <IconButton
          icon={Plus}
          fill="brand"
          color="onBrand"
          label={t('feed.newPost')}
          {...compose}
        />
      }
    >
      <PostList
        ref={list}
        list="feed"
        empty={
          <Message icon={MessagesSquare} title={t('feed.empty.title')} text={t('feed.empty.text')}>
            <Button variant="secondary" label={t('feed.empty.action')} {...compose} />
          </Message>
        }
      />
    </Screen>
  )
}
