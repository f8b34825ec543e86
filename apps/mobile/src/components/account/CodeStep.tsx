import { CODE_LENGTH, CODE_MINUTES, codeSchema } from '@adoption/shared'
import { useMutation } from '@tanstack/react-query'
import Inbox from 'lucide-react-native/icons/inbox'
import { Linking, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { describeSendFailure, sendCode, signInWithCode } from '@/hooks/account/use-sign-in'
import { useTranslation } from '@/i18n'
import { showToast } from '@/store/ui/toast'
import { FieldForm } from './FieldForm'

interface Props {
  readonly email: string
  readonly mailboxUrl: string | null
  readonly onChangeEmail: () => void
}

export function CodeStep({ email, mailboxUrl, onChangeEmail }: Props) {
  const { t } = useTranslation()
  const resend = useMutation({
    mutationFn: () => sendCode(email),
    onSuccess: () => showToast(t('account.code.resent')),
    onError: error => showToast(describeSendFailure(error)),
  })

  return (
    <>
      <Text>{t('account.code.sent', { email, minutes: CODE_MINUTES })}</Text>
      <FieldForm
        autoFocus
        label={t('account.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        schema={codeSchema}
        rule={t('account.code.rule', { digits: CODE_LENGTH })}
        submitLabel={t('common.signIn')}
        onSubmit={code => signInWithCode(email, code)}
      />
      {mailboxUrl !== null && (
        <Card>
          <Text variant="small">{t('account.code.demo')}</Text>
          <Button
            variant="secondary"
            icon={Inbox}
            label={t('account.code.openMailbox')}
            onPress={() => void Linking.openURL(mailboxUrl)}
          />
        </Card>
      )}
      <View>
        <Button
          variant="quiet"
          label={t('account.code.resend')}
          busy={resend.isPending}
          onPress={resend.mutate}
        />
        <Button variant="quiet" label={t('account.code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  )
}
