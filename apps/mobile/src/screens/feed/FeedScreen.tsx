import { useNavigation } from '@react-navigation/native'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Plus from 'lucide-react-native/icons/plus'
import { PostList } from '@/components/feed/PostList'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Message } from '@/components/ui/Message'
import { Screen } from '@/components/ui/Screen'
import { useOnline } from '@/hooks/network/use-online'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { useTranslation } from '@/i18n'

export function FeedScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const online = useOnline()
  const requireMember = useRequireMember()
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
          disc="brand"
          color="onBrand"
          label={t('feed.newPost')}
          {...compose}
        />
      }
    >
      <PostList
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
