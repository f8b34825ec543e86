import Bell from 'lucide-react-native/icons/bell'
import { MemberAlerts } from '@/components/alerts/MemberAlerts'
import { Button } from '@/components/ui/Button'
import { Message } from '@/components/ui/Message'
import { Screen } from '@/components/ui/Screen'
import { TabScroll } from '@/components/ui/TabScroll'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { useTranslation } from '@/i18n'
import { useSession } from '@/store/account/session'

export function AlertsScreen() {
  const { t } = useTranslation()
  const { restored, member } = useSession()
  const requireMember = useRequireMember()

  if (member) return <MemberAlerts key={member.id} />
  return (
    <Screen title={t('common.tabs.Alerts')} tab>
      {restored && (
        <TabScroll>
          <Message icon={Bell} title={t('alerts.guest.title')} text={t('alerts.guest.text')}>
            <Button label={t('common.signIn')} onPress={() => requireMember()} />
          </Message>
        </TabScroll>
      )}
    </Screen>
  )
}
