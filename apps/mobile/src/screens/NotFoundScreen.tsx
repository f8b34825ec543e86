import SearchX from 'lucide-react-native/icons/search-x'
import { ScrollView } from 'react-native'
import { BrowseButton } from '@/components/animal/BrowseButton'
import { Message } from '@/components/ui/Message'
import { Screen } from '@/components/ui/Screen'
import { useTranslation } from '@/i18n'

export function NotFoundScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('list.notFound.title')}>
      <ScrollView>
        <Message icon={SearchX} title={t('list.notFound.heading')} text={t('list.notFound.text')}>
          <BrowseButton />
        </Message>
      </ScrollView>
    </Screen>
  )
}
