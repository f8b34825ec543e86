import type { Profile } from '@adoption/shared'
import { useEffect, useState } from 'react'
import { NicknameForm } from '@/components/account/NicknameForm'
import { FormBody } from '@/components/ui/FormBody'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useSignInExit } from '@/hooks/account/use-sign-in-exit'
import { useTranslation } from '@/i18n'
import type { ScreenProps } from '@/lib/navigation/routes'
import { useMember } from '@/store/account/session'

function titleFor({ nickname, agreedAt }: Profile) {
  if (!nickname) return 'account.nickname.choose'
  return agreedAt ? 'account.nickname.edit' : 'account.agreement.title'
}

export function NicknameScreen({ navigation }: ScreenProps<'Nickname'>) {
  const { t } = useTranslation()
  const member = useMember()
  // As the screen opened, so that saving does not change it while it slides away.
  const [original] = useState(member)
  const exit = useSignInExit()

  useEffect(() => {
    if (!member) navigation.replace('SignIn')
  }, [member, navigation])

  if (!original) return null
  return (
    <Screen title={t(titleFor(original))}>
      <FormBody>
        <Text color="textSecondary">{t('account.nickname.purpose')}</Text>
        <NicknameForm member={original} onSaved={exit} />
      </FormBody>
    </Screen>
  )
}
