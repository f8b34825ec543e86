import type { Profile } from '@adoption/shared'
import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import UserRound from 'lucide-react-native/icons/user-round'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { makeStyles, radius, spacing, useLargeText } from '@/theme'
import { AccountActions } from './AccountActions'

export function MemberCard({ member }: { readonly member: Profile }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const largeText = useLargeText()
  const { nickname, email, provider } = member
  const identity = provider ? t(`account.signedInWith.${provider}`) : email
  return (
    <Card>
      <View style={styles.row}>
        {!largeText && (
          <View style={styles.disc}>
            <Icon icon={UserRound} size={24} color="brandText" />
          </View>
        )}
        <View style={styles.name}>
          <Text variant="heading" level={2}>
            {nickname ?? t('account.nickname.none')}
          </Text>
          {identity ? (
            <Text variant="small" color="textSecondary">
              {identity}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon={Pencil}
          label={t('account.nickname.edit')}
          onPress={() => navigation.navigate('Nickname')}
        />
      </View>
      <AccountActions />
    </Card>
  )
}

const useStyles = makeStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: { padding: spacing.md, borderRadius: radius.round, backgroundColor: colors.brandTint },
  name: { flex: 1 },
}))
