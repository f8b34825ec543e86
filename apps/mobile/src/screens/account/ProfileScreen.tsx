import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { ProfileHeader } from '@/components/account/ProfileHeader'
import { OwnPosts } from '@/components/feed/OwnPosts'
import { Screen } from '@/components/ui/Screen'
import { useMember } from '@/store/account/session'

export function ProfileScreen() {
  const { t } = useTranslation()
  const member = useMember()
  const header = <ProfileHeader />
  return (
    <Screen title={t('account.profile')} tab>
      {member ? <OwnPosts header={header} /> : <ScrollView>{header}</ScrollView>}
    </Screen>
  )
}
