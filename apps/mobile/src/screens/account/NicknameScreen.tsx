import { MAX_NICKNAME_LENGTH, MIN_NICKNAME_LENGTH, nicknameSchema } from '@adoption/shared'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FieldForm } from '@/components/account/FieldForm'
import { FormBody } from '@/components/ui/FormBody'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useSignInExit } from '@/hooks/account/use-sign-in-exit'
import { refreshMemberCache } from '@/lib/cache/member-cache'
import type { ScreenProps } from '@/lib/navigation/routes'
import { updateProfile, useMember } from '@/store/account/session'

const limits = { min: MIN_NICKNAME_LENGTH, max: MAX_NICKNAME_LENGTH }

export function NicknameScreen({ navigation }: ScreenProps<'Nickname'>) {
  const { t } = useTranslation()
  const member = useMember()
  const [original] = useState(member?.nickname ?? undefined)
  const exit = useSignInExit()

  useEffect(() => {
    if (!member) navigation.replace('SignIn')
  }, [member, navigation])

  async function save(nickname: string) {
    await updateProfile({ nickname })
    // Posts and comments already on screen carry the old one.
    if (original) void refreshMemberCache()
    exit()
  }

  return (
    <Screen title={t(original ? 'account.nickname.edit' : 'account.nickname.choose')}>
      <FormBody>
        <Text color="textSecondary">{t('account.nickname.purpose')}</Text>
        <FieldForm
          autoFocus
          label={t('account.nickname.label')}
          hint={t('account.nickname.hint', limits)}
          returnKeyType="done"
          defaultValue={original}
          schema={nicknameSchema}
          rule={t('account.nickname.rule', limits)}
          submitLabel={t('common.save')}
          onSubmit={save}
        />
      </FormBody>
    </Screen>
  )
}
