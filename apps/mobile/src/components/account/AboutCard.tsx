import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Download from 'lucide-react-native/icons/download'
import FileText from 'lucide-react-native/icons/file-text'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/ui/Card'
import { MenuRow } from '@/components/ui/MenuRow'
import { openPage } from '@/hooks/account/open-page'
import { useDataDownload } from '@/hooks/account/use-data-download'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { useMember } from '@/store/account/session'
import { spacing } from '@/theme'

const pages = [
  ['help', CircleQuestionMark],
  ['terms', FileText],
  ['privacy', ShieldCheck],
] as const

export function AboutCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const member = useMember()
  const online = useOnline()
  const download = useDataDownload()
  return (
    <Card style={styles.card}>
      {member && (
        <MenuRow
          icon={Ban}
          label={t('feed.block.list')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      )}
      {pages.map(([page, icon]) => (
        <MenuRow
          key={page}
          icon={icon}
          label={t(`account.pages.${page}`)}
          onPress={() => openPage(page)}
        />
      ))}
      {member && (
        <MenuRow
          icon={Download}
          label={t('account.download')}
          busy={download.isPending}
          disabled={!online}
          onPress={download.mutate}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.xs } })
