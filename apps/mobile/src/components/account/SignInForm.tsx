import { emailSchema, type SignInMethods } from '@adoption/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { describeSendFailure, sendCode } from '@/hooks/account/use-sign-in'
import { makeStyles, spacing } from '@/theme'
import { CodeStep } from './CodeStep'
import { FieldForm } from './FieldForm'
import { SocialButtons } from './SocialButtons'

export function SignInForm({ methods }: { readonly methods: SignInMethods }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [{ email, sent }, setStep] = useState({ email: '', sent: false })

  if (sent) {
    const onChangeEmail = () => setStep({ email, sent: false })
    return <CodeStep email={email} mailboxUrl={methods.mailboxUrl} onChangeEmail={onChangeEmail} />
  }

  return (
    <>
      <Text color="textSecondary">{t('account.benefits')}</Text>
      {methods.email ? (
        <FieldForm
          label={t('account.email.label')}
          hint={t('account.email.hint')}
          inputMode="email"
          autoComplete="email"
          returnKeyType="send"
          defaultValue={email}
          schema={emailSchema}
          rule={t('account.email.rule')}
          describe={describeSendFailure}
          submitLabel={t('account.email.submit')}
          onSubmit={to => sendCode(to).then(() => setStep({ email: to, sent: true }))}
        />
      ) : (
        <Card>
          <Text>{t('errors.email_not_configured')}</Text>
        </Card>
      )}
      {methods.email && methods.social.length > 0 && (
        <View style={styles.divider}>
          <View style={styles.line} />
          <Text variant="small" color="textSecondary">
            {t('account.or')}
          </Text>
          <View style={styles.line} />
        </View>
      )}
      <SocialButtons providers={methods.social} />
    </>
  )
}

const useStyles = makeStyles(colors => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}))
