import { emailSchema, type SignInMethods } from '@adoption/shared'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { describeSendFailure, sendCode } from '@/hooks/account/use-sign-in'
import { useTranslation } from '@/i18n'
import { forgetCode, useAwaitedCode } from '@/store/account/awaited-code'
import { useSession } from '@/store/account/session'
import { makeStyles, spacing } from '@/theme'
import { CodeStep } from './CodeStep'
import { FieldForm } from './FieldForm'
import { SocialButtons } from './SocialButtons'
import { Welcome } from './Welcome'

// Not at the sign-in itself, which would show the first step while the screen slides away.
function forgetCodeOfMember() {
  if (useSession.getState().member) forgetCode()
}

export function SignInForm({ methods }: { readonly methods: SignInMethods }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { email, expiresAt } = useAwaitedCode()
  const [openedAt] = useState(Date.now)
  const [changingEmail, setChangingEmail] = useState(false)
  useEffect(() => forgetCodeOfMember, [])

  if (methods.email && expiresAt > openedAt && !changingEmail) {
    const onChangeEmail = () => setChangingEmail(true)
    return <CodeStep email={email} mailboxUrl={methods.mailboxUrl} onChangeEmail={onChangeEmail} />
  }

  return (
    <>
      <Welcome />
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
          onSubmit={to => sendCode(to).then(() => setChangingEmail(false))}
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
