import type { SocialProvider } from '@adoption/shared'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Problem } from '@/components/ui/Problem'
import { useSocialSignIn } from '@/hooks/account/use-sign-in'
import { describeFailure } from '@/i18n'
import { spacing } from '@/theme'

export function SocialButtons({ providers }: { readonly providers: SocialProvider[] }) {
  const { t } = useTranslation()
  const { mutate, isPending, variables, error } = useSocialSignIn()

  return (
    <View style={styles.buttons}>
      {error && <Problem text={describeFailure(error)} />}
      {providers.map(provider => (
        <Button
          key={provider}
          variant="secondary"
          label={t(`account.social.${provider}`)}
          busy={isPending && variables === provider}
          disabled={isPending}
          onPress={() => mutate(provider)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } })
