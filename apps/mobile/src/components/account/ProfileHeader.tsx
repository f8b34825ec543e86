import Constants from 'expo-constants'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { Text } from '@/components/ui/Text'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { useTranslation } from '@/i18n'
import { chooseLanguage, usePreferences } from '@/store/device/preferences'
import { useMember } from '@/store/account/session'
import { spacing } from '@/theme'
import { AboutCard } from './AboutCard'
import { MemberCard } from './MemberCard'

// Each in its own language, so that anyone can find theirs.
const languageChoices = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
] as const

export function ProfileHeader() {
  const { t } = useTranslation()
  const member = useMember()
  const requireMember = useRequireMember()
  const { language } = usePreferences()

  return (
    <View style={styles.header}>
      {member ? (
        <MemberCard member={member} />
      ) : (
        <Card title={t('account.guest')}>
          <Text color="textSecondary">{t('account.benefits')}</Text>
          <Button testID="profile-sign-in" label={t('common.signIn')} onPress={requireMember} />
        </Card>
      )}
      <Card>
        <ChoiceGroup
          label={t('account.language')}
          choices={[{ value: null, label: t('account.deviceLanguage') }, ...languageChoices]}
          value={language}
          onChange={chooseLanguage}
        />
      </Card>
      <AboutCard />
      <Text variant="caption" color="textSecondary">
        {t('account.version', { version: Constants.expoConfig?.version })}
        {'\n'}
        {t('common.credit')}
        {'\n'}
        {t('common.placesCredit')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
})
