import {
  MAX_NICKNAME_LENGTH,
  MIN_NICKNAME_LENGTH,
  MINIMUM_AGE,
  nicknameSchema,
  type Profile,
} from '@adoption/shared'
import { useState } from 'react'
import { View } from 'react-native'
import { Checkbox } from '@/components/ui/Checkbox'
import { Problem } from '@/components/ui/Problem'
import { useTranslation } from '@/i18n'
import { updateProfile } from '@/store/account/profile'
import { FieldForm } from './FieldForm'
import { PageLinks } from './PageLinks'

const limits = { min: MIN_NICKNAME_LENGTH, max: MAX_NICKNAME_LENGTH }

interface Props {
  readonly member: Profile
  readonly onSaved: () => void
}

/** The nickname and, for a member who has yet to give them, their age and agreement. */
export function NicknameForm({ member, onSaved }: Props) {
  const { t } = useTranslation()
  const [oldEnough, setOldEnough] = useState(false)
  const [accepted, setAccepted] = useState(false)
  const [tried, setTried] = useState(false)
  const asking = !member.agreedAt
  const agreed = oldEnough && accepted

  async function save(nickname: string) {
    setTried(true)
    if (asking && !agreed) return
    await updateProfile({ nickname, ...(agreed && { agreed }) })
    onSaved()
  }

  return (
    <>
      <FieldForm
        autoFocus={!asking || !member.nickname}
        label={t('account.nickname.label')}
        hint={t('account.nickname.hint', limits)}
        returnKeyType="done"
        defaultValue={member.nickname ?? undefined}
        schema={nicknameSchema}
        rule={t('account.nickname.rule', limits)}
        submitLabel={t('common.save')}
        onSubmit={save}
      >
        {asking && (
          <View>
            <Checkbox
              label={t('account.agreement.age', { age: MINIMUM_AGE })}
              checked={oldEnough}
              onChange={setOldEnough}
            />
            <Checkbox
              label={t('account.agreement.terms')}
              checked={accepted}
              onChange={setAccepted}
            />
            {tried && !agreed && <Problem text={t('account.agreement.needed')} />}
          </View>
        )}
      </FieldForm>
      {asking && <PageLinks />}
    </>
  )
}
