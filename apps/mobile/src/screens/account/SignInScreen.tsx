import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { PageLinks } from '@/components/account/PageLinks'
import { SignInForm } from '@/components/account/SignInForm'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { FormBody } from '@/components/ui/FormBody'
import { Screen } from '@/components/ui/Screen'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { useSignInMethods } from '@/hooks/account/use-sign-in'
import { useSignInExit } from '@/hooks/account/use-sign-in-exit'
import { useTranslation } from '@/i18n'
import type { ScreenProps } from '@/lib/navigation/routes'
import { mayWrite } from '@/store/account/profile'
import { useMember } from '@/store/account/session'
import { spacing } from '@/theme'

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation()
  const { data: methods, error, refetch } = useSignInMethods()
  const member = useMember()
  const focused = useIsFocused()
  const exit = useSignInExit()

  useEffect(() => {
    if (!member || !focused) return
    if (mayWrite(member)) exit()
    else navigation.replace('Nickname')
  }, [member, focused, exit, navigation])

  return (
    <Screen title={t('common.signIn')}>
      <FormBody>
        {methods && <SignInForm methods={methods} />}
        {!methods && error && <ErrorMessage error={error} onRetry={refetch} />}
        {!methods && !error && (
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock height={48} width="80%" />
            <SkeletonBlock height={72} />
            <SkeletonBlock height={48} />
          </Skeleton>
        )}
        <PageLinks />
      </FormBody>
    </Screen>
  )
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } })
