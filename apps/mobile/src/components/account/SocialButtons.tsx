import type { SocialProvider } from '@adoption/shared'
import { StyleSheet, View } from 'react-native'
import { Problem } from '@/components/ui/Problem'
import { useSocialSignIn } from '@/hooks/account/use-sign-in'
import { describeFailure } from '@/i18n'
import { spacing } from '@/theme'
import { VendorButton } from './VendorButton'

export function SocialButtons({ providers }: { readonly providers: SocialProvider[] }) {
  const { mutate, isPending, variables, error } = useSocialSignIn()

  return (
    <View style={styles.buttons}>
      {error && <Problem text={describeFailure(error)} />}
      {providers.map(provider => (
        <VendorButton
          key={provider}
          provider={provider}
          busy={isPending && variables === provider}
          disabled={isPending}
          onPress={() => mutate(provider)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } })
