import { ProfileHeader } from '@/components/account/ProfileHeader'
import { OwnPosts } from '@/components/feed/OwnPosts'
import { Screen } from '@/components/ui/Screen'
import { TabScroll } from '@/components/ui/TabScroll'
import { useTranslation } from '@/i18n'
import { useMember } from '@/store/account/session'

export function ProfileScreen() {
  const { t } = useTranslation()
  const member = useMember()
  const header = <ProfileHeader />
  return (
    <Screen title={t('account.profile')} tab>
      {member ? <OwnPosts header={header} /> : <TabScroll>{header}</TabScroll>}
    </Screen>
  )
}
